import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FilterPill, FilterPillRow, InlineNotice, StatTile, StatTileCard } from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import type { SchedulePreview } from "@/store/scheduleImportApi";

import { PreviewListRow } from "./PreviewListRow";
import { buildPreviewRows, getInitialFilter, type PreviewFilter } from "./previewRows";

interface PreviewListProps {
  preview: SchedulePreview;
}

export function PreviewList({ preview }: PreviewListProps) {
  const [filter, setFilter] = useState(() => getInitialFilter(preview));
  const { problems, skipped_rows, counts } = preview;
  const changeCount = counts.added_count + counts.changed_count;
  const pills: { value: PreviewFilter; label: string; count: number }[] = [
    { value: "problems", label: "Problems", count: problems.length },
    { value: "changes", label: "Changes", count: counts.unchanged_count > 0 ? changeCount : 0 },
    { value: "all", label: "All items", count: changeCount + counts.unchanged_count },
    { value: "skipped", label: "Skipped rows", count: skipped_rows.length },
  ];

  const header = (
    <View style={styles.header}>
      {problems.length > 0 ? (
        <InlineNotice
          tone="danger"
          title={`${formatCount(problems.length, "problem")} to solve first`}
          message="Change the columns, or correct the file and choose it again. Nothing is imported until then."
        />
      ) : (
        <StatTileCard>
          <StatTile value={counts.added_count} label="New" tone="success" />
          <StatTile value={counts.changed_count} label="Changed" tone="info" />
          <StatTile value={counts.unchanged_count} label="Unchanged" />
        </StatTileCard>
      )}
      <View style={styles.pills}>
        <FilterPillRow>
          {pills
            .filter(({ count }) => count > 0)
            .map(({ value, label, count }) => (
              <FilterPill
                key={value}
                label={label}
                count={count}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
        </FilterPillRow>
      </View>
    </View>
  );

  return (
    <FlashList
      data={buildPreviewRows(preview, filter)}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <PreviewListRow row={item} steps={preview.design_steps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spaceScale.lg, paddingBottom: spaceScale.xs },
  header: { gap: spaceScale.sm, paddingBottom: spaceScale.sm },
  pills: { marginHorizontal: -spaceScale.lg },
});
