import { StyleSheet, View } from "react-native";

import { AppIcon, AppText } from "@/components";
import { spaceScale } from "@/constants";
import type { SaveState } from "@/hooks/useFieldEntry";

const INDICATORS = {
  saving: { label: "Saving", icon: "clock", color: "textMuted" },
  saved: { label: "Saved", icon: "check", color: "textMuted" },
  not_saved: { label: "Not saved", icon: "x", color: "danger" },
} as const;

const STATES_BY_PRIORITY = ["not_saved", "saving", "saved"] as const;

/** Shows the most urgent of saveStates, so that one unsaved field never reads as "Saved". */
export function SaveIndicator({ saveStates }: { saveStates: SaveState[] }) {
  const saveState = STATES_BY_PRIORITY.find((state) => saveStates.includes(state));
  if (!saveState) return null;
  const { label, icon, color } = INDICATORS[saveState];
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.xs },
});
