import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenLayout } from "@/components";

interface EntryLayoutProps {
  /** Null leaves only the top inset. */
  header: ReactNode;
  footer: ReactNode;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Shrinks the whole screen above the keyboard, so that the footer's input sits on top of it. */
export function EntryLayout({ header, ...layoutProps }: EntryLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <ScreenLayout {...layoutProps} header={header ?? <View style={{ height: insets.top }} />} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
