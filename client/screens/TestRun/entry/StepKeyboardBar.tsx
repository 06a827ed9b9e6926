import { KeyboardBar } from "@/components";
import { allowsNegative } from "@/domain/units";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNodeResponses } from "@/store/openProject/selectors";

import { findAdjacentField, type FieldPosition } from "./fieldOrder";
import { useTestRunItem } from "../TestRunContext";

function useHasAdjacentField(field: FieldPosition, direction: "previous" | "next"): boolean {
  const { nodeId, steps } = useTestRunItem();
  return useAppSelector((state) => {
    const responses = selectNodeResponses(state, nodeId) ?? {};
    return findAdjacentField(steps, responses, field, direction) !== undefined;
  });
}

export function StepKeyboardBar({ field }: { field: FieldPosition }) {
  const { steps, fieldRegistry } = useTestRunItem();
  const hasPrevious = useHasAdjacentField(field, "previous");
  const hasNext = useHasAdjacentField(field, "next");
  const step = steps[field.stepIndex];
  const canChangeSign =
    step?.input === "number" && field.slot !== "note" && allowsNegative(step.unit);
  return (
    <KeyboardBar
      label={step?.label}
      hasPrevious={hasPrevious}
      hasNext={hasNext}
      onPrevious={() => fieldRegistry.moveFocus(field, "previous")}
      onNext={() => fieldRegistry.moveFocus(field, "next")}
      onToggleSign={canChangeSign ? () => fieldRegistry.toggleSign(field) : undefined}
    />
  );
}
