import type { ResponsesByStepKey, Step } from "@/domain/entities";

/** The text inputs of one step, from top to bottom. */
const FIELD_SLOTS = ["initial", "value", "note"] as const;

export interface FieldPosition {
  stepIndex: number;
  slot: (typeof FIELD_SLOTS)[number];
}

/** Unique within an item, and increasing in display order. */
export function getFieldOrdinal({ stepIndex, slot }: FieldPosition): number {
  return stepIndex * FIELD_SLOTS.length + FIELD_SLOTS.indexOf(slot);
}

/** The inputs that Previous and Next visit: notes and the inputs of N/A steps are skipped. */
function listNavigableFields(steps: readonly Step[], responses: ResponsesByStepKey) {
  return steps.flatMap((step, stepIndex): FieldPosition[] => {
    const isTyped = step.input === "number" || step.input === "text";
    if (!isTyped || responses[step.step_key]?.na) return [];
    const valueField = { stepIndex, slot: "value" } as const;
    return step.records_initial ? [{ stepIndex, slot: "initial" }, valueField] : [valueField];
  });
}

export function findAdjacentField(
  steps: readonly Step[],
  responses: ResponsesByStepKey,
  field: FieldPosition,
  direction: "previous" | "next",
): FieldPosition | undefined {
  const ordinal = getFieldOrdinal(field);
  const fields = listNavigableFields(steps, responses);
  return direction === "next"
    ? fields.find((candidate) => getFieldOrdinal(candidate) > ordinal)
    : fields.filter((candidate) => getFieldOrdinal(candidate) < ordinal).at(-1);
}
