import { isNumericStep } from "@/domain/calculations";
import type { Step, TemplateVersion } from "@/domain/entities";
import { getNodeDescription, getNodeTitle } from "@/domain/nodeNames";
import { getDescendants, getParent, type EquipmentTree } from "@/domain/tree";
import type { TemplateVersionsByTemplateId } from "@/lib/database";

export interface SheetRow {
  nodeId: string;
  parentId: string | null;
  label: string;
  /** Tells apart rows with the same label: the parent for a nested row, otherwise the name. */
  detail: string;
}

export interface SheetTab {
  version: TemplateVersion;
  /** The number and calculated steps of version. */
  numericSteps: Step[];
  rows: SheetRow[];
  /** The node id of each row. */
  nodeIds: string[];
}

/** One tab for each template below rootId. Tabs with readings come first, largest first. */
export function buildSheetTabs(
  tree: EquipmentTree,
  versions: TemplateVersionsByTemplateId,
  rootId: string,
): SheetTab[] {
  const tabsByVersionId = new Map<string, SheetTab>();
  for (const entry of getDescendants(tree, rootId)) {
    const { node } = entry;
    const version = node.template_id === null ? undefined : versions[node.template_id];
    if (!version) continue;
    let tab = tabsByVersionId.get(version.id);
    if (!tab) {
      tab = { version, numericSteps: version.steps.filter(isNumericStep), rows: [], nodeIds: [] };
      tabsByVersionId.set(version.id, tab);
    }
    const label = getNodeTitle(node);
    const parent = node.parent_id === rootId ? undefined : getParent(tree, entry);
    const detail = parent ? getNodeTitle(parent.node) : getNodeDescription(node);
    tab.rows.push({ nodeId: node.id, parentId: node.parent_id, label, detail });
    tab.nodeIds.push(node.id);
  }
  const getRank = (tab: SheetTab) => (tab.numericSteps.length > 0 ? tab.rows.length : 0);
  return [...tabsByVersionId.values()].sort((left, right) => getRank(right) - getRank(left));
}
