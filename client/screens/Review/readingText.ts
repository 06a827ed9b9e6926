import { formatCount } from "@/domain/countFormat";
import { describeAnswer } from "@/domain/describeAnswer";
import type { NumberLocale, ReadingEvaluation, Step } from "@/domain/entities";
import { formatNumber, formatQuantity } from "@/domain/numberFormat";
import { formatDateTime } from "@/domain/timeFormat";
import type { ReviewItem, ReviewReading, ReviewRevision } from "@/store/review/reviewApi";

export interface ReadingValue {
  /** Null if the step has no answer. */
  text: string | null;
  /** Follows text: "of 500 CFM", or the unit. */
  suffix: string;
}

export function getItemTitle({ tag, name }: ReviewItem): string {
  return tag || name;
}

export function getEvaluation({ evaluation }: ReviewReading): ReadingEvaluation | null {
  if (!evaluation) return null;
  const { design_value: designValue, percent_of_design: percentOfDesign, ...result } = evaluation;
  return { ...result, designValue, percentOfDesign };
}

/** Null if the revision holds no value. */
export function describeRevisionValue(
  step: Step,
  revision: ReviewRevision,
  locale: NumberLocale,
): string | null {
  const photoCount = step.input === "photo" ? revision.photos.length : 0;
  return (
    describeAnswer(revision, step, locale) ??
    (photoCount > 0 ? formatCount(photoCount, "photo") : null)
  );
}

export function describeReadingValue(reading: ReviewReading, locale: NumberLocale): ReadingValue {
  const { step, evaluation, response } = reading;
  // The suffix carries the unit.
  const answer = response && describeRevisionValue({ ...step, unit: "" }, response, locale);
  const result = evaluation?.value ?? null;
  const text = result === null ? answer : formatNumber(result, locale);
  if (text === null || response?.na) return { text, suffix: "" };
  const designValue = evaluation?.design_value ?? null;
  if (designValue === null) return { text, suffix: step.unit };
  return { text, suffix: `of ${formatQuantity(designValue, step.unit, locale)}` };
}

export function describeBlankReading({ step, is_missing }: ReviewReading): string {
  if (step.input === "calculated") return "No result";
  return is_missing ? "Missing" : "Not answered";
}

export function describeEntry({ entered_by_name, entered_at }: ReviewRevision): string {
  return `${entered_by_name} · ${formatDateTime(entered_at)}`;
}

/** The N/A reason, note and deficiency of a response, each if it has one. */
export function listRemarks(revision: ReviewRevision): string[] {
  return [
    revision.deficiency_status ? revision.deficiency_description : "",
    revision.na ? revision.na_reason : "",
    revision.note,
  ].filter((remark) => remark.trim() !== "");
}

/** The initial reading and the photo count, each if the step's value does not already say it. */
export function listFacts(step: Step, revision: ReviewRevision, locale: NumberLocale): string[] {
  const facts: string[] = [];
  if (revision.initial_num !== null && !revision.na) {
    facts.push(`Initial ${formatQuantity(revision.initial_num, step.unit, locale)}`);
  }
  const uploadedCount = revision.photos.filter((photo) => photo.uploaded).length;
  if (uploadedCount > 0 && (step.input !== "photo" || revision.na)) {
    facts.push(formatCount(uploadedCount, "photo"));
  }
  return facts;
}
