import fc from "fast-check";

import type { ItemProgress } from "@/domain/entities";
import { buildTree } from "@/domain/tree";

import { buildNode } from "./entityBuilders";

export const progressArbitrary: fc.Arbitrary<ItemProgress> = fc.record({
  stepCount: fc.constant(2),
  answeredCount: fc.nat(2),
  missingRequiredCount: fc.nat(2),
  flaggedCount: fc.nat(2),
  openDeficiencyCount: fc.nat(2),
  isComplete: fc.boolean(),
  primaryReading: fc.constant(null),
});

const nodeArbitrary = fc.record({
  parentSeed: fc.option(fc.nat()),
  sort: fc.nat(3),
  name: fc.constantFrom("Supply diffuser", "Return grille", "VAV box"),
  template_id: fc.option(fc.constant("template")),
  progress: progressArbitrary,
});

/** A random tree of up to 30 nodes, with the progress of each. */
export const projectTreeArbitrary = fc
  .array(nodeArbitrary, { minLength: 1, maxLength: 30, size: "max" })
  .map((records) => {
    const nodes = records.map(({ parentSeed, sort, name, template_id }, index) => {
      const parent_id = parentSeed === null || index === 0 ? null : String(parentSeed % index);
      return buildNode({ id: String(index), parent_id, sort, name, template_id });
    });
    const progress = Object.fromEntries(records.map((record, index) => [index, record.progress]));
    return { tree: buildTree(nodes), progress };
  });
