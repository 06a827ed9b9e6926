import {
  DetailHeader,
  EmptyListMessage,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
} from "@/components";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { findDraft, loadTemplateLibrary } from "@/store/templates/templateThunks";

import { TemplateEditor } from "./TemplateEditor";

export function TemplateEditorScreen({ navigation, route }: AppScreenProps<"TemplateEditor">) {
  const { templateId } = route.params;
  const { data: library, failure, reload } = useDeviceQuery(loadTemplateLibrary);
  const template = library?.templates.find(({ id }) => id === templateId) ?? null;

  if (library && (template || !templateId)) {
    return (
      <TemplateEditor
        key={templateId}
        template={template}
        storedDraft={findDraft(library, templateId)}
      />
    );
  }

  const header = (
    <DetailHeader
      title={templateId ? "Edit template" : "New template"}
      leading="close"
      onLeadingPress={navigation.goBack}
    />
  );
  return (
    <ScreenLayout header={header}>
      {failure && (
        <RetryMessage
          title="The template didn’t load"
          message={describeError(failure)}
          onRetry={reload}
        />
      )}
      {!failure && !library && <LoadingSkeleton accessibilityLabel="Loading the template" />}
      {library && (
        <EmptyListMessage
          icon="cloud-off"
          title="Not on this device yet"
          message="Connect and sync, then open this template again."
        />
      )}
    </ScreenLayout>
  );
}
