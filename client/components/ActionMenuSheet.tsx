import { StyleSheet, View } from "react-native";

import { spaceScale } from "@/constants";

import type { IconName } from "./AppIcon";
import { BottomSheet } from "./BottomSheet";
import { ListRow } from "./ListRow";

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ActionMenuSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: MenuAction[];
  /** Also called before an action's onPress. */
  onClose(): void;
}

export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps) {
  function handleActionPress(action: MenuAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            hasChevron={false}
            onPress={() => handleActionPress(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spaceScale.lg, marginVertical: -spaceScale.sm },
});
