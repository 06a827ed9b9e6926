import fc from "fast-check";

import { buildNode } from "@test/support/builders/entityBuilders";
import { progressArbitrary, projectTreeArbitrary } from "@test/support/builders/treeArbitraries";

import { buildTree } from "./tree";
import { computeRollups, computeRollupUpdates, PROJECT_ROLLUP_ID } from "./treeRollups";

const tree = buildTree([
  buildNode({ id: "system" }),
  buildNode({ id: "box", parent_id: "system", template_id: "template" }),
  buildNode({ id: "outlet", parent_id: "box", template_id: "template" }),
  buildNode({ id: "pump", template_id: "template" }),
]);
const progress = { outlet: { isComplete: true, flaggedCount: 2, openDeficiencyCount: 3 } };

test("a parent with a template counts itself and the items below it", () => {
  expect(computeRollups(tree, progress).box).toEqual({
    itemCount: 2,
    completeCount: 1,
    flaggedCount: 1,
    openDeficiencyCount: 3,
  });
});

test("the project rollup counts only nodes with a template", () => {
  expect(computeRollups(tree, progress)[PROJECT_ROLLUP_ID].itemCount).toBe(3);
});

test("progress that changes no count updates no rollup", () => {
  const previous = progress.outlet;
  const change = { nodeId: "outlet", previous, next: { ...previous, answeredCount: 9 } };
  const rollups = computeRollups(tree, progress);
  expect(computeRollupUpdates(tree, (id) => rollups[id], change)).toEqual({});
});

test("applying the updates gives the same rollups as computing them again", () => {
  fc.assert(
    fc.property(projectTreeArbitrary, fc.nat(), progressArbitrary, (project, seed, next) => {
      const nodeId = String(seed % project.tree.entries.length);
      const rollups = computeRollups(project.tree, project.progress);
      const change = { nodeId, previous: project.progress[nodeId], next };
      const updates = computeRollupUpdates(project.tree, (id) => rollups[id], change);
      expect({ ...rollups, ...updates }).toEqual(
        computeRollups(project.tree, { ...project.progress, [nodeId]: next }),
      );
    }),
    { seed: 1 },
  );
});
