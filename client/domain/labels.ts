import type {
  CalculationOperation,
  DeficiencyStatus,
  DesignSource,
  NodeKind,
  ProjectStatus,
  Role,
  StepInput,
  ToleranceKind,
  ToleranceVerdict,
  WorkType,
} from "./entities";
import type { Quantity } from "./units";

export const WORK_TYPE_LABELS: Record<WorkType, string> = {
  tab: "TAB",
  startup: "Startup",
  commissioning: "Commissioning",
  energy_audit: "Energy audit",
};

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  draft: "Draft",
  assigned: "Assigned",
  in_progress: "In progress",
  submitted: "Submitted",
  complete: "Complete",
};

export const ROLE_LABELS: Record<Role, string> = { author: "Author", technician: "Technician" };

export const NODE_KIND_LABELS: Record<NodeKind, string> = {
  system: "System",
  equipment: "Equipment",
  point: "Point",
};

export const STEP_INPUT_LABELS: Record<StepInput, string> = {
  check: "Checkbox",
  number: "Number",
  text: "Text",
  choice: "Choice",
  photo: "Photo",
  calculated: "Calculated",
};

export const DESIGN_SOURCE_LABELS: Record<DesignSource, string> = {
  none: "None",
  fixed: "Fixed",
  per_equipment: "Per equipment",
};

export const TOLERANCE_KIND_LABELS: Record<ToleranceKind, string> = {
  percent: "± percent",
  percent_range: "Lower and upper percent",
  absolute: "Absolute band",
};

export const TOLERANCE_VERDICT_LABELS: Record<ToleranceVerdict, string> = {
  within: "Within tolerance",
  at_limit: "At limit",
  out_of_tolerance: "Out of tolerance",
  not_judged: "Not judged",
};

export const CALCULATION_OPERATION_LABELS: Record<CalculationOperation, string> = {
  sum: "Sum",
  difference: "Difference",
  product: "Product",
  ratio: "Ratio",
  average: "Average",
  percent_imbalance: "Percent imbalance",
};

export const DEFICIENCY_STATUS_LABELS: Record<DeficiencyStatus, string> = {
  open: "Open",
  corrected: "Corrected",
};

export const QUANTITY_LABELS: Record<Quantity, string> = {
  airflow: "Airflow",
  water_flow: "Water flow",
  pressure: "Pressure",
  temperature: "Temperature",
  speed: "Velocity and rotation",
  power: "Power and energy",
  area: "Area",
  electrical: "Electrical",
  other: "Other",
};
