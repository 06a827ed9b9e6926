import type { WorkType } from "@/domain/entities";
import { createSearchMatcher } from "@/domain/search";
import { compareNames } from "@/domain/text";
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
  const matchesSearch = createSearchMatcher(filters.searchText);
  return templates
    .filter(
      (template) =>
        template.archived === filters.showsArchived &&
        (filters.workType === null || template.work_type === filters.workType) &&
        matchesSearch(template.name),
    )
    .sort((left, right) => compareNames(left.name, right.name));
}
