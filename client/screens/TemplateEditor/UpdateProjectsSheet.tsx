import { useState } from "react";

import {
  AppButton,
  BottomSheet,
  CheckboxRow,
  InlineNotice,
  ProjectStatusChip,
  useToast,
} from "@/components";
import { formatCount } from "@/domain/countFormat";
import { toggleMember } from "@/domain/sets";
import { describeError } from "@/lib/api/errorMessages";
import { VersionUpdateNotice } from "@/screens/shared/templates/VersionUpdateNotice";
import { useUpdateProjectVersionsMutation } from "@/store/templates/templatesApi";

import type { SavedTemplate } from "./useSaveTemplate";

interface UpdateProjectsSheetProps extends SavedTemplate {
  onClose(): void;
}

export function UpdateProjectsSheet({
  template,
  outdatedProjects,
  onClose,
}: UpdateProjectsSheetProps) {
  const showToast = useToast();
  const [updateProjects, { isLoading, error }] = useUpdateProjectVersionsMutation();
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(outdatedProjects.map(({ id }) => id)),
  );
  const version = template.latest_version;
  const selectionLabel = formatCount(selectedIds.size, "project");

  async function handleUpdate() {
    const body = { version_id: version.id, project_ids: [...selectedIds] };
    const result = await updateProjects({ templateId: template.id, body });
    if (result.error) return;
    showToast({ message: `${selectionLabel} updated to version ${version.number}` });
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={`Version ${version.number} saved`}
      subtitle="Update the open projects that use an older version? You can also do it later, from a project’s menu."
      onClose={onClose}
      footer={
        <>
          <AppButton label="Not now" variant="neutral" onPress={onClose} />
          <AppButton
            label={`Update ${selectionLabel}`}
            disabled={selectedIds.size === 0}
            isLoading={isLoading}
            onPress={handleUpdate}
            isStretched
          />
        </>
      }
    >
      {error && (
        <InlineNotice tone="danger" title="No project was updated" message={describeError(error)} />
      )}
      {outdatedProjects.map((project) => (
        <CheckboxRow
          key={project.id}
          label={project.name}
          description={`Uses version ${project.version_number}`}
          trailing={<ProjectStatusChip status={project.status} />}
          value={selectedIds.has(project.id)}
          onValueChange={() => setSelectedIds(toggleMember(selectedIds, project.id))}
        />
      ))}
      <VersionUpdateNotice />
    </BottomSheet>
  );
}
