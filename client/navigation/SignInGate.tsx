import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";

import { CrashScreen, useThemeTokens } from "@/components";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectAccount, selectSessionStatus } from "@/store/session/sessionSlice";
import { restoreSession } from "@/store/session/sessionThunks";

import { AppNavigator } from "./AppNavigator";
import { navigationRef } from "./navigationRef";

function useNavigationTheme(): Theme {
  const { colors, isDark } = useThemeTokens();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.info,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.badgeFill,
    },
  };
}

export function SignInGate() {
  const dispatch = useAppDispatch();
  const theme = useNavigationTheme();
  const hasFailed = useAppSelector(selectSessionStatus) === "failed";
  const userId = useAppSelector((state) => selectAccount(state)?.id);

  if (hasFailed) return <CrashScreen onRestart={() => void dispatch(restoreSession())} />;

  // The key discards every screen of the previous user.
  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <AppNavigator isSignedIn={userId !== undefined} />
    </NavigationContainer>
  );
}
