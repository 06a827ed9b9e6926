import type { IconName } from "@/components";
import type { WorkType } from "@/domain/entities";

export const WORK_TYPE_ICONS: Record<WorkType, IconName> = {
  tab: "wind",
  startup: "power",
  commissioning: "check-circle",
  energy_audit: "zap",
};
