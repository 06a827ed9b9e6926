import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, InlineNotice, useThemeTokens } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import type { Step } from "@/domain/entities";
import { formatDateTime } from "@/domain/timeFormat";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { describeError } from "@/lib/api/errorMessages";
import { PhotoStrip } from "@/screens/shared/photos/PhotoStrip";
import { useGetReadingHistoryQuery, type ReviewRevision } from "@/store/review/reviewApi";

import { describeEntry, describeRevisionValue, listFacts, listRemarks } from "./readingText";
import { listContentMarks, listEntryMarks, ResponseMarks } from "./ResponseMarks";

const DOT_SIZE = 10;

interface ReadingHistoryProps {
  projectId: string;
  nodeId: string;
  step: Step;
}

export function ReadingHistory({ projectId, nodeId, step }: ReadingHistoryProps) {
  const { colors } = useThemeTokens();
  const stepKey = step.step_key;
  const { data, error, refetch } = useGetReadingHistoryQuery({ projectId, nodeId, stepKey });

  if (!data) {
    return error ? (
      <InlineNotice
        tone="warning"
        title="The history didn’t load"
        message={describeError(error)}
        action={{ label: "Try again", onPress: refetch }}
      />
    ) : (
      <ActivityIndicator accessibilityLabel="Loading the history" color={colors.textMuted} />
    );
  }
  return (
    <View>
      {data.revisions.map((revision, index, revisions) => (
        <View key={revision.server_rev} style={styles.entry}>
          <View style={styles.timeline}>
            <View
              style={[styles.dot, { backgroundColor: index ? colors.inputBorder : colors.primary }]}
            />
            {index < revisions.length - 1 && (
              <View style={[styles.line, { backgroundColor: colors.divider }]} />
            )}
          </View>
          <RevisionDetails
            projectId={projectId}
            step={step}
            revision={revision}
            nextRevision={revisions[index - 1]}
          />
        </View>
      ))}
    </View>
  );
}

interface RevisionDetailsProps {
  projectId: string;
  step: Step;
  revision: ReviewRevision;
  /** Undefined for the latest revision, whose remarks and photos the sheet shows above. */
  nextRevision: ReviewRevision | undefined;
}

function RevisionDetails({ projectId, step, revision, nextRevision }: RevisionDetailsProps) {
  const locale = useNumberLocale();
  const facts = listFacts(step, revision, locale).join(" · ");
  const lines = nextRevision ? [...listRemarks(revision), facts].filter(Boolean) : [];
  const marks = [...(nextRevision ? listContentMarks(revision) : []), ...listEntryMarks(revision)];
  const removedPhotoIds = revision.photos
    .filter(({ id, uploaded }) => uploaded && nextRevision?.photos.every((next) => next.id !== id))
    .map((photo) => photo.id);

  return (
    <View style={styles.details}>
      <AppText variant="bodyStrong">
        {describeRevisionValue(step, revision, locale) ?? "No value"}
      </AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="secondary">
          {line}
        </AppText>
      ))}
      <AppText variant="caption" weight="regular" color="textMuted">
        {`${describeEntry(revision)}\nSynced ${formatDateTime(revision.received_at)}`}
      </AppText>
      <ResponseMarks marks={marks} />
      {removedPhotoIds.length > 0 && (
        <PhotoStrip projectId={projectId} title="an earlier answer" photoIds={removedPhotoIds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: spaceScale.md },
  timeline: { alignItems: "center", paddingTop: 6, gap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: cornerRadii.pill },
  line: { flex: 1, width: 2 },
  details: { flex: 1, gap: spaceScale.xxs, paddingBottom: spaceScale.md },
});
