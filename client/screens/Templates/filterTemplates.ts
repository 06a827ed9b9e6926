import type { WorkType } from "@/domain/entities";
import type { CatalogueTemplate } from "@/lib/database";

export interface TemplateFilters {
  searchText: string;
  workType: WorkType | null;
  showsArchived: boolean;
}

export const EMPTY_TEMPLATE_FILTERS: TemplateFilters = {
  searchText: "",
  workType: null,
  showsArchived: false,
};

/** Returns the matching templates by name. */
export function filterTemplates(
  templates: CatalogueTemplate[],
  filters: TemplateFilters,
): CatalogueTemplate[] {
  const searchText = filters.searchText.trim().toLowerCase();
  return templates
    .filter(
      (template) =>
        template.archived === filters.showsArchived &&
        (filters.workType === null || template.work_type === filters.workType) &&
        template.name.toLowerCase().includes(searchText),
    )
    .sort((left, right) => left.name.localeCompare(right.name));
}
