import { StyleSheet, View } from "react-native";

import { spaceScale } from "@/constants";

import type { IconName } from "./AppIcon";
import { AppSwitch, type AppSwitchProps } from "./AppSwitch";
import { ListRow } from "./ListRow";

interface SwitchRowProps extends Omit<AppSwitchProps, "accessibilityLabel"> {
  label: string;
  description?: string;
  icon?: IconName;
  /** Cancels the row's horizontal padding, inside a container that has its own. */
  isInline?: boolean;
}

export function SwitchRow({ label, description, icon, isInline, ...switchProps }: SwitchRowProps) {
  return (
    <View style={isInline && styles.inline}>
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={<AppSwitch accessibilityLabel={label} {...switchProps} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { marginHorizontal: -spaceScale.lg, marginVertical: -spaceScale.xs },
});
