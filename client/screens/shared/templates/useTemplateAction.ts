import { useToast } from "@/components";
import { useErrorToast } from "@/hooks/useErrorToast";
import type { CatalogueTemplate } from "@/lib/database";
import {
  useApplyTemplateActionMutation,
  type TemplateAction,
} from "@/store/templates/templatesApi";

const OUTCOME_MESSAGES: Record<TemplateAction, string> = {
  duplicate: "Template duplicated",
  archive: "Template archived",
  restore: "Template restored",
};

export function useTemplateAction() {
  const showToast = useToast();
  const showError = useErrorToast();
  const [applyAction, { isLoading, originalArgs }] = useApplyTemplateActionMutation();

  /** Reports the outcome in a toast. Resolves to the changed or new template, unless it failed. */
  async function runAction(template: CatalogueTemplate, action: TemplateAction) {
    const { data, error } = await applyAction({ templateId: template.id, action });
    if (error) showError(error);
    else showToast({ message: OUTCOME_MESSAGES[action] });
    return data;
  }

  return { runAction, busyTemplateId: isLoading ? originalArgs?.templateId : undefined };
}
