import { Keyboard, StyleSheet, View } from "react-native";
import {
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { controlSizes, spaceScale } from "@/constants";

import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SignKey } from "./SignKey";
import { useThemeTokens } from "./ThemeTokensProvider";

interface KeyboardBarProps {
  /** Names the focused input. */
  label?: string;
  /** Each defaults to moving the focus among the mounted inputs. */
  onPrevious?(): void;
  onNext?(): void;
  hasPrevious?: boolean;
  hasNext?: boolean;

  /** Shows the ± key. */
  onToggleSign?(): void;
}

function focusPreviousInput() {
  KeyboardController.setFocusTo("prev");
}

function focusNextInput() {
  KeyboardController.setFocusTo("next");
}

/** Its parent must reach the bottom of the window, as the footer slot of ScreenLayout does. */
export function KeyboardBar({
  label,
  onPrevious = focusPreviousInput,
  onNext = focusNextInput,
  hasPrevious = true,
  hasNext = true,

  onToggleSign,
}: KeyboardBarProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardOpen) return null;
  return (
    <KeyboardStickyView style={styles.container}>
      <View
        style={[
          styles.bar,
          {
            backgroundColor: colors.card,
            borderTopColor: colors.divider,
            paddingLeft: insets.left + spaceScale.xs,
            paddingRight: insets.right + spaceScale.lg,
          },
        ]}
      >
        <IconButton
          icon="chevron-up"
          size={26}
          accessibilityLabel="Previous field"
          disabled={!hasPrevious}
          onPress={onPrevious}
        />
        <IconButton
          icon="chevron-down"
          size={26}
          accessibilityLabel="Next field"
          disabled={!hasNext}
          onPress={onNext}
        />
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {onToggleSign && <SignKey onPress={onToggleSign} />}
        <AppButton
          variant="link"
          label="Done"
          onPress={Keyboard.dismiss}
          style={styles.doneButton}
        />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, bottom: 0 },
  bar: { flexDirection: "row", alignItems: "center", gap: spaceScale.xs, borderTopWidth: 1 },
  label: { flex: 1 },
  doneButton: { minHeight: controlSizes.keyboardBar },
});
