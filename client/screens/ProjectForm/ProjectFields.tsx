import { Controller, type Control } from "react-hook-form";

import { createSelectOptions, SelectField, SurfaceCard } from "@/components";
import { WORK_TYPE_LABELS } from "@/domain/labels";
import { MAX_NAME_LENGTH } from "@/domain/limits";

import { FormTextField } from "../shared/FormTextField";
import type { ProjectFormValues } from "./projectFormSchema";

const WORK_TYPE_OPTIONS = createSelectOptions(WORK_TYPE_LABELS);

interface ProjectFieldsProps {
  control: Control<ProjectFormValues>;
  onNameSubmitted(): void;
}

export function ProjectFields({ control, onNameSubmitted }: ProjectFieldsProps) {
  return (
    <SurfaceCard>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Building or job name"
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onNameSubmitted}
      />
      <FormTextField
        control={control}
        name="site"
        label="Site"
        placeholder="Street address"
        hint="Optional. Technicians see it in their project list."
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="work_type"
        render={({ field }) => (
          <SelectField
            label="Work type"
            options={WORK_TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </SurfaceCard>
  );
}
