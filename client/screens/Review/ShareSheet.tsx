import { StyleSheet, View } from "react-native";

import {
  AppButton,
  AppText,
  BottomSheet,
  ConnectivityNotice,
  IconTile,
  InlineNotice,
  ListRow,
  ProgressBar,
  useConfirmation,
  useToast,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device";
import { shareReport, type DownloadedReport } from "@/store/review/reportThunks";
import type { ReviewedProject } from "@/store/review/reviewApi";

import { useReportExport, type ReportExport } from "./useReportExport";

const FORMAT_ROWS = {
  pdf: {
    title: "PDF report",
    subtitle: "For the client: summary, deficiencies, readings, photos and signatures",
    icon: "file-text",
    iconTone: "info",
  },
  xlsx: {
    title: "Excel workbook",
    subtitle: "A sheet for each template, and one of deficiencies",
    icon: "grid",
    iconTone: "success",
  },
} as const;

const STAGE_LABELS = {
  queued: "Waiting for the server…",
  running: "Building…",
  ready: "Downloading…",
  failed: "Building…",
};

interface ShareSheetProps {
  project: ReviewedProject;
  onClose(): void;
}

export function ShareSheet({ project, onClose }: ShareSheetProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirmation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);

  async function handleDownloaded(report: DownloadedReport) {
    // On iOS an open sheet would cover the system's share sheet.
    onClose();
    const isConfirmed =
      !report.has_unprintable_text ||
      (await confirm({
        title: "Some characters can’t be printed",
        message:
          "The PDF has a mark in place of each emoji and each character of a script that it cannot print, such as Chinese or Arabic. The workbook has the full text.",
        confirmLabel: "Share anyway",
        icon: "type",
      }));
    if (!isConfirmed) return;
    await dispatch(shareReport(report)).catch(() =>
      showToast({ message: "The file could not be shared. Try again.", tone: "danger" }),
    );
  }

  const { currentExport, startExport, cancelExport } = useReportExport(
    project.id,
    handleDownloaded,
  );

  return (
    <BottomSheet isVisible title="Share" subtitle={project.name} onClose={onClose}>
      {currentExport && !currentExport.errorMessage ? (
        <ExportProgress {...currentExport} onCancel={cancelExport} />
      ) : (
        <>
          <ConnectivityNotice isOnline={isOnline} message="Reports need a connection." />
          {currentExport?.errorMessage && (
            <InlineNotice
              tone="danger"
              title={`The ${FORMAT_ROWS[currentExport.format].title} is not ready`}
              message={currentExport.errorMessage}
              action={{ label: "Try again", onPress: () => startExport(currentExport.format) }}
            />
          )}
          <View style={styles.formats}>
            <ListRow {...FORMAT_ROWS.pdf} onPress={() => startExport("pdf")} />
            <ListRow {...FORMAT_ROWS.xlsx} onPress={() => startExport("xlsx")} />
          </View>
          {project.status !== "complete" && (
            <InlineNotice tone="neutral" message="Marked Draft until the project is complete." />
          )}
        </>
      )}
    </BottomSheet>
  );
}

function ExportProgress({ format, report, onCancel }: ReportExport & { onCancel(): void }) {
  const { title, icon, iconTone } = FORMAT_ROWS[format];
  const percent = report?.progress_percent ?? 0;
  return (
    <View style={styles.progress}>
      <View style={styles.progressRow}>
        <IconTile icon={icon} tone={iconTone} />
        <View accessible role="status" style={styles.progressTitles}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {STAGE_LABELS[report?.status ?? "queued"]}
          </AppText>
        </View>
        <AppText variant="heading">{`${percent}%`}</AppText>
      </View>
      <ProgressBar progress={percent / 100} accessibilityLabel={`${title} progress`} />
      <AppButton label="Cancel" variant="neutral" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  formats: { marginHorizontal: -spaceScale.lg },
  progress: { gap: spaceScale.lg, paddingTop: spaceScale.sm },
  progressRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  progressTitles: { flex: 1 },
});
