import {
  ActionBar,
  AppButton,
  ConnectivityNotice,
  DividerLine,
  EmptyListMessage,
  FormScrollView,
  InlineNotice,
  ListRow,
  ScreenLayout,
  SurfaceCard,
} from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device";
import { selectProject } from "@/store/projects/projectsSlice";

import { MAX_FILE_MEGABYTES } from "./describeImport";
import { ImportHeader } from "./ImportHeader";

interface FileStepProps {
  projectId: string;
  onPickFile(): void;
}

export function FileStep({ projectId, onPickFile }: FileStepProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const isComplete = useAppSelector(
    (state) => selectProject(state, projectId)?.status === "complete",
  );
  return (
    <ScreenLayout
      header={<ImportHeader step="File" />}
      footer={
        <ActionBar>
          <AppButton
            label="Choose file"
            icon="upload"
            disabled={!isOnline || isComplete}
            onPress={onPickFile}
            isStretched
          />
        </ActionBar>
      }
    >
      <FormScrollView>
        <ConnectivityNotice isOnline={isOnline} message="Importing needs a connection." />
        {isComplete && (
          <InlineNotice
            tone="neutral"
            icon="lock"
            message="This project is complete. Reopen it from Review to import."
          />
        )}
        <EmptyListMessage
          isInline
          icon="file-text"
          title="Start from the engineer’s schedule"
          message={`Choose a CSV file or an Excel workbook (.xlsx) of up to ${MAX_FILE_MEGABYTES} MB.`}
        />
        <SurfaceCard isFlush>
          <ListRow
            icon="list"
            title="One row for each item"
            subtitle="With its tag, and any parent, name and design values."
          />
          <DividerLine />
          <ListRow
            icon="eye"
            title="You check it first"
            subtitle="Nothing changes until you confirm the preview."
          />
          <DividerLine />
          <ListRow
            icon="repeat"
            title="Revisions are safe"
            subtitle="A later schedule updates items by tag. Readings stay as they are."
          />
        </SurfaceCard>
      </FormScrollView>
    </ScreenLayout>
  );
}
