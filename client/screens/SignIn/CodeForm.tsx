import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppText, FieldError } from "@/components";
import { controlSizes, spaceScale } from "@/constants";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@/domain/accountSchemas";
import { requestSignInCode, signIn } from "@/store/session/sessionThunks";

import { CodeInput } from "./CodeInput";
import { ConnectNotice } from "./ConnectNotice";
import { useCountdown } from "./useCountdown";
import { useSignInRequest } from "./useSignInRequest";

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  onChangeAddress(): void;
  onSignedIn(): void;
}

export function CodeForm({ email, onChangeAddress, onSignedIn }: CodeFormProps) {
  const verification = useSignInRequest();
  const resend = useSignInRequest();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState("");
  const [isResent, setIsResent] = useState(false);
  const [isIncomplete, setIsIncomplete] = useState(false);
  const errorMessage = isIncomplete
    ? "Enter all six digits."
    : (verification.errorMessage ?? resend.errorMessage);

  function clearErrors() {
    setIsIncomplete(false);
    verification.clearFailure();
    resend.clearFailure();
  }

  async function submitCode(enteredCode: string) {
    if (verification.isPending) return;
    clearErrors();
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) return setIsIncomplete(true);
    const failure = await verification.send(signIn(email, enteredCode));
    if (!failure) onSignedIn();
    else if (failure.code === "invalid_code") setCode("");
  }

  function handleChangeText(text: string) {
    const nextCode = extractSignInCode(text);
    // A seventh digit must not spend another of the code's five attempts.
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    clearErrors();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  async function handleResend() {
    clearErrors();
    const failure = await resend.send(requestSignInCode(email));
    if (failure) return;
    setCode("");
    setIsResent(true);
    countdown.restart();
  }

  return (
    <View style={styles.form}>
      <View style={styles.introduction}>
        <AppText variant="heading" role="heading">
          Enter your code
        </AppText>
        <AppText color="textMuted" aria-live="polite">
          If <AppText weight="bold">{email}</AppText> has an account, we sent it{" "}
          {isResent ? "a new code" : "six digits"}. {isResent ? "It works" : "They work"} for 10
          minutes.
        </AppText>
      </View>
      <ConnectNotice isVisible={verification.needsConnection || resend.needsConnection} />
      <CodeInput code={code} hasError={errorMessage !== null} onChangeText={handleChangeText} />
      {errorMessage && <FieldError message={errorMessage} />}
      <View>
        <AppButton
          label="Sign in"
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <View style={styles.links}>
          <AppButton variant="link" label="Use another address" onPress={onChangeAddress} />
          {countdown.remainingSeconds > 0 ? (
            <AppText variant="bodyStrong" color="textMuted">
              Resend in 0:{String(countdown.remainingSeconds).padStart(2, "0")}
            </AppText>
          ) : (
            <AppButton
              variant="link"
              label="Resend code"
              isLoading={resend.isPending}
              onPress={handleResend}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spaceScale.lg },
  introduction: { gap: spaceScale.xs },
  links: {
    minHeight: controlSizes.button,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spaceScale.lg,
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: spaceScale.xs,
  },
});
