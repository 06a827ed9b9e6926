import { v5 as createUuidV5 } from "uuid";

import type { ResponseContent, Step } from "./entities";
import { MAX_PHOTOS_PER_RESPONSE, MAX_TEXT_LENGTH } from "./limits";
import { findNumberViolation, type NumberViolation } from "./numbers";
import { exceedsLength, isBlank, sanitiseText } from "./text";
import { allowsNegative } from "./units";

export interface ResponseViolation {
  field: keyof ResponseContent;
  code:
    | NumberViolation
    | "wrong_input_type"
    | "unknown_choice"
    | "too_long"
    | "required"
    | "too_many_photos"
    | "duplicate_photo";
}

type ValidatedStep = Pick<Step, "input" | "unit" | "choices">;

const NUMBER_FIELDS = ["value_num", "initial_num"] as const;
const TEXT_FIELDS = ["value_text", "na_reason", "note", "deficiency_description"] as const;
const SCALAR_FIELDS = [...NUMBER_FIELDS, ...TEXT_FIELDS, "na", "deficiency_status"] as const;

/** Deterministic, so that two devices that answer the same step offline edit one response. */
export function computeResponseId(nodeId: string, stepKey: string): string {
  return createUuidV5(stepKey.toLowerCase(), nodeId);
}

/** Drops every field of a response that is not content. */
export function pickResponseContent(response: ResponseContent): ResponseContent {
  return {
    value_num: response.value_num,
    value_text: response.value_text,
    initial_num: response.initial_num,
    na: response.na,
    na_reason: response.na_reason,
    note: response.note,
    photo_ids: response.photo_ids,
    deficiency_status: response.deficiency_status,
    deficiency_description: response.deficiency_description,
  };
}

export function isContentEqual(left: ResponseContent, right: ResponseContent): boolean {
  return (
    SCALAR_FIELDS.every((field) => left[field] === right[field]) &&
    left.photo_ids.join() === right.photo_ids.join()
  );
}

export function sanitiseResponseContent(response: ResponseContent): ResponseContent {
  const content = pickResponseContent(response);
  for (const field of TEXT_FIELDS) {
    const text = content[field];
    if (text) content[field] = sanitiseText(text);
  }
  return content;
}

function findValueViolation(
  step: ValidatedStep,
  content: ResponseContent,
): ResponseViolation | null {
  for (const field of NUMBER_FIELDS) {
    const value = content[field];
    const isTick = step.input === "check" && field === "value_num" && value === 1;
    if (value === null || isTick) continue;
    if (step.input !== "number") return { field, code: "wrong_input_type" };
    const code = findNumberViolation(value, value >= 0 || allowsNegative(step.unit));
    if (code) return { field, code };
  }
  if (content.value_text === null || step.input === "text") return null;
  if (step.input !== "choice") return { field: "value_text", code: "wrong_input_type" };
  if (step.choices.includes(content.value_text)) return null;
  return { field: "value_text", code: "unknown_choice" };
}

export function findResponseViolation(
  step: ValidatedStep,
  content: ResponseContent,
): ResponseViolation | null {
  const field = TEXT_FIELDS.find((name) => exceedsLength(content[name] ?? "", MAX_TEXT_LENGTH));
  if (field) return { field, code: "too_long" };
  if (content.na && isBlank(content.na_reason)) return { field: "na_reason", code: "required" };
  if (content.photo_ids.length > MAX_PHOTOS_PER_RESPONSE) {
    return { field: "photo_ids", code: "too_many_photos" };
  }
  if (new Set(content.photo_ids).size < content.photo_ids.length) {
    return { field: "photo_ids", code: "duplicate_photo" };
  }
  return findValueViolation(step, content);
}
