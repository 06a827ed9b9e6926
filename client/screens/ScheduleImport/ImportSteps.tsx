import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import {
  ActionBar,
  AppButton,
  EmptyListMessage,
  InlineNotice,
  KeyboardBar,
  LoadingSkeleton,
  ScreenLayout,
  useToast,
} from "@/components";
import { formatCount } from "@/domain/countFormat";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { toFailure } from "@/lib/api/apiError";
import type { PickedDocument } from "@/lib/device/adapters";
import {
  useImportScheduleMutation,
  usePreviewScheduleQuery,
  type ScheduleOptions,
  type SchedulePreview,
} from "@/store/scheduleImportApi";

import { describeImportError, describeOutcome } from "./describeImport";
import { ImportHeader } from "./ImportHeader";
import { MappingForm } from "./MappingForm";
import { PreviewList } from "./PreviewList";

interface ImportStepsProps {
  projectId: string;
  file: PickedDocument;
  options: ScheduleOptions;
  onChangeOptions(options: ScheduleOptions): void;
  onPickFile(): void;
}

export function ImportSteps({
  projectId,
  file,
  options,
  onChangeOptions,
  onPickFile,
}: ImportStepsProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [step, setStep] = useState<"Columns" | "Preview">("Columns");
  // default_parent affects only the preview, so typing it sends no request.
  const sentOptions = step === "Preview" ? options : { ...options, default_parent: "" };
  const request = { projectId, uri: file.uri, options: sentOptions };
  const { data: preview, error, isFetching, refetch } = usePreviewScheduleQuery(request);
  const [importSchedule, confirmation] = useImportScheduleMutation();
  const { allowLeaving } = useLeaveConfirmation(preview !== undefined);

  async function handleImport({ plan_digest }: SchedulePreview) {
    const result = await importSchedule({ ...request, planDigest: plan_digest });
    if (result.data) {
      allowLeaving();
      showToast({ message: describeOutcome(result.data) });
      if (navigation.isFocused()) navigation.goBack();
    } else if (toFailure(result.error).code === "project_changed") {
      void refetch();
    }
  }

  function handleChangeStep(nextStep: typeof step) {
    Keyboard.dismiss();
    confirmation.reset();
    setStep(nextStep);
  }

  useHardwareBack(step === "Preview" && !confirmation.isLoading, () => handleChangeStep("Columns"));

  if (!preview) {
    const isUnreadable = toFailure(error).code === "unreadable_schedule";
    const pickAction = { label: "Choose another file", onPress: onPickFile };
    return (
      <ScreenLayout header={<ImportHeader step="File" />}>
        {error && !isFetching ? (
          <EmptyListMessage
            icon="alert-triangle"
            tone="danger"
            title={isUnreadable ? "This file can’t be imported" : "The file wasn’t read"}
            message={describeImportError(error)}
            action={isUnreadable ? pickAction : { label: "Try again", onPress: refetch }}
            secondaryAction={isUnreadable ? undefined : pickAction}
          />
        ) : (
          <LoadingSkeleton accessibilityLabel="Reading the file" />
        )}
      </ScreenLayout>
    );
  }

  const isCurrent = !isFetching && !error;
  const changeCount = preview.counts.added_count + preview.counts.changed_count;
  const failureNotice = error ? (
    <InlineNotice
      tone="danger"
      message={describeImportError(error)}
      action={{ label: "Try again", onPress: refetch }}
    />
  ) : (
    confirmation.error && (
      <InlineNotice
        tone="danger"
        title="The import didn’t finish"
        message={describeImportError(confirmation.error)}
      />
    )
  );

  if (step === "Columns") {
    const footer = (
      <>
        <ActionBar above={failureNotice}>
          <AppButton
            label="Preview"
            trailingIcon="arrow-right"
            disabled={error !== undefined}
            isLoading={isFetching}
            onPress={() => handleChangeStep("Preview")}
            isStretched
          />
        </ActionBar>
        <KeyboardBar hasPrevious={false} hasNext={false} />
      </>
    );
    return (
      <ScreenLayout header={<ImportHeader step={step} />} footer={footer}>
        <MappingForm
          file={file}
          preview={preview}
          isCurrent={isCurrent}
          options={options}
          onChangeOptions={onChangeOptions}
          onPickFile={onPickFile}
        />
      </ScreenLayout>
    );
  }

  const hasProblems = preview.problems.length > 0;
  const footer = (
    <ActionBar above={failureNotice}>
      <AppButton
        label="Columns"
        icon="arrow-left"
        variant="neutral"
        disabled={confirmation.isLoading}
        onPress={() => handleChangeStep("Columns")}
      />
      {hasProblems && isCurrent ? (
        <AppButton
          label="Choose file"
          variant="tinted"
          icon="upload"
          onPress={onPickFile}
          isStretched
        />
      ) : (
        <AppButton
          label={
            changeCount > 0 ? `Import ${formatCount(changeCount, "item")}` : "Nothing to import"
          }
          disabled={!isCurrent || changeCount === 0}
          isLoading={confirmation.isLoading}
          onPress={() => handleImport(preview)}
          isStretched
        />
      )}
    </ActionBar>
  );
  return (
    <ScreenLayout header={<ImportHeader step={step} />} footer={footer}>
      {isFetching && <LoadingSkeleton accessibilityLabel="Preparing the preview" />}
      {isCurrent && <PreviewList preview={preview} />}
    </ScreenLayout>
  );
}
