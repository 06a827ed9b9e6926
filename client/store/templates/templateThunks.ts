import type { Step, WorkType } from "@/domain/entities";
import {
  listCatalogueTemplates,
  listSettings,
  removeSetting,
  saveSetting,
  type CatalogueTemplate,
} from "@/lib/database";

import { DRAFT_KEY_PREFIX } from "../session/sessionThunks";
import type { AppThunk } from "../types";

export interface TemplateValues {
  name: string;
  work_type: WorkType;
  steps: Step[];
}

export interface TemplateDraft {
  /** The template as it was when editing began; null for a new template. */
  base: CatalogueTemplate | null;
  values: TemplateValues;
}

export interface TemplateLibrary {
  templates: CatalogueTemplate[];
  /** At most one for each template, and one for a new template. */
  drafts: TemplateDraft[];
}

const TEMPLATE_DRAFT_PREFIX = `${DRAFT_KEY_PREFIX}template:`;

function getDraftKey(templateId: string | undefined): string {
  return TEMPLATE_DRAFT_PREFIX + (templateId ?? "new");
}

export function findDraft(
  library: TemplateLibrary,
  templateId: string | undefined,
): TemplateDraft | undefined {
  return library.drafts.find((draft) => draft.base?.id === templateId);
}

export const loadTemplateLibrary: AppThunk<Promise<TemplateLibrary>> = async (
  _dispatch,
  _getState,
  services,
) => {
  const { database } = services.getSession();
  const templates = await listCatalogueTemplates(database);
  const drafts = await listSettings<TemplateDraft>(database, TEMPLATE_DRAFT_PREFIX);
  return { templates, drafts: Object.values(drafts) };
};

export function saveTemplateDraft(draft: TemplateDraft): AppThunk {
  return async (_dispatch, _getState, services) =>
    saveSetting(services.getSession().database, getDraftKey(draft.base?.id), draft);
}

export function removeTemplateDraft(templateId: string | undefined): AppThunk {
  return async (_dispatch, _getState, services) =>
    removeSetting(services.getSession().database, getDraftKey(templateId));
}

export const loadAttachableTemplates: AppThunk<Promise<CatalogueTemplate[]>> = async (
  _dispatch,
  _getState,
  services,
) => {
  const templates = await listCatalogueTemplates(services.getSession().database);
  return templates.filter((template) => !template.archived);
};
