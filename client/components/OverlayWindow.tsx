import { useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayWindowProps {
  /** Called by Android's back button and by the VoiceOver escape gesture. */
  onRequestClose(): void;
  accessibilityLabel: string;
  children: ReactNode;
}

/**
 * Draws children above every screen while mounted. An iOS view controller presents one modal at a
 * time, so iOS uses window overlays, which stack above each other and above modal screens.
 */
export function OverlayWindow({
  onRequestClose,
  accessibilityLabel,
  children,
}: OverlayWindowProps) {
  // On iOS an input behind the overlay would keep the keyboard and receive what the user types.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Both containers are native roots outside the app's GestureHandlerRootView.
  const content = (
    <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onRequestClose}>
      {children}
    </GestureHandlerRootView>
  );
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
