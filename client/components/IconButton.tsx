import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { controlSizes, cornerRadii, DISABLED_OPACITY, type ColorName } from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { RowPressable } from "./RowPressable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  color = "info",
  size = 22,
  style,
  ...pressableProps
}: IconButtonProps) {
  return (
    <RowPressable
      {...pressableProps}
      style={[styles.button, pressableProps.disabled && styles.disabled, style]}
    >
      <AppIcon name={icon} size={size} color={color} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlSizes.touchTarget,
    height: controlSizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
