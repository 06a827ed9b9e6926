import { useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { brandPalette, controlSizes, cornerRadii, palette, spaceScale } from "@/constants";

import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { NavyTokensProvider } from "./ThemeTokensProvider";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar on a screen that has no ActionBar. */
const DEFAULT_CLEARANCE = 64;

const TONE_ICONS = { success: "check-circle", info: "info", danger: "alert-circle" } as const;

interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress(): void };
}

/** The distance from the bottom of the window that a toast must leave uncovered. */
interface Clearance {
  height: number;
}

const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);
const ClearanceContext = createContext<Dispatch<SetStateAction<Clearance | null>> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [clearance, setClearance] = useState<Clearance | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastView = toast && (
    <ToastView {...toast} clearance={clearance} onDismiss={() => setToast(null)} />
  );
  return (
    <ToastContext value={setToast}>
      <ClearanceContext value={setClearance}>{children}</ClearanceContext>
      {/* iOS presents modal screens above the root view, where they would cover the toast. */}
      {toastView && Platform.OS === "ios" ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          {toastView}
        </FullWindowOverlay>
      ) : (
        toastView
      )}
    </ToastContext>
  );
}

export function useToast(): (options: ToastOptions) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider");
  return showToast;
}

/** Keeps toasts at least height above the bottom of the window while the screen is focused. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(ClearanceContext);
  useFocusEffect(
    useCallback(() => {
      const clearance = { height };
      setClearance?.(clearance);
      // The next screen can gain focus before this one loses it.
      return () => setClearance?.((current) => (current === clearance ? null : current));
    }, [height, setClearance]),
  );
}

interface ToastViewProps extends ToastOptions {
  clearance: Clearance | null;
  onDismiss(): void;
}

function ToastView({ message, tone = "success", action, clearance, onDismiss }: ToastViewProps) {
  const insets = useSafeAreaInsets();
  const bottom = (clearance?.height ?? insets.bottom + DEFAULT_CLEARANCE) + spaceScale.md;

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <NavyTokensProvider>
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[styles.toast, !action && styles.passThrough]}
        >
          <AppIcon name={TONE_ICONS[tone]} color={tone} />
          <View style={styles.message}>
            <AppText variant="secondaryStrong">{message}</AppText>
          </View>
          {action && (
            <AppButton
              variant="link"
              size="compact"
              label={action.label}
              onPress={handleActionPress}
            />
          )}
        </Animated.View>
      </NavyTokensProvider>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spaceScale.lg,
    right: spaceScale.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: controlSizes.maxSheetWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
    paddingHorizontal: spaceScale.lg,
    borderRadius: cornerRadii.button,
    borderWidth: 1,
    borderColor: palette.navy.inputBorder,
    backgroundColor: brandPalette.navyLight,
    boxShadow: "0px 6px 20px rgba(0, 0, 0, 0.3)",
  },
  passThrough: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spaceScale.lg },
});
