import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useFormState, useWatch } from "react-hook-form";

import { AppButton, BottomSheet, InlineNotice, SegmentedControl } from "@/components";
import type { NodeKind } from "@/domain/entities";
import { NODE_KIND_LABELS } from "@/domain/labels";
import { expandTagRange } from "@/domain/tagRange";
import { canHaveTemplate } from "@/domain/tree";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { describeError } from "@/lib/api/errorMessages";

import { LabelFields } from "./LabelFields";
import {
  createNodeFormSchema,
  type NodeFormResult,
  type NodeFormSection,
  type NodeFormValues,
} from "./nodeFormSchema";
import { TemplateFields } from "./TemplateFields";
import { useTemplateChoices } from "./useTemplateChoices";

const EMPTY_VALUES = { name: "", tag: "", lastTag: "", templateId: null, designTexts: {} };

interface NodeFormSheetProps {
  title: string;
  subtitle?: string;
  sections: NodeFormSection[];
  /** The choices of the "kind" section. */
  kinds?: readonly NodeKind[];
  defaultValues: Partial<NodeFormValues> & { kind: NodeKind };
  /** Receives the number of tags in the range. */
  getSubmitLabel(tagCount: number): string;
  onSubmit(result: NodeFormResult): Promise<void>;
  onClose(): void;
}

/** The form behind adding, editing and duplicating nodes, and attaching a template to them. */
export function NodeFormSheet({
  title,
  subtitle,
  sections,
  kinds = [],
  defaultValues,
  getSubmitLabel,
  onSubmit,
  onClose,
}: NodeFormSheetProps) {
  const confirmDiscard = useDiscardConfirmation();
  const locale = useNumberLocale();
  const templates = useTemplateChoices(defaultValues.templateId ?? null);
  const { control, handleSubmit, setError } = useForm<NodeFormValues, unknown, NodeFormResult>({
    resolver: zodResolver(createNodeFormSchema({ sections, templates, locale })),
    defaultValues: { ...EMPTY_VALUES, ...defaultValues },
  });
  const { dirtyFields, isSubmitting, errors } = useFormState({ control });
  const [kind, tag, lastTag] = useWatch({ control, name: ["kind", "tag", "lastTag"] });
  const range = expandTagRange(tag.trim(), lastTag.trim());

  const handleSave = handleSubmit((result) =>
    onSubmit(result).then(onClose, (error: unknown) =>
      setError("root", { message: describeError(error) }),
    ),
  );

  async function handleClose() {
    if (await confirmDiscard(Object.keys(dirtyFields).length > 0)) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      subtitle={subtitle}
      onClose={handleClose}
      footer={
        <AppButton
          label={getSubmitLabel(range.isValid ? range.tags.length : 1)}
          isLoading={isSubmitting}
          onPress={() => handleSave()}
          isStretched
        />
      }
    >
      {errors.root && (
        <InlineNotice tone="danger" title="Not saved" message={errors.root.message} />
      )}
      {sections.includes("kind") && (
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel="Kind"
              options={kinds.map((value) => ({ value, label: NODE_KIND_LABELS[value] }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {sections.includes("label") && (
        <LabelFields control={control} hasRange={sections.includes("range")} />
      )}
      {sections.includes("template") && canHaveTemplate(kind) && (
        <TemplateFields control={control} templates={templates} />
      )}
    </BottomSheet>
  );
}
