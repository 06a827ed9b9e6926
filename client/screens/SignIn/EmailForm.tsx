import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { AppButton, AppText, LabeledTextField } from "@/components";
import { spaceScale } from "@/constants";
import { emailSchema } from "@/domain/accountSchemas";
import { requestSignInCode } from "@/store/session/sessionThunks";

import { ConnectNotice } from "./ConnectNotice";
import { useSignInRequest } from "./useSignInRequest";

const emailFormSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail: string;
  isRenewal: boolean;
  onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, isRenewal, onCodeSent }: EmailFormProps) {
  const request = useSignInRequest();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const handleSend = form.handleSubmit(async ({ email }) => {
    if (request.isPending) return;
    const failure = await request.send(requestSignInCode(email));
    if (!failure) onCodeSent(email);
  });

  return (
    <View style={styles.form}>
      <View style={styles.introduction}>
        <AppText variant="heading" role="heading">
          {isRenewal ? "Sign in again" : "Sign in"}
        </AppText>
        <AppText color="textMuted">
          {isRenewal
            ? "Your work is safe on this device, and syncs once you sign in."
            : "We’ll e-mail you a six-digit code. There is no password."}
        </AppText>
      </View>
      <ConnectNotice isVisible={request.needsConnection} />
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <LabeledTextField
            ref={field.ref}
            label="E-mail"
            placeholder="you@company.com"
            value={field.value}
            error={fieldState.error?.message ?? request.errorMessage}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={(text) => {
              request.clearFailure();
              field.onChange(text);
            }}
            onSubmitEditing={() => handleSend()}
          />
        )}
      />
      <AppButton label="Send code" isLoading={request.isPending} onPress={() => handleSend()} />
      {!isRenewal && (
        <AppText variant="secondary" color="textMuted" align="center">
          No account yet? Ask your manager to invite you.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spaceScale.lg },
  introduction: { gap: spaceScale.xs },
});
