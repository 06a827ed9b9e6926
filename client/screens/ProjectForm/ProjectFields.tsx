import type { Control } from "react-hook-form";

import { SurfaceCard, WORK_TYPE_OPTIONS } from "@/components";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { FormSelectField } from "@/screens/shared/forms/FormSelectField";
import { FormTextField } from "@/screens/shared/forms/FormTextField";

import type { ProjectFormValues } from "./projectFormSchema";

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
      <FormSelectField
        control={control}
        name="work_type"
        label="Work type"
        options={WORK_TYPE_OPTIONS}
      />
    </SurfaceCard>
  );
}
