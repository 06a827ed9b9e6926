import type { WorkType } from "@/domain/entities";

import { WORK_TYPE_OPTIONS } from "./selectOptions";
import { SelectPill } from "./SelectPill";

interface WorkTypePillProps {
  /** Null for all work types. */
  value: WorkType | null;
  onChange(value: WorkType | null): void;
}

export function WorkTypePill(pillProps: WorkTypePillProps) {
  return (
    <SelectPill
      {...pillProps}
      label="Work type"
      allLabel="All work types"
      options={WORK_TYPE_OPTIONS}
    />
  );
}
