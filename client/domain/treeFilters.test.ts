import fc from "fast-check";

import { buildNode } from "@test/support/builders/entityBuilders";
import { projectTreeArbitrary } from "@test/support/builders/treeArbitraries";

import { buildTree, getAncestors, getDescendants } from "./tree";
import { EMPTY_TREE_FILTERS, filterTree, getVisibleEntries } from "./treeFilters";

const SEED = { seed: 1, numRuns: 300 };

const filtersArbitrary = fc.record({
  incompleteOnly: fc.boolean(),
  outOfToleranceOnly: fc.boolean(),
  searchText: fc.constantFrom("", "supply", "R", "nothing"),
});

function isMatch({ node }, progress, filters) {
  const isItem = node.template_id !== null;
  return (
    (!filters.incompleteOnly || (isItem && !progress[node.id].isComplete)) &&
    (!filters.outOfToleranceOnly || (isItem && progress[node.id].flaggedCount > 0)) &&
    node.name.toLowerCase().includes(filters.searchText.toLowerCase())
  );
}

test("search matches each word in the name or the tag, in any case", () => {
  const tree = buildTree([
    buildNode({ id: "match", name: "Supply diffuser", tag: "SD-2" }),
    buildNode({ id: "other", name: "Supply diffuser", tag: "SD-3" }),
  ]);
  const entries = filterTree(tree, {}, { ...EMPTY_TREE_FILTERS, searchText: " sd-2 DIFFUSER " });
  expect(entries.map(({ node }) => node.id)).toEqual(["match"]);
});

test("filterTree keeps exactly the nodes that match every filter and their ancestors", () => {
  fc.assert(
    fc.property(projectTreeArbitrary, filtersArbitrary, ({ tree, progress }, filters) => {
      const expected = tree.entries.filter((entry) =>
        [entry, ...getDescendants(tree, entry.node.id)].some((candidate) =>
          isMatch(candidate, progress, filters),
        ),
      );
      expect(filterTree(tree, progress, filters)).toEqual(expected);
    }),
    SEED,
  );
});

test("getVisibleEntries hides exactly the entries with a collapsed ancestor", () => {
  const collapsedIdsArbitrary = fc.array(fc.nat(29).map(String)).map((ids) => new Set(ids));
  fc.assert(
    fc.property(
      projectTreeArbitrary,
      filtersArbitrary,
      collapsedIdsArbitrary,
      ({ tree, progress }, filters, collapsedIds) => {
        const entries = filterTree(tree, progress, filters);
        const expected = entries.filter(({ node }) =>
          getAncestors(tree, node.id).every((ancestor) => !collapsedIds.has(ancestor.node.id)),
        );
        expect(getVisibleEntries(entries, collapsedIds)).toEqual(expected);
      },
    ),
    SEED,
  );
});
