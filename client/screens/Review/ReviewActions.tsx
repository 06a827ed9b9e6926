import { StyleSheet, View } from "react-native";

import {
  ActionBar,
  AppButton,
  AppText,
  CompletionRing,
  useConfirmation,
  useToast,
} from "@/components";
import { formatCount, formatInteger } from "@/domain/countFormat";
import { useErrorToast } from "@/hooks/useErrorToast";
import {
  useCompleteProjectMutation,
  useReopenProjectMutation,
  type ReviewCounts,
  type ReviewPage,
} from "@/store/review/reviewApi";

interface ReviewActionsProps {
  page: ReviewPage;
  onReturn(): void;
  onShare(): void;
}

function listUnresolvedCounts(counts: ReviewCounts): string[] {
  const { flagged_count, incomplete_item_count, open_deficiency_count, late_count } = counts;
  return [
    flagged_count > 0 && `${formatCount(flagged_count, "reading")} out of tolerance`,
    incomplete_item_count > 0 && formatCount(incomplete_item_count, "incomplete item"),
    open_deficiency_count > 0 &&
      formatCount(open_deficiency_count, "open deficiency", "open deficiencies"),
    late_count > 0 && formatCount(late_count, "late answer"),
  ].filter((line) => line !== false);
}

export function ReviewActions({
  page: { project, counts },
  onReturn,
  onShare,
}: ReviewActionsProps) {
  const confirm = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [completeProject, { isLoading: isCompleting }] = useCompleteProjectMutation();
  const [reopenProject, { isLoading: isReopening }] = useReopenProjectMutation();

  function showOutcome(error: unknown, message: string) {
    if (error) showError(error);
    else showToast({ message });
  }

  async function handleComplete() {
    // This is the version on screen at the tap, so results that arrive during the dialog get a 409.
    const { id: projectId, version } = project;
    const unresolvedCounts = listUnresolvedCounts(counts);
    const outcome = "The readings are locked, and the report is no longer marked Draft.";
    const isConfirmed = await confirm({
      title: "Mark this project complete?",
      message: unresolvedCounts.length > 0 ? `${outcome} The project still has:` : outcome,
      details: unresolvedCounts,
      confirmLabel: "Mark complete",
      icon: "check-circle",
    });
    if (!isConfirmed) return;
    const { error } = await completeProject({ projectId, version });
    showOutcome(error, "Project marked complete");
  }

  async function handleReopen() {
    const isConfirmed = await confirm({
      title: "Reopen this project?",
      message:
        "Technicians can change readings and must submit again. New reports are marked Draft.",
      confirmLabel: "Reopen",
      icon: "unlock",
    });
    if (!isConfirmed) return;
    const { error } = await reopenProject({ projectId: project.id });
    showOutcome(error, "Project reopened");
  }

  if (project.status === "submitted") {
    return (
      <ActionBar>
        <AppButton
          label="Return"
          icon="corner-up-left"
          variant="neutral"
          disabled={isCompleting}
          onPress={onReturn}
          style={styles.secondaryButton}
        />
        <AppButton
          label="Mark complete"
          icon="check"
          isLoading={isCompleting}
          onPress={handleComplete}
          style={styles.primaryButton}
        />
      </ActionBar>
    );
  }
  if (project.status === "complete") {
    return (
      <ActionBar>
        <AppButton
          label="Reopen"
          icon="unlock"
          variant="neutral"
          isLoading={isReopening}
          onPress={handleReopen}
          style={styles.secondaryButton}
        />
        <AppButton
          label="Share report"
          icon="share"
          onPress={onShare}
          style={styles.primaryButton}
        />
      </ActionBar>
    );
  }
  return counts.item_count > 0 && <FieldProgress counts={counts} />;
}

function FieldProgress({ counts }: { counts: ReviewCounts }) {
  const completeCount = counts.item_count - counts.incomplete_item_count;
  const total = formatCount(counts.item_count, "item");
  return (
    <ActionBar>
      <CompletionRing
        size={40}
        progress={completeCount / counts.item_count}
        accessibilityLabel="Items complete"
      />
      <View style={styles.progressText}>
        <AppText variant="secondaryStrong">
          {`${formatInteger(completeCount)} of ${total} complete`}
        </AppText>
        <AppText variant="caption" weight="regular" color="textMuted">
          You can mark it complete once it is submitted.
        </AppText>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 1, flexShrink: 1 },
  progressText: { flex: 1 },
});
