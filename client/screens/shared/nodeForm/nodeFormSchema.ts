import { z } from "zod";

import type { NumberLocale, Step } from "@/domain/entities";
import { MAX_TAG_LENGTH } from "@/domain/limits";
import { parseNumberInput } from "@/domain/numbers";
import { expandTagRange } from "@/domain/tagRange";
import { createTextSchema } from "@/domain/textSchemas";
import { canHaveTemplate } from "@/domain/tree";
import { allowsNegativeInStep } from "@/domain/units";

export interface TemplateChoice {
  id: string;
  name: string;
  /** The steps that take a design value for each equipment item. */
  designSteps: Step[];
}

export type NodeFormSection = "kind" | "label" | "range" | "template";

interface NodeFormRules {
  sections: NodeFormSection[];
  templates: TemplateChoice[];
  locale: NumberLocale;
}

const fieldsSchema = z.object({
  kind: z.enum(["system", "equipment", "point"]),
  name: createTextSchema(),
  tag: createTextSchema(MAX_TAG_LENGTH),
  lastTag: createTextSchema(MAX_TAG_LENGTH),
  templateId: z.string().nullable(),
  designTexts: z.record(z.string(), z.string().optional()),
});

export function createNodeFormSchema({ sections, templates, locale }: NodeFormRules) {
  return fieldsSchema.transform((fields, context) => {
    function addIssue(path: string[], message: string): void {
      context.addIssue({ code: "custom", path, message });
    }

    const { kind, name, tag } = fields;
    if (sections.includes("label") && name === "" && tag === "") {
      addIssue(["name"], "Enter a name or a tag.");
    }
    const range = expandTagRange(tag, fields.lastTag);
    if (!range.isValid) addIssue(["lastTag"], range.message);

    const templateId = canHaveTemplate(kind) ? fields.templateId : null;
    const designValues: Record<string, number | null> = {};
    for (const step of templates.find(({ id }) => id === templateId)?.designSteps ?? []) {
      const text = fields.designTexts[step.step_key] ?? "";
      const parsed = parseNumberInput(text, { locale, allowsNegative: allowsNegativeInStep(step) });
      if (parsed.isValid) designValues[step.step_key] = parsed.value;
      else addIssue(["designTexts", step.step_key], parsed.message);
    }
    return { kind, name, tag, tags: range.isValid ? range.tags : [], templateId, designValues };
  });
}

export type NodeFormValues = z.input<typeof fieldsSchema>;
export type NodeFormResult = z.output<ReturnType<typeof createNodeFormSchema>>;

/** The design values that the author typed, without the fields left empty. */
export function getEnteredDesignValues({ designValues }: NodeFormResult): Record<string, number> {
  return Object.fromEntries(
    Object.entries(designValues).filter((entry): entry is [string, number] => entry[1] !== null),
  );
}
