import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { getChildren, type EquipmentTree, type TreeEntry } from "@/domain/tree";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import { saveSiblingOrder } from "@/store/openProject/treeEditThunks";

/** The children of parentId. A dropped row stays where it was dropped while its order is saved. */
export function useSiblingOrder(tree: EquipmentTree, parentId: string | null) {
  const dispatchAndReport = useReportingDispatch();
  const [savingEntries, setSavingEntries] = useState<TreeEntry[] | null>(null);
  const entries = savingEntries ?? getChildren(tree, parentId);

  async function moveSibling({ from, to }: { from: number; to: number }): Promise<void> {
    const reorderedEntries = reorderItems(entries, from, to);
    setSavingEntries(reorderedEntries);
    await dispatchAndReport(saveSiblingOrder(reorderedEntries.map((entry) => entry.node)));
    setSavingEntries(null);
  }

  return { entries, moveSibling };
}
