import { randomUUID } from "node:crypto";

import { EMPTY_RESPONSE_CONTENT } from "@/domain/entities";
import type { ReviewItem, ReviewReading, ReviewRevision } from "@/store/review/reviewApi";

import { buildStep } from "./entityBuilders";

export function buildRevision(overrides: Partial<ReviewRevision> = {}): ReviewRevision {
  return {
    ...EMPTY_RESPONSE_CONTENT,
    server_rev: 1,
    value_num: 430,
    photos: [],
    deficiency_number: null,
    entry_method: "typed",
    entered_by_name: "Sam Okafor",
    entered_at: "2027-01-08T14:05:00Z",
    received_at: "2027-01-08T17:00:00Z",
    arrived_after_submit: false,
    arrived_after_unassignment: false,
    other_version: null,
    ...overrides,
  };
}

/** By default, an airflow of 430 against a design of 500 CFM ±10%. */
export function buildReading(overrides: Partial<ReviewReading> = {}): ReviewReading {
  return {
    step: buildStep({ step_key: randomUUID(), label: "Airflow", unit: "CFM", tolerance_pct: 10 }),
    is_step_removed: false,
    is_missing: false,
    evaluation: {
      value: 430,
      design_value: 500,
      percent_of_design: 86,
      difference: null,
      verdict: "out_of_tolerance",
    },
    response: buildRevision(),
    ...overrides,
  };
}

export function buildReviewItem(tag: string, overrides: Partial<ReviewItem> = {}): ReviewItem {
  return {
    node_id: randomUUID(),
    name: "Supply diffuser",
    tag,
    parent_label: null,
    group: { node_id: "ahu-1", title: "AHU-1" },
    readings: [buildReading()],
    ...overrides,
  };
}
