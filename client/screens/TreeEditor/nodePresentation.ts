import type { IconName } from "@/components";
import { formatCount } from "@/domain/countFormat";
import type { EquipmentNode, NodeKind } from "@/domain/entities";
import { getNodeTitle } from "@/domain/nodeNames";

export const NODE_KIND_ICONS: Record<NodeKind, IconName> = {
  system: "layers",
  equipment: "box",
  point: "target",
};

/** "SD-1" for one node, and "5 items" for several. */
export function describeNodes(nodes: EquipmentNode[]): string {
  const [node] = nodes;
  return node && nodes.length === 1 ? getNodeTitle(node) : formatCount(nodes.length, "item");
}
