import {
  AppText,
  LabeledTextField,
  SectionHeading,
  SelectField,
  SurfaceCard,
  SwitchRow,
} from "@/components";
import { MAX_TAG_LENGTH } from "@/domain/limits";
import type { ColumnMapping, ScheduleOptions, SchedulePreview } from "@/store/scheduleImportApi";

const SEPARATOR_OPTIONS = [
  { value: "point", label: "Point, as in 1,250.5" },
  { value: "comma", label: "Comma, as in 1.250,5" },
] as const;

interface ColumnFieldsProps {
  preview: SchedulePreview;
  isCurrent: boolean;
  options: ScheduleOptions;
  onChangeOptions(options: ScheduleOptions): void;
}

export function ColumnFields({ preview, isCurrent, options, onChangeOptions }: ColumnFieldsProps) {
  const mapping = options.mapping ?? preview.mapping;
  // An edit must not start from a proposal for other columns or another template.
  const disabled = !isCurrent && !options.mapping;
  const columnOptions = preview.columns.map(({ index, letter, heading }) => ({
    value: index,
    label: `${letter} · ${heading || "No heading"}`,
  }));
  const optionalColumnOptions = [{ value: null, label: "Not imported" }, ...columnOptions];

  function changeMapping(changes: Partial<ColumnMapping>) {
    onChangeOptions({ ...options, mapping: { ...mapping, ...changes } });
  }

  function changeDesignColumn(stepKey: string, index: number | null) {
    const designColumns = { ...mapping.design_columns };
    if (index === null) delete designColumns[stepKey];
    else designColumns[stepKey] = index;
    changeMapping({ design_columns: designColumns });
  }

  function findColumnProblem(index: number | undefined): string | undefined {
    const letter = preview.columns.find((column) => column.index === index)?.letter;
    const problems = isCurrent && letter ? preview.problems : [];
    return problems.find(
      ({ row_number, column_letter }) => row_number === null && column_letter === letter,
    )?.message;
  }

  return (
    <>
      <SurfaceCard>
        <SectionHeading title="Columns" />
        <SelectField
          label="Tag"
          options={columnOptions}
          value={mapping.tag_column}
          disabled={disabled}
          onChange={(tag_column) => changeMapping({ tag_column })}
        />
        <SelectField
          label="Name"
          options={optionalColumnOptions}
          value={mapping.name_column}
          disabled={disabled}
          onChange={(name_column) => changeMapping({ name_column })}
        />
        <SelectField
          label="Parent"
          options={optionalColumnOptions}
          value={mapping.parent_column}
          disabled={disabled}
          onChange={(parent_column) => changeMapping({ parent_column })}
        />
        {mapping.parent_column !== null && (
          <SwitchRow
            isInline
            label="Carry each parent down"
            description="For merged cells, or a parent written once for its group."
            value={mapping.repeats_parent}
            disabled={disabled}
            onValueChange={(repeats_parent) => changeMapping({ repeats_parent })}
          />
        )}
        <LabeledTextField
          label="Put rows without a parent under"
          placeholder="Top of the project"
          hint="The tag of a system or of equipment."
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_TAG_LENGTH}
          value={options.default_parent ?? ""}
          onChangeText={(default_parent) => onChangeOptions({ ...options, default_parent })}
        />
      </SurfaceCard>
      {options.template_id && (
        <SurfaceCard>
          <SectionHeading title="Design values" />
          {preview.design_steps.map(({ key, label, unit }) => (
            <SelectField
              key={key}
              label={unit ? `${label} (${unit})` : label}
              options={optionalColumnOptions}
              value={mapping.design_columns[key] ?? null}
              error={findColumnProblem(mapping.design_columns[key])}
              disabled={disabled}
              onChange={(index) => changeDesignColumn(key, index)}
            />
          ))}
          {preview.design_steps.length > 0 && (
            <SelectField
              label="Decimal separator"
              placeholder="Not known"
              hint="Decides whether 1,200 is twelve hundred or 1.2."
              options={SEPARATOR_OPTIONS}
              value={options.decimal_separator ?? preview.decimal_separator}
              onChange={(decimal_separator) => onChangeOptions({ ...options, decimal_separator })}
            />
          )}
          {preview.design_steps.length === 0 && isCurrent && (
            <AppText color="textMuted">
              No step of this template has a design value per equipment.
            </AppText>
          )}
        </SurfaceCard>
      )}
    </>
  );
}
