import type { Tone } from "@/constants";
import type { ProjectStatus, WorkType } from "@/domain/entities";
import { PROJECT_STATUS_LABELS, WORK_TYPE_LABELS } from "@/domain/labels";

import { StatusChip } from "./StatusChip";

const PROJECT_STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: "neutral",
  assigned: "info",
  in_progress: "progress",
  submitted: "success",
  complete: "success",
};

export function WorkTypeChip({ workType }: { workType: WorkType }) {
  return <StatusChip label={WORK_TYPE_LABELS[workType]} />;
}

export function ProjectStatusChip({ status }: { status: ProjectStatus }) {
  return (
    <StatusChip
      label={PROJECT_STATUS_LABELS[status]}
      tone={PROJECT_STATUS_TONES[status]}
      icon={status === "complete" ? "check" : undefined}
    />
  );
}
