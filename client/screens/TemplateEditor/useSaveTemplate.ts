import { useState } from "react";

import { useToast } from "@/components";
import { useAppDispatch } from "@/hooks/useAppStore";
import { toFailure } from "@/lib/api/apiError";
import type { CatalogueTemplate } from "@/lib/database";
import { pullNow } from "@/store/sync/syncThunks";
import {
  useCreateTemplateMutation,
  useLazyListOutdatedProjectsQuery,
  useSaveTemplateVersionMutation,
  type OutdatedProject,
} from "@/store/templates/templatesApi";
import { removeTemplateDraft, type TemplateValues } from "@/store/templates/templateThunks";

export interface SavedTemplate {
  template: CatalogueTemplate;
  outdatedProjects: OutdatedProject[];
}

export function useSaveTemplate() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [createTemplate, creation] = useCreateTemplateMutation();
  const [saveVersion, versionSave] = useSaveTemplateVersionMutation();
  const [listOutdatedProjects] = useLazyListOutdatedProjectsQuery();
  const [isSaving, setIsSaving] = useState(false);
  const [saved, setSaved] = useState<SavedTemplate | null>(null);

  function sendValues(values: TemplateValues, base: CatalogueTemplate | null) {
    if (!base) return createTemplate(values);
    const body = { ...values, base_version_number: base.latest_version.number };
    return saveVersion({ templateId: base.id, body });
  }

  async function finishSave(template: CatalogueTemplate, base: CatalogueTemplate | null) {
    // The version is saved. A draft that outlives it is offered again, and can be discarded.
    await dispatch(removeTemplateDraft(base?.id)).catch(() => undefined);
    const outdatedResult = base && (await listOutdatedProjects(template.id));
    const outdatedProjects = outdatedResult?.data?.projects ?? [];
    const message = base ? `Version ${template.latest_version.number} saved` : "Template created";
    if (outdatedResult?.error) {
      showToast({ tone: "info", message: `${message}. Update projects from their menus.` });
    } else if (outdatedProjects.length === 0) {
      showToast({ message });
    }
    setSaved({ template, outdatedProjects });
  }

  /** base is the version that the author has seen, or null for a new template. */
  async function saveTemplate(values: TemplateValues, base: CatalogueTemplate | null) {
    setIsSaving(true);
    const { data: template, error } = await sendValues(values, base);
    if (template) await finishSave(template, base);
    // Another author changed the template. The editor shows how, once the device has it.
    else if (toFailure(error).status === 409) await dispatch(pullNow());
    setIsSaving(false);
  }

  return {
    saveTemplate,
    isSaving,
    saved,
    error: creation.error ?? versionSave.error,
    clearError: versionSave.reset,
  };
}
