import { useNavigation } from "@react-navigation/native";

import { useToast } from "@/components";
import { useAppStore } from "@/hooks/useAppStore";
import { selectCell, type ValueColumn } from "@/store/summarySheet/cells";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

/** Returns a function that explains why a cell cannot be typed in, or returns false if it can. */
export function useLockedCellNotice(projectId: string) {
  const store = useAppStore();
  const navigation = useNavigation();
  const showToast = useToast();

  return function explainLockedCell(column: ValueColumn, { nodeId, label }: SheetRow): boolean {
    const { hasConflict, isNotApplicable, response } = selectCell(store.getState(), column, nodeId);
    if (hasConflict) {
      const onPress = () => navigation.navigate("Tabs", { screen: "Sync" }, { pop: true });
      const message = `${label} was also changed on another device. Pick a value in Sync.`;
      showToast({ tone: "info", message, action: { label: "Open Sync", onPress } });
    } else if (isNotApplicable) {
      const onPress = () => navigation.navigate("TestRun", { projectId, nodeId });
      const message = `${label} is marked N/A: ${response?.na_reason.slice(0, 120)}`;
      showToast({ tone: "info", message, action: { label: "Open", onPress } });
    }
    return hasConflict || isNotApplicable;
  };
}
