import { buildNode } from "@test/support/builders/entityBuilders";
import placementVectors from "@test/vectors/tree_placement.json";

import { buildTree, findPlacementViolation, getAncestors, getChildren } from "./tree";

const NESTED_NODES = [
  buildNode({ id: "outlet", parent_id: "box" }),
  buildNode({ id: "pump", sort: 2 }),
  buildNode({ id: "box", parent_id: "system" }),
  buildNode({ id: "system", sort: 1 }),
];

function getIds(entries) {
  return entries.map(({ node }) => node.id);
}

function getIndexedId(index) {
  return index === null ? null : String(index);
}

test("buildTree lists nodes depth first by sort", () => {
  expect(getIds(buildTree(NESTED_NODES).entries)).toEqual(["system", "box", "outlet", "pump"]);
});

test("buildTree orders equal sorts by id", () => {
  const { entries } = buildTree([buildNode({ id: "b" }), buildNode({ id: "a" })]);
  expect(getIds(entries)).toEqual(["a", "b"]);
});

test("buildTree omits the descendants of a deleted node", () => {
  const nodes = NESTED_NODES.map((node) => ({ ...node, deleted: node.id === "box" }));
  expect(getIds(buildTree(nodes).entries)).toEqual(["system", "pump"]);
});

test("buildTree omits a node whose parent has not arrived", () => {
  expect(buildTree([buildNode({ id: "orphan", parent_id: "missing" })]).entries).toEqual([]);
});

test("getAncestors starts at the root", () => {
  expect(getIds(getAncestors(buildTree(NESTED_NODES), "outlet"))).toEqual(["system", "box"]);
});

test("getChildren omits grandchildren", () => {
  expect(getIds(getChildren(buildTree(NESTED_NODES), "system"))).toEqual(["box"]);
});

test.each(placementVectors.cases)("placement: $name", (vector) => {
  const tree = buildTree(
    placementVectors.nodes.map(({ kind, parent_index }, index) =>
      buildNode({ id: getIndexedId(index), kind, parent_id: getIndexedId(parent_index) }),
    ),
  );
  const node = { id: getIndexedId(vector.node_index), kind: vector.kind };
  const parentId = getIndexedId(vector.parent_index);
  expect(findPlacementViolation(tree, node, parentId)).toBe(vector.violation);
});
