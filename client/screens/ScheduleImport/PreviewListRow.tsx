import { StyleSheet, View } from "react-native";

import { AppText, CardSegment, ListRow, StatusChip } from "@/components";
import { spaceScale, type Tone } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type {
  ScheduleDesignStep,
  SchedulePreviewGroup,
  SchedulePreviewItem,
} from "@/store/scheduleImportApi";

import { describeAddress, describeTotals, describeValues } from "./describeImport";
import type { PreviewRow } from "./previewRows";

const ACTION_CHIPS: Record<SchedulePreviewItem["action"], { label: string; tone: Tone }> = {
  add: { label: "New", tone: "success" },
  change: { label: "Changed", tone: "info" },
  keep: { label: "Unchanged", tone: "neutral" },
};

interface PreviewListRowProps {
  row: PreviewRow;
  steps: ScheduleDesignStep[];
}

export function PreviewListRow({ row, steps }: PreviewListRowProps) {
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast} style={row.isLast && styles.lastSegment}>
      {row.type === "group" && <GroupSummary group={row.group} steps={steps} />}
      {row.type === "item" && <ItemSummary item={row.item} steps={steps} />}
      {"notice" in row && (
        <ListRow
          icon={row.type === "problem" ? "alert-circle" : "skip-forward"}
          iconTone={row.type === "problem" ? "danger" : "neutral"}
          title={describeAddress(row.notice)}
          subtitle={row.notice.message}
        />
      )}
    </CardSegment>
  );
}

function GroupSummary({
  group,
  steps,
}: {
  group: SchedulePreviewGroup;
  steps: ScheduleDesignStep[];
}) {
  const locale = useNumberLocale();
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <AppText variant="cardTitle" role="heading" style={styles.fill}>
          {`${group.parent_label || "Top level"} · ${formatCount(group.items.length, "item")}`}
        </AppText>
        {group.is_new_system && <StatusChip label="New system" tone="success" icon="layers" />}
      </View>
      {describeTotals(group, steps, locale).map((text, index) => (
        <AppText key={index} variant="secondary" weight="semibold" color="textMuted">
          {text}
        </AppText>
      ))}
    </View>
  );
}

function ItemSummary({ item, steps }: { item: SchedulePreviewItem; steps: ScheduleDesignStep[] }) {
  const locale = useNumberLocale();
  const values = describeValues(item, steps, locale);
  if (item.previous_name !== null)
    values.push({ label: "Renamed from", text: item.previous_name, isChanged: true });
  if (item.attaches_template) values.push({ label: "Template", text: "Attached", isChanged: true });
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {item.name === item.tag ? item.tag : `${item.tag} · ${item.name}`}
        </AppText>
        <StatusChip {...ACTION_CHIPS[item.action]} />
      </View>
      {values.map(({ label, text, isChanged }, index) => (
        <View key={index} style={styles.line}>
          <AppText variant="secondary" color="textMuted" style={styles.fill}>
            {label}
          </AppText>
          <AppText
            variant="secondaryStrong"
            color={isChanged ? "info" : "text"}
            align="right"
            style={styles.value}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lastSegment: { marginBottom: spaceScale.md },
  content: {
    gap: spaceScale.xxs,
    paddingHorizontal: spaceScale.lg,
    paddingVertical: spaceScale.md,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  fill: { flex: 1 },
  value: { maxWidth: "60%" },
});
