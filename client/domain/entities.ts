// Stored fields are snake_case: the API, SQLite and these types use the same names, so records
// pass between them without a mapping layer. Timestamps are ISO 8601 text.

export const WORK_TYPES = ["tab", "startup", "commissioning", "energy_audit"] as const;
export type WorkType = (typeof WORK_TYPES)[number];

export type ProjectStatus = "draft" | "assigned" | "in_progress" | "submitted" | "complete";

export const STEP_INPUTS = ["check", "number", "text", "choice", "photo", "calculated"] as const;
export type StepInput = (typeof STEP_INPUTS)[number];

export const CALCULATION_OPERATIONS = [
  "sum",
  "difference",
  "product",
  "ratio",
  "average",
  "percent_imbalance",
] as const;
export type CalculationOperation = (typeof CALCULATION_OPERATIONS)[number];

export type Role = "author" | "technician";
export type NodeKind = "system" | "equipment" | "point";
export type DesignSource = "fixed" | "per_equipment" | "none";
export type ToleranceKind = "percent" | "percent_range" | "absolute";
export type EntryMethod = "typed" | "filled";
export type DeficiencyStatus = "open" | "corrected";

export interface Account {
  id: string;
  email: string;
  display_name: string;
  role: Role;
  org_id: string;
  org_name: string;
}

export interface Project {
  id: string;
  name: string;
  site: string;
  work_type: WorkType;
  status: ProjectStatus;
  version: number;
  /** Incremented by Return and Reopen, so that a Submit from an earlier round is refused. */
  review_round: number;
  /** The author's comment from the latest Return; empty once the project is submitted again. */
  return_comment: string;
  /** Server timestamp of the latest change. The device compares it only for equality. */
  updated_at: string;
}

/** Maps a step_key to its design value. */
export type DesignValues = Record<string, number>;

export interface EquipmentNode {
  id: string;
  parent_id: string | null;
  kind: NodeKind;
  name: string;
  tag: string;
  sort: number;
  /** The project holds one version of each template, so a node names only the template. */
  template_id: string | null;
  design_values: DesignValues;
  /** True only on the node that was deleted; its descendants are deleted implicitly. */
  deleted: boolean;
}

export interface Calculation {
  operation: CalculationOperation;
  /** The step_key of each operand, in order. Each is an earlier number or calculated step. */
  input_keys: string[];
  factor: number;
}

export interface Tolerance {
  /** Selects which of the other fields apply. */
  tolerance_kind: ToleranceKind;
  tolerance_pct: number | null;
  /** Percent allowed below the design value; null leaves that side open. */
  tolerance_lower_pct: number | null;
  /** Percent allowed above the design value; null leaves that side open. */
  tolerance_upper_pct: number | null;
  /** Deviation allowed on each side, in the step's unit. */
  tolerance_absolute: number | null;
}

export interface Step extends Tolerance {
  id: string;
  /** Stable across template versions until the input type or unit changes. */
  step_key: string;
  label: string;
  input: StepInput;
  unit: string;
  design_source: DesignSource;
  design_fixed: number | null;
  required: boolean;
  choices: string[];
  records_initial: boolean;
  calculation: Calculation | null;
}

export interface TemplateVersion {
  id: string;
  template_id: string;
  template_name: string;
  number: number;
  /** In display order. */
  steps: Step[];
}

/** The part of a response that a user edits and that a conflict compares. */
export interface ResponseContent {
  /** The final reading of a number step, or 1 for a ticked checkbox. */
  value_num: number | null;
  /** The text of a text step, or the selected option of a choice step. */
  value_text: string | null;
  initial_num: number | null;
  na: boolean;
  na_reason: string;
  note: string;
  photo_ids: string[];
  deficiency_status: DeficiencyStatus | null;
  deficiency_description: string;
}

export const EMPTY_RESPONSE_CONTENT: ResponseContent = {
  value_num: null,
  value_text: null,
  initial_num: null,
  na: false,
  na_reason: "",
  note: "",
  photo_ids: [],
  deficiency_status: null,
  deficiency_description: "",
};

export interface StepResponse extends ResponseContent {
  node_id: string;
  step_key: string;
  /** The step, in the template version that the value answered. */
  step_id: string;
  entry_method: EntryMethod;
  entered_by: string;
  entered_at: string;
  /** Assigned by the server when it first receives the deficiency. */
  deficiency_number: number | null;
}

export type SyncItemState = "pending" | "sent" | "conflict" | "failed";

/** A response as screens show it: the unsynced edit if there is one, otherwise the server copy. */
export interface DisplayedResponse extends StepResponse {
  /** The server revision that this content derives from; null if it derives from none. */
  base_rev: number | null;
  /** Null when the response has no unsynced edit. */
  sync_state: SyncItemState | null;
}

/** Maps a step_key to the response of one node. */
export type ResponsesByStepKey<Response = ResponseContent> = Record<string, Response | undefined>;

export type ToleranceVerdict = "within" | "at_limit" | "out_of_tolerance" | "not_judged";

export interface ReadingEvaluation {
  /** The final reading or the calculated result; null when blank or N/A. */
  value: number | null;
  designValue: number | null;
  /** Null when the tolerance is absolute, or the design value is 0 or missing. */
  percentOfDesign: number | null;
  /** value − designValue; set only when the tolerance is absolute. */
  difference: number | null;
  verdict: ToleranceVerdict;
}

/** Stored for each node that has a template, so that the tree opens without reading responses. */
export interface ItemProgress {
  /** Excludes calculated steps. */
  stepCount: number;
  /** Steps that are answered or N/A. */
  answeredCount: number;
  missingRequiredCount: number;
  flaggedCount: number;
  openDeficiencyCount: number;
  isComplete: boolean;
  /** The reading on the item's tree row: its first flagged one, else its first with a design value. */
  primaryReading: (ReadingEvaluation & { unit: string }) | null;
}

export interface NumberLocale {
  decimalSeparator: string;
  groupingSeparator: string;
}
