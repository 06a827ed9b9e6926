import { StatusChip } from "@/components";
import type { DeficiencyStatus } from "@/domain/entities";
import { DEFICIENCY_STATUS_LABELS } from "@/domain/labels";

export function DeficiencyChip({ status }: { status: DeficiencyStatus }) {
  const isOpen = status === "open";
  return (
    <StatusChip
      label={DEFICIENCY_STATUS_LABELS[status]}
      tone={isOpen ? "warning" : "success"}
      icon={isOpen ? "tool" : "check"}
    />
  );
}

/** deficiencyNumber is null until the server has received the deficiency. */
export function formatDeficiencyTitle(deficiencyNumber: number | null): string {
  return deficiencyNumber === null ? "New deficiency" : `Deficiency #${deficiencyNumber}`;
}
