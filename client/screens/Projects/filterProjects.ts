import type { Project, ProjectStatus, WorkType } from "@/domain/entities";
import { createSearchMatcher } from "@/domain/search";
import { compareNames } from "@/domain/text";

interface ProjectFilters {
  searchText: string;
  workType: WorkType | null;
  status: ProjectStatus | null;
}

export const EMPTY_PROJECT_FILTERS: ProjectFilters = {
  searchText: "",
  workType: null,
  status: null,
};

/** The sort order of the project list, by status. */
const STATUS_ORDER: ProjectStatus[] = ["in_progress", "assigned", "submitted", "draft", "complete"];

function compareProjects(left: Project, right: Project): number {
  const statusDifference = STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status);
  return statusDifference || compareNames(left.name, right.name);
}

/** Returns the matching projects in display order. */
export function filterProjects<Item extends Project>(
  projects: Item[],
  filters: ProjectFilters,
): Item[] {
  const matchesSearch = createSearchMatcher(filters.searchText);
  return projects
    .filter(
      (project) =>
        (filters.workType === null || project.work_type === filters.workType) &&
        (filters.status === null || project.status === filters.status) &&
        matchesSearch(`${project.name} ${project.site}`),
    )
    .sort(compareProjects);
}
