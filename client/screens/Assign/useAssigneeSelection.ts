import { useState } from "react";

/** Holds only the user's own changes, so that a refetch shows another author's without losing them. */
export function useAssigneeSelection(assignedIds: readonly string[]) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const assignedIdSet = new Set(assignedIds);
  const addedIds = Object.keys(choices).filter((id) => choices[id] && !assignedIdSet.has(id));
  const keptIds = assignedIds.filter((id) => choices[id] !== false);
  const removedCount = assignedIds.length - keptIds.length;

  return {
    selectedIds: new Set([...keptIds, ...addedIds]),
    removedCount,
    hasChanges: addedIds.length + removedCount > 0,
    setSelected: (userId: string, isSelected: boolean) =>
      setChoices((previous) => ({ ...previous, [userId]: isSelected })),
  };
}
