import { AppButton, BottomSheet, InlineNotice, useToast } from "@/components";
import { describeError } from "@/lib/api/errorMessages";
import { TemplateChangeList } from "@/screens/shared/templates/TemplateChangeList";
import { VersionUpdateNotice } from "@/screens/shared/templates/VersionUpdateNotice";
import {
  useUpdateProjectVersionsMutation,
  type ProjectTemplate,
} from "@/store/templates/templatesApi";

interface VersionUpdateSheetProps {
  projectId: string;
  entry: ProjectTemplate;
  isLocked: boolean;
  onClose(): void;
}

export function VersionUpdateSheet({
  projectId,
  entry,
  isLocked,
  onClose,
}: VersionUpdateSheetProps) {
  const showToast = useToast();
  const [updateProjects, { isLoading, error }] = useUpdateProjectVersionsMutation();
  const { current_version: current, latest_version: next } = entry;

  async function handleUpdate() {
    const body = { version_id: next.id, project_ids: [projectId] };
    const result = await updateProjects({ templateId: next.template_id, body });
    if (result.error) return;
    onClose();
    showToast({ message: `Project updated to version ${next.number}` });
  }

  return (
    <BottomSheet
      isVisible
      title="What changes"
      onClose={onClose}
      footer={
        !isLocked && (
          <AppButton
            label={`Update to version ${next.number}`}
            isLoading={isLoading}
            onPress={handleUpdate}
            isStretched
          />
        )
      }
    >
      {error && <InlineNotice tone="danger" title="Not updated" message={describeError(error)} />}
      <TemplateChangeList update={{ current, next }} />
      <VersionUpdateNotice />
    </BottomSheet>
  );
}
