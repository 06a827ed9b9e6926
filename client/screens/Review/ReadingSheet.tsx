import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  BottomSheet,
  DeviationText,
  InlineNotice,
  ToleranceGauge,
  VerdictChip,
} from "@/components";
import { spaceScale } from "@/constants";
import { isNumericStep } from "@/domain/calculations";
import { formatQuantity } from "@/domain/numberFormat";
import { describeTolerance } from "@/domain/tolerance";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { PhotoStrip } from "@/screens/shared/photos/PhotoStrip";
import { DeficiencyChip, formatDeficiencyTitle } from "@/screens/shared/project/DeficiencyChip";
import type { ReviewItem, ReviewReading } from "@/store/review/reviewApi";

import { ReadingHistory } from "./ReadingHistory";
import {
  describeBlankReading,
  describeReadingValue,
  getEvaluation,
  getItemTitle,
} from "./readingText";

interface ReadingSheetProps {
  projectId: string;
  item: ReviewItem;
  reading: ReviewReading;
  onClose(): void;
}

export function ReadingSheet({ projectId, item, reading, onClose }: ReadingSheetProps) {
  const { step, response } = reading;
  const title = `${getItemTitle(item)} · ${step.label}`;
  const location = [item.group?.title, item.parent_label].filter(Boolean).join(" › ");
  const version = response?.other_version;
  const awaitedPhotos = response?.photos.filter((photo) => !photo.uploaded) ?? [];

  return (
    <BottomSheet isVisible title={title} subtitle={location} onClose={onClose}>
      <ReadingResult reading={reading} />
      {version && (
        <InlineNotice
          tone="neutral"
          icon="layers"
          title={`Answered under version ${version.number} of ${version.template_name}`}
          message={
            reading.is_step_removed
              ? "The item no longer has this step, so the answer is not judged or counted."
              : "It is judged by the version that the project uses now."
          }
        />
      )}
      {response?.na && (
        <DetailSection title="Reason">
          <AppText selectable>{response.na_reason}</AppText>
        </DetailSection>
      )}
      {response?.note.trim() ? (
        <DetailSection title="Note">
          <AppText selectable>{response.note}</AppText>
        </DetailSection>
      ) : null}
      {response?.deficiency_status && (
        <DetailSection
          title={formatDeficiencyTitle(response.deficiency_number)}
          trailing={<DeficiencyChip status={response.deficiency_status} />}
        >
          <AppText selectable>{response.deficiency_description}</AppText>
        </DetailSection>
      )}
      {response && response.photos.length > 0 && (
        <DetailSection title="Photos">
          <PhotoStrip
            projectId={projectId}
            title={title}
            photoIds={response.photos.map((photo) => photo.id)}
            awaitedPhotoIds={awaitedPhotos.map((photo) => photo.id)}
          />
        </DetailSection>
      )}
      {response && (
        <DetailSection title="History">
          <ReadingHistory projectId={projectId} nodeId={item.node_id} step={step} />
        </DetailSection>
      )}
    </BottomSheet>
  );
}

function ReadingResult({ reading }: { reading: ReviewReading }) {
  const locale = useNumberLocale();
  const { step, response } = reading;
  const { text, suffix } = describeReadingValue(reading, locale);
  const evaluation = getEvaluation(reading);
  const designValue = evaluation?.designValue ?? null;
  const initialValue = response && !response.na ? response.initial_num : null;
  const tolerance = describeTolerance(step, locale);
  const facts = [
    step.input === "calculated" && "Calculated from earlier steps",
    designValue !== null && !suffix && `Design ${formatQuantity(designValue, step.unit, locale)}`,
    designValue !== null && tolerance && `Tolerance ${tolerance}`,
    initialValue !== null && `Initial ${formatQuantity(initialValue, step.unit, locale)}`,
    reading.is_missing && "This step is required",
  ].filter(Boolean);
  const isNumber = text !== null && isNumericStep(step);

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <AppText
          selectable
          variant={isNumber ? "reading" : "cardTitle"}
          color={text === null ? "textMuted" : "text"}
          style={styles.fill}
        >
          {text ?? describeBlankReading(reading)}
          {suffix !== "" && <AppText weight="semibold" color="textMuted">{` ${suffix}`}</AppText>}
        </AppText>
        {evaluation && (
          <DeviationText
            variant="heading"
            evaluation={evaluation}
            locale={locale}
            unit={step.unit}
          />
        )}
      </View>
      {evaluation && evaluation.verdict !== "not_judged" && (
        <ToleranceGauge tolerance={step} evaluation={evaluation} locale={locale} />
      )}
      {facts.length > 0 && (
        <View style={styles.row}>
          <AppText variant="secondary" color="textMuted" style={styles.fill}>
            {facts.join("\n")}
          </AppText>
          {evaluation && <VerdictChip verdict={evaluation.verdict} />}
        </View>
      )}
    </View>
  );
}

interface DetailSectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

function DetailSection({ title, trailing, children }: DetailSectionProps) {
  return (
    <View style={[styles.section, styles.detailSection]}>
      <View style={styles.row}>
        <AppText variant="secondaryStrong" color="textMuted" role="heading" style={styles.fill}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  detailSection: { marginTop: spaceScale.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  fill: { flex: 1 },
});
