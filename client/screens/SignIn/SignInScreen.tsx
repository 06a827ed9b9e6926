import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  AppLogo,
  AppText,
  FocusedStatusBar,
  FormScrollView,
  IconButton,
  NavyGradient,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAppSelector } from "@/hooks/useAppStore";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { AppScreenProps } from "@/navigation/routes";
import { selectAccount } from "@/store/session/sessionSlice";

import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";

const COMPACT_WINDOW_HEIGHT = 700;
/** Keeps the button and the links under the focused input above the keyboard. */
const CARET_BOTTOM_OFFSET = 160;

/** The first screen without a session, and a modal that renews an expired one. */
export function SignInScreen({ navigation }: AppScreenProps<"SignIn">) {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const account = useAppSelector(selectAccount);
  const isRenewal = account !== null;
  const [email, setEmail] = useState(account?.email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  useHardwareBack(isCodeSent, () => setIsCodeSent(false));

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function handleSignedIn() {
    // After a first sign-in, or one as another user, the sign-in gate has removed this screen.
    if (email === account?.email && navigation.isFocused()) navigation.goBack();
  }

  return (
    <NavyGradient style={[styles.page, { paddingTop: insets.top }]}>
      <FocusedStatusBar />
      <FormScrollView bottomOffset={CARET_BOTTOM_OFFSET} contentContainerStyle={styles.content}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <AppLogo size={isCompact ? 64 : 84} />
          <AppText variant="title" role="heading" style={styles.productName}>
            Plenum
          </AppText>
          <AppText weight="semibold" color="textMuted" align="center">
            Test plans that work without a signal
          </AppText>
        </View>
        {isCodeSent ? (
          <CodeForm
            email={email}
            onChangeAddress={() => setIsCodeSent(false)}
            onSignedIn={handleSignedIn}
          />
        ) : (
          <EmailForm initialEmail={email} isRenewal={isRenewal} onCodeSent={handleCodeSent} />
        )}
      </FormScrollView>
      {isRenewal && (
        <View style={[styles.closeButton, { top: insets.top, left: insets.left }]}>
          <IconButton
            icon="x"
            color="text"
            accessibilityLabel="Close"
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { width: "100%", maxWidth: 440, alignSelf: "center", paddingHorizontal: spaceScale.xl },
  brand: { alignItems: "center", gap: spaceScale.xs, paddingTop: 72, paddingBottom: 44 },
  compactBrand: { paddingTop: spaceScale.lg, paddingBottom: spaceScale.md },
  productName: { marginTop: spaceScale.md },
  closeButton: { position: "absolute", padding: spaceScale.xs },
});
