import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";

import { useBottomInset } from "@/components";
import { spaceScale } from "@/constants";
import type { ReviewedProject, ReviewFilter, ReviewItem } from "@/store/review/reviewApi";

import { GroupHeading, ItemHeading } from "./HeadingRows";
import { ReadingRow } from "./ReadingRow";
import { ReadingSheet } from "./ReadingSheet";
import { buildReviewRows, type ReviewRowData } from "./reviewRows";
import { useRestoreNode } from "./useRestoreNode";

interface ReviewListProps {
  project: ReviewedProject;
  filter: ReviewFilter;
  items: ReviewItem[];
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached(): void;
  onRefresh(): Promise<unknown>;
}

export function ReviewList(props: ReviewListProps) {
  const { project, filter, items, header, footer, onEndReached, onRefresh } = props;
  const bottomInset = useBottomInset();
  const restoreNode = useRestoreNode(project.id);
  const [openRowKey, setOpenRowKey] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = buildReviewRows(items);
  const openRow = rows.find((row) => row.key === openRowKey);
  // A live update took the reading out of the list. Its sheet must not reopen if it comes back.
  if (openRowKey !== null && !openRow) setOpenRowKey(null);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function renderRow({ item: row }: { item: ReviewRowData }) {
    if (row.type === "reading") return <ReadingRow row={row} onPress={setOpenRowKey} />;
    if (row.type === "item") return <ItemHeading item={row.item} />;
    const isDeleted = filter === "deleted";
    return (
      <GroupHeading
        group={row.group}
        isDeleted={isDeleted}
        isEmpty={row.isEmpty}
        onRestore={isDeleted && project.status !== "complete" ? restoreNode : undefined}
      />
    );
  }

  return (
    <>
      <FlashList
        testID="review-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        contentContainerStyle={{ paddingBottom: spaceScale.lg + bottomInset }}
      />
      {openRow?.type === "reading" && (
        <ReadingSheet
          projectId={project.id}
          item={openRow.item}
          reading={openRow.reading}
          onClose={() => setOpenRowKey(null)}
        />
      )}
    </>
  );
}
