import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import {
  ConfirmationProvider,
  CrashBoundary,
  ThemeTokensProvider,
  ToastProvider,
} from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectPreferences } from "@/store/preferences";
import { selectSessionStatus } from "@/store/session/sessionSlice";

import { SignInGate } from "./SignInGate";

// The splash screen covers the time that it takes to read the stored session.
void SplashScreen.preventAutoHideAsync();

interface AppShellProps {
  onError(error: unknown): void;
}

/** The providers that depend on the store. The store outlives a render error, as does the database. */
export function AppShell({ onError }: AppShellProps) {
  const { appearance } = useAppSelector(selectPreferences);
  const isRestoring = useAppSelector(selectSessionStatus) === "restoring";

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;

  return (
    <ThemeTokensProvider appearance={appearance}>
      <CrashBoundary onError={onError}>
        <ToastProvider>
          <ConfirmationProvider>
            <SignInGate />
          </ConfirmationProvider>
        </ToastProvider>
      </CrashBoundary>
    </ThemeTokensProvider>
  );
}
