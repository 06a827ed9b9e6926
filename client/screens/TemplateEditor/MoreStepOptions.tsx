import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppIcon, AppText, createSelectOptions, RowPressable } from "@/components";
import { controlSizes, spaceScale } from "@/constants";
import { isNumericStep } from "@/domain/calculations";
import type { Step } from "@/domain/entities";
import { TOLERANCE_KIND_LABELS } from "@/domain/labels";
import { FormSelectField } from "@/screens/shared/forms/FormSelectField";
import { FormSwitchRow } from "@/screens/shared/forms/FormSwitchRow";

import type { StepFormControl } from "./stepForm";

const TOLERANCE_KIND_OPTIONS = createSelectOptions(TOLERANCE_KIND_LABELS);

interface MoreStepOptionsProps {
  control: StepFormControl;
  /** The template's steps without the edited one. */
  otherSteps: Step[];
}

/** Collapsed unless the step already uses one of the options. */
export function MoreStepOptions({ control, otherSteps }: MoreStepOptionsProps) {
  const [input, designSource, toleranceKind, recordsInitial] = useWatch({
    control,
    name: ["input", "design_source", "tolerance_kind", "records_initial"],
  });
  const { errors } = useFormState({ control, name: "index" });
  const [isOpened, setIsOpened] = useState(toleranceKind !== "percent" || recordsInitial);
  const isExpanded = isOpened || errors.index !== undefined;
  const positionOptions = [
    { value: 0, label: "First" },
    ...otherSteps.map((step, index) => ({ value: index + 1, label: `After ${step.label}` })),
  ];

  return (
    <>
      <RowPressable
        accessibilityLabel="More options"
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isOpened)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" color="info">
          More options
        </AppText>
        <AppIcon name={isExpanded ? "chevron-up" : "chevron-down"} color="info" />
      </RowPressable>
      {isExpanded && isNumericStep({ input }) && designSource !== "none" && (
        <FormSelectField
          control={control}
          name="tolerance_kind"
          label="Kind of tolerance"
          options={TOLERANCE_KIND_OPTIONS}
        />
      )}
      {isExpanded && input === "number" && (
        <FormSwitchRow
          control={control}
          name="records_initial"
          label="Record an initial reading"
          description="The as-found value, beside the final one."
        />
      )}
      {isExpanded && (
        <FormSelectField
          control={control}
          name="index"
          label="Position"
          options={positionOptions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: controlSizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.xs,
  },
});
