import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";

import { WORK_TYPES, type Step } from "@/domain/entities";
import { computePlanChanges } from "@/domain/planChanges";
import { needsNewKey } from "@/domain/stepEdits";
import { createTextSchema } from "@/domain/textSchemas";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { CatalogueTemplate } from "@/lib/database";
import {
  removeTemplateDraft,
  saveTemplateDraft,
  type TemplateDraft,
  type TemplateValues,
} from "@/store/templates/templateThunks";

export type TemplateFormControl = Control<TemplateValues>;

const templateSchema = z.object({
  name: createTextSchema().min(1, "Enter a name for the template."),
  work_type: z.enum(WORK_TYPES),
  // StepSheet validates a step before it joins the list.
  steps: z.array(z.custom<Step>()).min(1, "Add at least one step."),
});

export function getTemplateValues(template: CatalogueTemplate | null): TemplateValues {
  if (!template) return { name: "", work_type: "tab", steps: [] };
  const { name, work_type, latest_version } = template;
  return { name, work_type, steps: latest_version.steps };
}

function hasDraftChanges({ base, values }: TemplateDraft): boolean {
  const { name, work_type, steps } = getTemplateValues(base);
  if (values.name !== name || values.work_type !== work_type) return true;
  const hasNewKeys = values.steps.some((step) => needsNewKey(step, steps));
  return hasNewKeys || computePlanChanges(steps, values.steps).length > 0;
}

/** Writes each change to the device database, so that a restart or a failed save loses nothing. */
export function useTemplateForm(
  template: CatalogueTemplate | null,
  storedDraft: TemplateDraft | undefined,
) {
  const dispatch = useAppDispatch();
  const [base, setBase] = useState(storedDraft ? storedDraft.base : template);
  const [isDraftResumed, setIsDraftResumed] = useState(storedDraft !== undefined);
  const [hasChanges, setHasChanges] = useState(isDraftResumed);
  const [isDraftStored, setIsDraftStored] = useState(true);
  const form = useForm<TemplateValues>({
    resolver: zodResolver(templateSchema),
    defaultValues: storedDraft?.values ?? getTemplateValues(template),
  });

  // While hasChanges is false, base follows a version that another author saves.
  if (!hasChanges && base?.latest_version.id !== template?.latest_version.id) setBase(template);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const isChanged = hasDraftChanges({ base, values });
          setHasChanges(isChanged);
          dispatch(
            isChanged ? saveTemplateDraft({ base, values }) : removeTemplateDraft(base?.id),
          ).then(
            () => setIsDraftStored(true),
            () => setIsDraftStored(false),
          );
        },
      }),
    [form, base, dispatch],
  );

  useEffect(() => {
    if (!hasChanges) form.reset(getTemplateValues(base));
  }, [form, base, hasChanges]);

  function discardChanges() {
    setHasChanges(false);
    setIsDraftResumed(false);
  }

  return { form, base, hasChanges, isDraftStored, isDraftResumed, discardChanges };
}
