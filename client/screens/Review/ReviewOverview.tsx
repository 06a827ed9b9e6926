import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FilterPill, FilterPillRow, InlineNotice, StatTile, StatTileCard } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import type { ReviewFilter, ReviewPage } from "@/store/review/reviewApi";

import { listFilterPills } from "./reviewFilters";

interface ReviewOverviewProps {
  page: ReviewPage;
  filter: ReviewFilter;
  onFilterChange(filter: ReviewFilter): void;
  /** Says that the list may be out of date. */
  connectionNotice: ReactNode;
}

export function ReviewOverview(props: ReviewOverviewProps) {
  const { page, filter: selectedFilter, onFilterChange, connectionNotice } = props;

  const { counts, project } = page;
  const hasLateAnswers = project.status === "submitted" && counts.late_count > 0;

  return (
    <View style={styles.overview}>
      <View style={styles.cards}>
        {connectionNotice}
        <StatTileCard>
          <StatTile value={counts.passed_count} label="Passed" tone="success" />
          <StatTile
            value={counts.flagged_count}
            label="Flagged"
            tone={counts.flagged_count > 0 ? "danger" : "neutral"}
          />
          <StatTile value={counts.na_count} label="N/A" />
        </StatTileCard>
        {project.return_comment !== "" && (
          <InlineNotice icon="corner-up-left" title="Returned" message={project.return_comment} />
        )}
        {hasLateAnswers && selectedFilter !== "late" && (
          <InlineNotice
            tone="warning"
            icon="clock"
            message={`${formatCount(counts.late_count, "answer")} arrived late`}
            action={{
              label: "Show",
              accessibilityLabel: "Show late answers",
              onPress: () => onFilterChange("late"),
            }}
          />
        )}
      </View>
      <FilterPillRow>
        {listFilterPills(counts, selectedFilter).map(
          ({ filter, label, count, icon, iconColor }) => (
            <FilterPill
              key={filter}
              label={label}
              count={count}
              icon={icon}
              iconColor={iconColor}
              isSelected={filter === selectedFilter}
              onPress={() => onFilterChange(filter)}
            />
          ),
        )}
      </FilterPillRow>
      {selectedFilter === "all" && counts.deleted_response_count > 0 && (
        <InlineNotice
          tone="neutral"
          icon="trash-2"
          message={`Deleted equipment has ${formatCount(counts.deleted_response_count, "answer")}`}
          action={{
            label: "Show",
            accessibilityLabel: "Show deleted equipment",
            onPress: () => onFilterChange("deleted"),
          }}
          style={styles.listNotice}
        />
      )}
      {selectedFilter === "late" && counts.late_count > 0 && (
        <InlineNotice
          tone="warning"
          icon="clock"
          title="Late answers"
          message="They arrived after Submit, or from someone no longer assigned."
          style={styles.listNotice}
        />
      )}
      {selectedFilter === "deleted" && counts.deleted_subtree_count > 0 && (
        <InlineNotice
          tone="neutral"
          icon="trash-2"
          title="Deleted equipment"
          message={
            project.status === "complete"
              ? "Left out of totals and reports. Reopen the project to restore it."
              : "Left out of totals and reports until you restore it."
          }
          style={styles.listNotice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spaceScale.sm, marginBottom: -spaceScale.xs },
  cards: { paddingHorizontal: spaceScale.lg, paddingTop: spaceScale.md, gap: spaceScale.md },
  listNotice: { marginHorizontal: spaceScale.lg, marginBottom: spaceScale.xs },
});
