import type {
  ScheduleNotice,
  SchedulePreview,
  SchedulePreviewGroup,
  SchedulePreviewItem,
} from "@/store/scheduleImportApi";

export type PreviewFilter = "problems" | "changes" | "all" | "skipped";

export type PreviewRow = { isFirst: boolean; isLast: boolean } & (
  | { type: "problem" | "skipped"; notice: ScheduleNotice }
  | { type: "group"; group: SchedulePreviewGroup }
  | { type: "item"; item: SchedulePreviewItem }
);

export function getInitialFilter({ problems, counts }: SchedulePreview): PreviewFilter {
  if (problems.length > 0) return "problems";
  return counts.unchanged_count > 0 && counts.added_count + counts.changed_count > 0
    ? "changes"
    : "all";
}

function buildNoticeRows(type: "problem" | "skipped", notices: ScheduleNotice[]): PreviewRow[] {
  return notices.map((notice, index) => ({
    type,
    notice,
    isFirst: index === 0,
    isLast: index === notices.length - 1,
  }));
}

function buildGroupRows(group: SchedulePreviewGroup, items: SchedulePreviewItem[]): PreviewRow[] {
  if (items.length === 0) return [];
  const itemRows = items.map((item, index): PreviewRow => ({
    type: "item",
    item,
    isFirst: false,
    isLast: index === items.length - 1,
  }));
  return [{ type: "group", group, isFirst: true, isLast: false }, ...itemRows];
}

export function buildPreviewRows(preview: SchedulePreview, filter: PreviewFilter): PreviewRow[] {
  if (filter === "problems") return buildNoticeRows("problem", preview.problems);
  if (filter === "skipped") return buildNoticeRows("skipped", preview.skipped_rows);
  return preview.groups.flatMap((group) =>
    buildGroupRows(
      group,
      group.items.filter((item) => filter === "all" || item.action !== "keep"),
    ),
  );
}
