import type { EquipmentNode } from "./entities";
import { getAncestors, type EquipmentTree } from "./tree";

type NamedNode = Pick<EquipmentNode, "kind" | "name" | "tag">;

/** Technicians know a system by its name, and anything else by the tag on the drawings. */
export function getNodeTitle({ kind, name, tag }: NamedNode): string {
  return kind === "system" ? name || tag : tag || name;
}

/** The name, if the title does not already show it. */
export function getNodeDescription(node: NamedNode): string {
  return node.name === getNodeTitle(node) ? "" : node.name;
}

/** "SD-2 · Supply diffuser" */
export function getNodeFullName(node: NamedNode): string {
  return [getNodeTitle(node), getNodeDescription(node)].filter(Boolean).join(" · ");
}

/** The titles of the node's ancestors: "AHU-1 supply air › VAV-1-01". */
export function getNodePath(tree: EquipmentTree, nodeId: string): string {
  return getAncestors(tree, nodeId)
    .map(({ node }) => getNodeTitle(node))
    .join(" › ");
}
