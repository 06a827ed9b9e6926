import {
  EMPTY_RESPONSE_CONTENT,
  type EquipmentNode,
  type NumberLocale,
  type ResponseContent,
  type Step,
} from "@/domain/entities";

export const EN_US: NumberLocale = { decimalSeparator: ".", groupingSeparator: "," };
export const DE_DE: NumberLocale = { decimalSeparator: ",", groupingSeparator: "." };

/** An optional number step in CFM, without a design value or tolerance. */
export function buildStep(overrides: Partial<Step> = {}): Step {
  return {
    id: "step",
    step_key: "airflow",
    label: "Airflow",
    input: "number",
    unit: "CFM",
    design_source: "none",
    design_fixed: null,
    tolerance_kind: "percent",
    tolerance_pct: null,
    tolerance_lower_pct: null,
    tolerance_upper_pct: null,
    tolerance_absolute: null,
    required: false,
    choices: [],
    records_initial: false,
    calculation: null,
    ...overrides,
  };
}

export function buildNode(overrides: Partial<EquipmentNode> & { id: string }): EquipmentNode {
  return {
    parent_id: null,
    kind: "equipment",
    name: overrides.id,
    tag: "",
    sort: 0,
    template_id: null,
    design_values: {},
    deleted: false,
    ...overrides,
  };
}

export function buildContent(overrides: Partial<ResponseContent> = {}): ResponseContent {
  return { ...EMPTY_RESPONSE_CONTENT, ...overrides };
}
