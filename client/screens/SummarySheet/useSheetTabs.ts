import { useMemo } from "react";

import { useAppSelector } from "@/hooks/useAppStore";
import { selectTemplateVersions, selectTree } from "@/store/openProject/selectors";
import { buildSheetTabs } from "@/store/summarySheet/sheetTabs";

/** root is undefined once the node is deleted. */
export function useSheetTabs(rootId: string) {
  const tree = useAppSelector(selectTree);
  const versions = useAppSelector(selectTemplateVersions);
  const tabs = useMemo(() => buildSheetTabs(tree, versions, rootId), [tree, versions, rootId]);
  return { tree, tabs, root: tree.entriesById.get(rootId)?.node };
}
