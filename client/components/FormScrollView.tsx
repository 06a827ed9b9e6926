import type { Ref } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { controlSizes, spaceScale } from "@/constants";

import { useBottomInset } from "./useBottomInset";

/** Leaves room under the caret for the KeyboardBar and the field's error message. */
const CARET_BOTTOM_OFFSET = controlSizes.keyboardBar + 64;

interface FormScrollViewProps extends KeyboardAwareScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A padded scroll view that keeps the focused input above the keyboard. */
export function FormScrollView({ contentContainerStyle, ...scrollProps }: FormScrollViewProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spaceScale.lg + bottomInset },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spaceScale.lg, gap: spaceScale.md },
});
