import type { ProjectStatus } from "@/domain/entities";

interface AssignmentChange {
  status: ProjectStatus | undefined;
  selectedCount: number;
  removedCount: number;
}

/** Tells the author what saving does to the project's status and to the people removed. */
export function describeAssignment({
  status,
  selectedCount,
  removedCount,
}: AssignmentChange): string {
  if (status === "draft" && selectedCount > 0) return "Saving moves the project to Assigned.";
  if (status === "assigned" && selectedCount === 0)
    return "Saving moves the project back to Draft.";
  if (removedCount > 0)
    return "Anyone you remove can still sync the readings already on their phone.";
  return "People receive the project the next time they sync.";
}
