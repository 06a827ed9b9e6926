import { Controller, useWatch, type Control } from "react-hook-form";

import { LabeledTextField } from "@/components";
import { allowsNegativeInStep } from "@/domain/units";

import { type NodeFormResult, type NodeFormValues, type TemplateChoice } from "./nodeFormSchema";
import { FormSelectField } from "../forms/FormSelectField";

export type NodeFormControl = Control<NodeFormValues, unknown, NodeFormResult>;

interface TemplateFieldsProps {
  control: NodeFormControl;
  templates: TemplateChoice[];
}

export function TemplateFields({ control, templates }: TemplateFieldsProps) {
  const templateId = useWatch({ control, name: "templateId" });
  const designSteps = templates.find(({ id }) => id === templateId)?.designSteps ?? [];
  const options = [
    { value: null, label: "None" },
    ...templates.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <FormSelectField
        control={control}
        name="templateId"
        label="Template"
        options={options}
        hint={templates.length === 0 ? "Add a template on the Templates tab first." : undefined}
      />
      {designSteps.map((step) => (
        <Controller
          key={step.step_key}
          control={control}
          name={`designTexts.${step.step_key}`}
          render={({ field, fieldState }) => (
            <LabeledTextField
              ref={field.ref}
              label={`${step.label}, design`}
              suffix={step.unit}
              // A decimal pad has no minus key.
              keyboardType={allowsNegativeInStep(step) ? "numbers-and-punctuation" : "decimal-pad"}
              value={field.value ?? ""}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
    </>
  );
}
