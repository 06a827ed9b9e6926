import { Switch } from "react-native";

import { useThemeTokens } from "./ThemeTokensProvider";

export interface AppSwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

export function AppSwitch(switchProps: AppSwitchProps) {
  const { colors } = useThemeTokens();
  return (
    <Switch
      {...switchProps}
      hitSlop={12}
      thumbColor={colors.onPrimary}
      trackColor={{ false: colors.controlOutline, true: colors.primary }}
      ios_backgroundColor={colors.controlOutline}
    />
  );
}
