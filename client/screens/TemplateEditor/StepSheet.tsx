import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppButton, BottomSheet, FieldError, InlineNotice, useConfirmation } from "@/components";
import { spaceScale } from "@/constants";
import { isNumericStep } from "@/domain/calculations";
import type { Step } from "@/domain/entities";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { findBrokenCalculation, needsNewKey, removeStep } from "@/domain/stepEdits";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { FormSwitchRow } from "@/screens/shared/forms/FormSwitchRow";
import { FormTextField } from "@/screens/shared/forms/FormTextField";

import { CalculationFields } from "./CalculationFields";
import { DesignFields } from "./DesignFields";
import { InputTypeField } from "./InputTypeField";
import { MoreStepOptions } from "./MoreStepOptions";
import { createStepFormSchema, type StepFormControl } from "./stepForm";
import { createStepFormValues, type StepFormValues } from "./stepFormValues";
import { UnitField } from "./UnitField";

interface StepSheetProps {
  /** One of steps, or a blank step to add. */
  step: Step;
  steps: Step[];
  savedSteps: Step[];
  /** Also closes the sheet. */
  onChangeSteps(steps: Step[]): void;
  onClose(): void;
}

export function StepSheet({ step, steps, savedSteps, onChangeSteps, onClose }: StepSheetProps) {
  const locale = useNumberLocale();
  const confirm = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const otherSteps = removeStep(steps, step.step_key);
  const isNew = otherSteps.length === steps.length;
  const index = isNew
    ? steps.length
    : steps.findIndex(({ step_key }) => step_key === step.step_key);
  const { control, handleSubmit, setError } = useForm<StepFormValues, unknown, Step[]>({
    resolver: zodResolver(createStepFormSchema(step, steps, locale)),
    defaultValues: createStepFormValues(step, index, locale),
  });
  const { isDirty, errors } = useFormState({ control });
  // The field with the error may be scrolled out of view, so the footer repeats it.
  const [firstError] = Object.values(errors);

  async function handleClose() {
    if (await confirmDiscard(isDirty)) onClose();
  }

  async function handleRemove() {
    const dependentStep = findBrokenCalculation(otherSteps);
    if (dependentStep) {
      setError("root", {
        message: `“${dependentStep.label}” is calculated from this step. Change that first.`,
      });
      return;
    }
    const isConfirmed = await confirm({
      title: `Remove “${step.label}”?`,
      message: "Technicians will no longer see this step. Answers already recorded stay in Review.",
      confirmLabel: "Remove step",
      isDestructive: true,
    });
    if (isConfirmed) onChangeSteps(otherSteps);
  }

  const footer = (
    <View style={styles.footer}>
      {errors.root?.message && <FieldError message={errors.root.message} />}
      {firstError && !errors.root && (
        <FieldError message="Correct the marked fields to continue." />
      )}
      <View style={styles.buttons}>
        {!isNew && (
          <AppButton label="Remove" variant="dangerTinted" icon="trash-2" onPress={handleRemove} />
        )}
        <AppButton
          label={isNew ? "Add to template" : "Apply"}
          onPress={() => handleSubmit(onChangeSteps)()}
          isStretched
        />
      </View>
    </View>
  );

  return (
    <BottomSheet
      isVisible
      title={isNew ? "New step" : `Step ${index + 1} of ${steps.length}`}
      onClose={handleClose}
      footer={footer}
    >
      <StepFields
        control={control}
        stepKey={step.step_key}
        otherSteps={otherSteps}
        savedSteps={savedSteps}
      />
    </BottomSheet>
  );
}

interface StepFieldsProps {
  control: StepFormControl;
  stepKey: string;
  otherSteps: Step[];
  savedSteps: Step[];
}

function StepFields({ control, stepKey, otherSteps, savedSteps }: StepFieldsProps) {
  const [input, unitText] = useWatch({ control, name: ["input", "unit"] });
  const isNumeric = isNumericStep({ input });
  const unit = isNumeric ? unitText.trim() : "";
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="What to check or measure"
        characterLimit={MAX_NAME_LENGTH}
      />
      <InputTypeField control={control} />
      {isNumeric && <UnitField control={control} />}
      {needsNewKey({ step_key: stepKey, input, unit }, savedSteps) && (
        <InlineNotice
          tone="warning"
          title="This step will start blank"
          message="With another input type or unit, its readings and design values don’t carry over when a project is updated. Earlier answers stay in Review."
        />
      )}
      {input === "choice" && (
        <FormTextField
          control={control}
          name="choices"
          label="Options"

          placeholder="One option on each line"
          multiline
        />
      )}
      {input === "calculated" && <CalculationFields control={control} otherSteps={otherSteps} />}
      {isNumeric && <DesignFields control={control} />}
      {input !== "calculated" && (
        <FormSwitchRow
          control={control}
          name="required"
          label="Required"
          description="Needs an answer or N/A before Submit."
        />
      )}
      <MoreStepOptions control={control} otherSteps={otherSteps} />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spaceScale.sm },
  buttons: { flexDirection: "row", gap: spaceScale.md },
});
