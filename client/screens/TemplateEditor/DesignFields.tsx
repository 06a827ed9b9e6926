import { Controller, useWatch } from "react-hook-form";

import { createSelectOptions, FieldFrame, SegmentedControl } from "@/components";
import type { DesignSource } from "@/domain/entities";
import { DESIGN_SOURCE_LABELS } from "@/domain/labels";
import { allowsNegativeInStep } from "@/domain/units";
import { FormTextField } from "@/screens/shared/forms/FormTextField";

import type { StepFormControl } from "./stepForm";

const DESIGN_SOURCE_OPTIONS = createSelectOptions(DESIGN_SOURCE_LABELS);

const DESIGN_SOURCE_HINTS: Record<DesignSource, string> = {
  none: "The reading is recorded, and not judged.",
  fixed: "The same value for all equipment.",
  per_equipment: "Entered or imported for each item in a project.",
};

interface DesignFieldsProps {
  control: StepFormControl;
}

export function DesignFields({ control }: DesignFieldsProps) {
  const [input, unit, source] = useWatch({ control, name: ["input", "unit", "design_source"] });
  return (
    <>
      <FieldFrame label="Design value" hint={DESIGN_SOURCE_HINTS[source]}>
        <Controller
          control={control}
          name="design_source"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel="Design value source"
              options={DESIGN_SOURCE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldFrame>
      {source === "fixed" && (
        <FormTextField
          control={control}
          name="design_fixed"
          label="Fixed design value"
          suffix={unit}
          // A decimal pad has no minus key.
          keyboardType={
            allowsNegativeInStep({ input, unit }) ? "numbers-and-punctuation" : "decimal-pad"
          }
        />
      )}
      {source !== "none" && <ToleranceFields control={control} />}
    </>
  );
}

function ToleranceFields({ control }: DesignFieldsProps) {
  const [kind, unit] = useWatch({ control, name: ["tolerance_kind", "unit"] });
  const fieldProps = {
    control,
    keyboardType: "decimal-pad",
    suffix: "%",
    placeholder: "No limit",
  } as const;
  switch (kind) {
    case "percent":
      return (
        <FormTextField {...fieldProps} key={kind} name="tolerance_pct" label="Tolerance (±)" />
      );
    case "absolute":
      return (
        <FormTextField
          {...fieldProps}
          key={kind}
          name="tolerance_absolute"
          label="Tolerance band (±)"
          suffix={unit}
        />
      );
    case "percent_range":
      return (
        <>
          <FormTextField {...fieldProps} name="tolerance_lower_pct" label="Allowed below design" />
          <FormTextField
            {...fieldProps}
            name="tolerance_upper_pct"
            label="Allowed above design"
            hint="For “at most nameplate”, enter 0 here and leave the other empty."
          />
        </>
      );
  }
}
