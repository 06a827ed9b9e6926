import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  createSelectOptions,
  FieldFrame,
  IconButton,
  InlineNotice,
  SelectField,
  useThemeTokens,
} from "@/components";
import { cornerRadii } from "@/constants";
import { isBinaryOperation, isNumericStep, MIN_INPUT_COUNT } from "@/domain/calculations";
import { describeCalculation } from "@/domain/describeCalculation";
import type { Step } from "@/domain/entities";
import { CALCULATION_OPERATION_LABELS } from "@/domain/labels";
import { parseNumberInput } from "@/domain/numbers";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { FormSelectField } from "@/screens/shared/forms/FormSelectField";
import { FormTextField } from "@/screens/shared/forms/FormTextField";

import type { StepFormControl } from "./stepForm";

const OPERATION_OPTIONS = createSelectOptions(CALCULATION_OPERATION_LABELS);

interface CalculationFieldsProps {
  control: StepFormControl;
  /** The template's steps without the edited one. */
  otherSteps: Step[];
}

export function CalculationFields({ control, otherSteps }: CalculationFieldsProps) {
  const locale = useNumberLocale();
  const [operation, input_keys, factorText] = useWatch({
    control,
    name: ["operation", "input_keys", "factor"],
  });
  const parsedFactor = parseNumberInput(factorText, { locale, allowsNegative: true });
  const factor = (parsedFactor.isValid && parsedFactor.value) || 1;
  return (
    <>
      <FormSelectField
        control={control}
        name="operation"
        label="Operation"
        options={OPERATION_OPTIONS}
      />
      <CalculationInputs control={control} otherSteps={otherSteps} />
      <FormTextField
        control={control}
        name="factor"
        label="Factor"
        hint="Multiplies the result, such as 1.08 for sensible heat."
        keyboardType="numbers-and-punctuation"
      />
      {input_keys.length >= MIN_INPUT_COUNT && (
        <InlineNotice
          icon="divide"
          message={describeCalculation({ operation, input_keys, factor }, otherSteps, locale)}
        />
      )}
    </>
  );
}

function CalculationInputs({ control, otherSteps }: CalculationFieldsProps) {
  const { colors } = useThemeTokens();
  const { field, fieldState } = useController({ control, name: "input_keys" });
  const [operation, index] = useWatch({ control, name: ["operation", "index"] });
  const inputKeys = field.value;
  const inputSteps = inputKeys.flatMap((key) => otherSteps.filter((step) => step.step_key === key));
  const options = otherSteps
    .slice(0, index)
    .filter((step) => isNumericStep(step) && !inputKeys.includes(step.step_key))
    .map((step) => ({ value: step.step_key, label: step.label }));
  const isFull = isBinaryOperation(operation) && inputKeys.length >= MIN_INPUT_COUNT;
  const lacksInputs = inputKeys.length + options.length < MIN_INPUT_COUNT;

  return (
    <FieldFrame
      label="Inputs, in order"
      error={fieldState.error?.message}
      hint={
        lacksInputs ? "A calculation needs two number steps before it. Add those first." : undefined
      }
    >
      {inputSteps.map(({ step_key, label, unit }) => (
        <View key={step_key} style={[styles.input, { backgroundColor: colors.mutedFill }]}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.inputLabel}>
            {unit ? `${label} (${unit})` : label}
          </AppText>
          <IconButton
            icon="x"
            size={20}
            color="textMuted"
            accessibilityLabel={`Remove input ${label}`}
            onPress={() => field.onChange(inputKeys.filter((key) => key !== step_key))}
          />
        </View>
      ))}
      {options.length > 0 && !isFull && (
        <SelectField
          label="Next input"
          isLabelHidden
          placeholder="Add an earlier step"
          options={options}
          value={null}
          onChange={(key) => field.onChange([...inputKeys, key])}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: cornerRadii.input,
  },
  inputLabel: { flex: 1 },
});
