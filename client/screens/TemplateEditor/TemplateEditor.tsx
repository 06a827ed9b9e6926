import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import {
  ConnectivityNotice,
  DetailHeader,
  HeaderTextButton,
  InlineNotice,
  KeyboardBar,
  ScreenLayout,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import type { CatalogueTemplate } from "@/lib/database";
import { useTemplateAction } from "@/screens/shared/templates/useTemplateAction";
import { selectIsOnline } from "@/store/device";
import type { TemplateDraft } from "@/store/templates/templateThunks";

import { LeaveSheet } from "./LeaveSheet";
import { NewerVersionSheet } from "./NewerVersionSheet";
import { StepList } from "./StepList";
import { TemplateFields } from "./TemplateFields";
import { UpdateProjectsSheet } from "./UpdateProjectsSheet";
import { useSaveTemplate } from "./useSaveTemplate";
import { getTemplateValues, useTemplateForm } from "./useTemplateForm";

interface TemplateEditorProps {
  /** As the device has it now, so it changes when another author saves. Null for a new one. */
  template: CatalogueTemplate | null;
  /** Read only when the editor opens. */
  storedDraft: TemplateDraft | undefined;
}

export function TemplateEditor({ template, storedDraft }: TemplateEditorProps) {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { form, base, hasChanges, isDraftStored, isDraftResumed, discardChanges } = useTemplateForm(
    template,
    storedDraft,
  );
  const { saveTemplate, isSaving, saved, error, clearError } = useSaveTemplate();
  const { runAction } = useTemplateAction();
  const [isComparing, setIsComparing] = useState(false);
  const isArchived = template?.archived ?? false;
  const isEditing = !isSaving && !saved;
  const hasConflict =
    isEditing && hasChanges && base?.latest_version.id !== template?.latest_version.id;

  useEffect(() => {
    if (saved?.outdatedProjects.length === 0 && navigation.isFocused()) navigation.goBack();
  }, [saved, navigation]);

  function submitWithBase(baseTemplate: CatalogueTemplate | null) {
    setIsComparing(false);
    void form.handleSubmit((values) => saveTemplate(values, baseTemplate))();
  }

  function handleSave() {
    Keyboard.dismiss();
    if (hasConflict) setIsComparing(true);
    else submitWithBase(base);
  }

  function handleUseNewerVersion() {
    setIsComparing(false);
    clearError();
    discardChanges();
  }

  const header = (
    <DetailHeader
      title={template ? "Edit template" : "New template"}
      subtitle={describeVersion(template, isEditing)}
      leading="close"
      onLeadingPress={navigation.goBack}
      actions={
        !isArchived && (
          <HeaderTextButton
            label="Save"
            isLoading={isSaving}
            disabled={base !== null && !hasChanges}
            onPress={handleSave}
          />
        )
      }
    />
  );

  return (
    <ScreenLayout header={header} footer={<KeyboardBar hasPrevious={false} hasNext={false} />}>
      {hasConflict && (
        <InlineNotice
          tone="warning"
          title={`Another author saved version ${template?.latest_version.number} first`}
          message="Your draft is kept. Compare before you save."
          action={{ label: "Compare", onPress: () => setIsComparing(true) }}
          style={styles.pinnedNotice}
        />
      )}
      {error && !hasConflict && !isArchived && (
        <InlineNotice
          tone="danger"
          title="Not saved"
          message={describeError(error)}
          style={styles.pinnedNotice}
        />
      )}
      <StepList
        control={form.control}
        savedSteps={getTemplateValues(base).steps}
        isReadOnly={isArchived || !isEditing}
      >
        {template && isArchived && (
          <InlineNotice
            tone="neutral"
            icon="archive"
            message="This template is archived. Restore it to edit or attach it."
            action={{ label: "Restore", onPress: () => runAction(template, "restore") }}
          />
        )}
        <ConnectivityNotice
          isOnline={isOnline}
          message="Saving needs a connection. Your draft stays on this device."
        />
        {!isDraftStored && (
          <InlineNotice
            tone="danger"
            message="This device couldn’t store your draft. Save before you close the app."
          />
        )}
        {isDraftResumed && hasChanges && !hasConflict && (
          <InlineNotice icon="edit-2" message="You are continuing an unsaved draft." />
        )}
        <TemplateFields control={form.control} isReadOnly={isArchived || !isEditing} />
      </StepList>
      {isComparing && base && template && (
        <NewerVersionSheet
          base={base}
          newer={template}
          onSaveDraft={() => submitWithBase(template)}
          onUseNewer={handleUseNewerVersion}
          onClose={() => setIsComparing(false)}
        />
      )}
      {saved && saved.outdatedProjects.length > 0 && (
        <UpdateProjectsSheet {...saved} onClose={navigation.goBack} />
      )}
      <LeaveSheet
        templateId={template?.id}
        hasChanges={hasChanges && !saved}
        canKeepDraft={isDraftStored}
      />
    </ScreenLayout>
  );
}

function describeVersion(template: CatalogueTemplate | null, isEditing: boolean): string {
  const versionNumber = template?.latest_version.number ?? 0;
  if (!isEditing) return template ? template.name : "Saving";
  return template?.archived
    ? `Version ${versionNumber}, archived`
    : `Saving creates version ${versionNumber + 1}`;
}

const styles = StyleSheet.create({
  pinnedNotice: { marginHorizontal: spaceScale.lg, marginTop: spaceScale.md },
});
