import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii } from "@/constants";

import { AppText } from "./AppText";
import { RowPressable } from "./RowPressable";

interface SignKeyProps {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The ± key, since numeric keypads may lack a minus key. */
export function SignKey({ onPress, style }: SignKeyProps) {
  return (
    <RowPressable accessibilityLabel="Change sign" onPress={onPress} style={[styles.key, style]}>
      <AppText variant="figure" color="info">
        ±
      </AppText>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  key: {
    width: controlSizes.touchTarget,
    height: controlSizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadii.input,
  },
});
