import { SurfaceCard, WORK_TYPE_OPTIONS } from "@/components";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { FormSelectField } from "@/screens/shared/forms/FormSelectField";
import { FormTextField } from "@/screens/shared/forms/FormTextField";

import type { TemplateFormControl } from "./useTemplateForm";

interface TemplateFieldsProps {
  control: TemplateFormControl;
  isReadOnly: boolean;
}

export function TemplateFields({ control, isReadOnly }: TemplateFieldsProps) {
  return (
    <SurfaceCard>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Kind of equipment or test"
        characterLimit={MAX_NAME_LENGTH}
        editable={!isReadOnly}
        enterKeyHint="done"
      />
      <FormSelectField
        control={control}
        name="work_type"
        label="Work type"
        options={WORK_TYPE_OPTIONS}
        disabled={isReadOnly}
      />
    </SurfaceCard>
  );
}
