import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { useToast } from "@/components";
import { getChildren, type EquipmentTree, type TreeEntry } from "@/domain/tree";
import { useAppDispatch } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import { saveSiblingOrder } from "@/store/openProject/treeEditThunks";

/** The children of parentId. A dropped row stays where it was dropped while its order is saved. */
export function useSiblingOrder(tree: EquipmentTree, parentId: string | null) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [savingEntries, setSavingEntries] = useState<TreeEntry[] | null>(null);
  const entries = savingEntries ?? getChildren(tree, parentId);

  function reorder({ from, to }: { from: number; to: number }): void {
    const reorderedEntries = reorderItems(entries, from, to);
    setSavingEntries(reorderedEntries);
    dispatch(saveSiblingOrder(reorderedEntries.map((entry) => entry.node)))
      .catch((error: unknown) => showToast({ tone: "danger", message: describeError(error) }))
      .finally(() => setSavingEntries(null));
  }

  return { entries, reorder };
}
