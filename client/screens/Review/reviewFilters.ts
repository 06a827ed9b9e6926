import type { ComponentProps } from "react";

import type { EmptyListMessage, IconName } from "@/components";
import type { ColorName } from "@/constants";
import type { ReviewCounts, ReviewFilter } from "@/store/review/reviewApi";

interface FilterDefinition {
  label: string;
  countName?: keyof ReviewCounts;
  icon?: IconName;
  iconColor?: ColorName;
  /** Its pill appears only while it has matches or is selected. */
  isOptional?: boolean;
  emptyMessage: ComponentProps<typeof EmptyListMessage>;
}

export const REVIEW_FILTERS: Record<ReviewFilter, FilterDefinition> = {
  all: {
    label: "All",
    emptyMessage: {
      icon: "clipboard",
      title: "Nothing to review yet",
      message: "Add equipment and attach a template. Readings appear here as technicians sync.",
    },
  },
  out_of_tolerance: {
    label: "Out of tolerance",
    countName: "flagged_count",
    icon: "flag",
    iconColor: "danger",
    emptyMessage: {
      icon: "check-circle",
      tone: "success",
      title: "Nothing is out of tolerance",
      message: "No synced reading is outside its limits.",
    },
  },
  incomplete: {
    label: "Incomplete",
    countName: "incomplete_item_count",
    emptyMessage: {
      icon: "check-circle",
      tone: "success",
      title: "Every item is complete",
      message: "Each required step is answered or marked N/A.",
    },
  },
  open_deficiencies: {
    label: "Open deficiencies",
    countName: "open_deficiency_count",
    icon: "tool",
    iconColor: "warning",
    emptyMessage: {
      icon: "check-circle",
      tone: "success",
      title: "No open deficiencies",
      message: "Those that technicians report appear here until they are corrected.",
    },
  },
  corrected_deficiencies: {
    label: "Corrected",
    countName: "corrected_deficiency_count",
    icon: "check",
    iconColor: "success",
    isOptional: true,
    emptyMessage: {
      icon: "tool",
      title: "No corrected deficiencies",
      message: "They appear here once a technician marks them corrected.",
    },
  },
  late: {
    label: "Late",
    countName: "late_count",
    icon: "clock",
    iconColor: "warning",
    isOptional: true,
    emptyMessage: {
      icon: "clock",
      title: "No late answers",
      message: "Answers that arrive after Submit, or from someone unassigned, appear here.",
    },
  },
  deleted: {
    label: "Deleted equipment",
    countName: "deleted_subtree_count",
    icon: "trash-2",
    isOptional: true,
    emptyMessage: {
      icon: "trash-2",
      title: "No deleted equipment",
      message: "Deleted equipment appears here, where you can restore it.",
    },
  },
};

export function listFilterPills(counts: ReviewCounts, selectedFilter: ReviewFilter) {
  return (Object.keys(REVIEW_FILTERS) as ReviewFilter[])
    .map((filter) => {
      const definition = REVIEW_FILTERS[filter];
      return { ...definition, filter, count: definition.countName && counts[definition.countName] };
    })
    .filter(({ filter, isOptional, count }) => !isOptional || count || filter === selectedFilter);
}
