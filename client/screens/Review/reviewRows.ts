import type { ReviewGroup, ReviewItem, ReviewReading } from "@/store/review/reviewApi";

interface GroupRowData {
  type: "group";
  key: string;
  group: ReviewGroup | null;
  /** True for deleted equipment that has no answers. */
  isEmpty: boolean;
}

interface ItemRowData {
  type: "item";
  key: string;
  item: ReviewItem;
}

export interface ReadingRowData {
  type: "reading";
  key: string;
  item: ReviewItem;
  reading: ReviewReading;
  /** An item with one listed reading has no row of its own, so that reading names it. */
  namesItem: boolean;
  isLastInGroup: boolean;
}

export type ReviewRowData = GroupRowData | ItemRowData | ReadingRowData;

function isSameGroup(item: ReviewItem, otherItem: ReviewItem | undefined): boolean {
  return otherItem !== undefined && item.group?.node_id === otherItem.group?.node_id;
}

/** Flattens the items of consecutive pages into the rows of the list. */
export function buildReviewRows(pagedItems: ReviewItem[]): ReviewRowData[] {
  // An item that moves between the requests for two pages can be in both.
  const itemsByNodeId = new Map(pagedItems.map((item) => [item.node_id, item]));
  const items = [...itemsByNodeId.values()].filter(
    // The root of a deleted subtree is its own group, and is listed even without readings.
    (item) => item.readings.length > 0 || item.node_id === item.group?.node_id,
  );

  return items.flatMap((item, itemIndex) => {
    const { node_id: nodeId, group, readings } = item;
    const rows: ReviewRowData[] = [];
    const endsGroup = !isSameGroup(item, items[itemIndex + 1]);
    if (!isSameGroup(item, items[itemIndex - 1])) {
      const isEmpty = endsGroup && readings.length === 0;
      rows.push({ type: "group", key: `group:${nodeId}`, group, isEmpty });
    }
    const namesItem = readings.length === 1;
    if (readings.length > 1) rows.push({ type: "item", key: nodeId, item });
    readings.forEach((reading, readingIndex) => {
      const key = `${nodeId}:${reading.step.step_key}`;
      const isLastInGroup = endsGroup && readingIndex === readings.length - 1;
      rows.push({ type: "reading", key, item, reading, namesItem, isLastInGroup });
    });
    return rows;
  });
}
