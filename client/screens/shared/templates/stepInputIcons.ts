import type { IconName } from "@/components";
import type { StepInput } from "@/domain/entities";

export const STEP_INPUT_ICONS: Record<StepInput, IconName> = {
  check: "check-square",
  number: "hash",
  text: "type",
  choice: "list",
  photo: "camera",
  calculated: "divide",
};
