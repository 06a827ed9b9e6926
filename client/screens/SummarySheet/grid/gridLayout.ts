import { controlSizes } from "@/constants";
import type { Step } from "@/domain/entities";
import type { ValueColumn, ValueField } from "@/store/summarySheet/cells";

type ColumnField = ValueField | "comparison";

export interface GridColumn {
  id: string;
  step: Step;
  field: ColumnField;
  /** From the left edge of the grid's content, which includes the frozen column. */
  left: number;
  width: number;
}

export type GridValueColumn = GridColumn & ValueColumn;

/** The adjacent columns of one step. */
export interface ColumnGroup {
  step: Step;
  columns: GridColumn[];
  left: number;
  width: number;
}

export interface GridLayout {
  groups: ColumnGroup[];
  frozenWidth: number;
  contentWidth: number;
  rowHeight: number;
  headerHeight: number;
}

interface GroupRange {
  firstIndex: number;
  lastIndex: number;
}

const WIDE_GRID_WIDTH = 560;
const FROZEN_WIDTHS = { narrow: 100, wide: 160 };
const COLUMN_WIDTHS = { design: 76, initial: 76, measured: 92, comparison: 88 };
/** Fits the four columns of a step with an initial reading on a 390 pt phone. */
const COMPACT_COLUMN_WIDTHS = { design: 66, initial: 66, measured: 74, comparison: 84 };
/** A step without a design value has few columns, so its title decides its width. */
const TITLE_WIDTH = { perCharacter: 7, padding: 24, max: 240 };
const HEADER_HEIGHT = 58;

export function isValueColumn(column: GridColumn): column is GridValueColumn {
  return column.field !== "comparison";
}

export function getColumnLabel({ step, field }: Pick<GridColumn, "step" | "field">): string {
  switch (field) {
    case "design":
      return "Design";
    case "initial":
      return "Initial";
    case "measured":
      if (step.input === "calculated") return "Result";
      return step.records_initial ? "Final" : "Measured";
    case "comparison":
      return step.tolerance_kind === "absolute" ? "Difference" : "% design";
  }
}

/** "Airflow, CFM" */
export function getGroupTitle({ label, unit }: Step): string {
  return unit ? `${label}, ${unit}` : label;
}

/** "Airflow measured" */
export function describeColumn(column: Pick<GridColumn, "step" | "field">): string {
  return `${column.step.label} ${getColumnLabel(column).toLowerCase()}`;
}

function getBaseColumns(step: Step): { field: ColumnField; width: number }[] {
  const readingFields: ColumnField[] = step.records_initial
    ? ["initial", "measured"]
    : ["measured"];
  const fields: ColumnField[] =
    step.design_source === "none" ? readingFields : ["design", ...readingFields, "comparison"];
  const widths = step.records_initial ? COMPACT_COLUMN_WIDTHS : COLUMN_WIDTHS;
  const { perCharacter, padding, max } = TITLE_WIDTH;
  const titleWidth = Math.min(getGroupTitle(step).length * perCharacter + padding, max);
  const minWidth = step.design_source === "none" ? titleWidth / fields.length : 0;
  return fields.map((field) => ({ field, width: Math.max(widths[field], minWidth) }));
}

/** Columns grow with the text size, and stretch when they would not fill viewportWidth. */
export function computeGridLayout(
  steps: readonly Step[],
  viewportWidth: number,
  textScale: number,
): GridLayout {
  const frozenWidth = FROZEN_WIDTHS[viewportWidth < WIDE_GRID_WIDTH ? "narrow" : "wide"];
  const baseWidth = steps.flatMap(getBaseColumns).reduce((sum, { width }) => sum + width, 0);
  const widthScale = Math.max(textScale, (viewportWidth - frozenWidth) / baseWidth);

  let right = frozenWidth;
  const groups = steps.map((step) => {
    const left = right;
    const columns = getBaseColumns(step).map(({ field, width: baseColumnWidth }) => {
      const width = baseColumnWidth * widthScale;
      right += width;
      return { id: `${step.step_key}/${field}`, step, field, left: right - width, width };
    });
    return { step, columns, left, width: right - left };
  });
  return {
    groups,
    frozenWidth,
    contentWidth: Math.round(right),
    rowHeight: Math.round(controlSizes.touchTarget * textScale),
    headerHeight: Math.round(HEADER_HEIGHT * textScale),
  };
}

export function findColumn(
  layout: GridLayout,
  isMatch: (column: GridColumn) => boolean,
): GridColumn | undefined {
  return layout.groups.flatMap((group) => group.columns).find(isMatch);
}

/** The groups in view, and one more on each side. A template can have 200 steps. */
export function getMountedGroupRange(
  layout: GridLayout,
  offsetX: number,
  viewportWidth: number,
): GroupRange {
  const leftEdge = offsetX + layout.frozenWidth;
  const rightEdge = offsetX + viewportWidth;
  const passedCount = layout.groups.filter(({ left, width }) => left + width <= leftEdge).length;
  const reachedCount = layout.groups.filter(({ left }) => left < rightEdge).length;
  return { firstIndex: Math.max(passedCount - 1, 0), lastIndex: reachedCount };
}
