import { StyleSheet, View } from "react-native";

import { StatusChip, type IconName } from "@/components";
import { spaceScale, type Tone } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { formatDeficiencyTitle } from "@/screens/shared/project/DeficiencyChip";
import type { ReviewRevision } from "@/store/review/reviewApi";

interface ResponseMark {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** How and when a revision was entered, where that is out of the ordinary. */
export function listEntryMarks(revision: ReviewRevision, isStepRemoved = false): ResponseMark[] {
  const { other_version: otherVersion } = revision;
  const marks: ResponseMark[] = [];
  if (revision.arrived_after_submit) {
    marks.push({ label: "After Submit", tone: "warning", icon: "clock" });
  }
  if (revision.arrived_after_unassignment) {
    marks.push({ label: "After unassignment", tone: "warning", icon: "user-x" });
  }
  if (revision.entry_method === "filled") {
    marks.push({ label: "Filled", tone: "info", icon: "copy" });
  }
  if (isStepRemoved) {
    marks.push({ label: "Removed step", tone: "neutral", icon: "layers" });
  } else if (otherVersion) {
    marks.push({ label: `Version ${otherVersion.number}`, tone: "neutral", icon: "layers" });
  }
  return marks;
}

/** The deficiency of a revision, and the photos that the server has not received. */
export function listContentMarks(revision: ReviewRevision): ResponseMark[] {
  const title = formatDeficiencyTitle(revision.deficiency_number);
  const awaitedCount = revision.photos.filter((photo) => !photo.uploaded).length;
  const marks: ResponseMark[] = [];
  if (revision.deficiency_status === "open") {
    marks.push({ label: title, tone: "warning", icon: "tool" });
  }
  if (revision.deficiency_status === "corrected") {
    marks.push({ label: `${title} corrected`, tone: "success", icon: "check" });
  }
  if (awaitedCount > 0) {
    const label = `${formatCount(awaitedCount, "photo")} awaited`;
    marks.push({ label, tone: "warning", icon: "upload-cloud" });
  }
  return marks;
}

export function ResponseMarks({ marks }: { marks: ResponseMark[] }) {
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <StatusChip key={mark.label} {...mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: spaceScale.xs },
});
