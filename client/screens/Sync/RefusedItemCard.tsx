import { StyleSheet, View } from "react-native";

import {
  AppButton,
  AppText,
  IconTile,
  SurfaceCard,
  useConfirmation,
  type IconName,
} from "@/components";
import { spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import { describeErrorCode } from "@/lib/api/errorMessages";
import type { RefusedSyncItem, SyncEntity } from "@/lib/database";
import { discardFailedItem, loadDependants, retryFailedItems } from "@/store/sync/queueThunks";

import { describeChange, describeTarget, describeValue } from "./describeSyncItems";

const MAX_LISTED_CHANGES = 30;

const ENTITY_ICONS: Record<SyncEntity, IconName> = {
  response: "edit-3",
  photo: "image",
  node: "layers",
  submit: "send",
};

interface RefusedItemCardProps {
  refused: RefusedSyncItem;
}

function describeRefusal({ item, dependantCount }: RefusedSyncItem): string {
  return [
    describeErrorCode(item.last_error?.code ?? ""),
    item.state === "failed" ? `Tried ${item.attempts} times.` : "The next sync tries again.",
    dependantCount > 0 && `It holds back ${formatCount(dependantCount, "other change")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

function abbreviateList(lines: string[]): string[] {
  const omittedCount = lines.length - MAX_LISTED_CHANGES;
  if (omittedCount <= 0) return lines;
  return [...lines.slice(0, MAX_LISTED_CHANGES), `and ${formatCount(omittedCount, "more change")}`];
}

export function RefusedItemCard({ refused }: RefusedItemCardProps) {
  const dispatchAndReport = useReportingDispatch();
  const confirm = useConfirmation();
  const locale = useNumberLocale();
  const { item, step } = refused;
  const title = describeTarget(refused);
  const value = item.entity === "response" ? describeValue(item.payload, step, locale) : null;
  const isFailed = item.state === "failed";

  async function handleDiscard() {
    const dependants = await dispatchAndReport(loadDependants(item));
    if (!dependants) return;
    const isSingle = dependants.length === 0;
    const isConfirmed = await confirm({
      title: isSingle
        ? "Discard this change?"
        : `Discard ${formatCount(dependants.length + 1, "change")}?`,
      message: isSingle
        ? "It exists only on this device, and is lost for good."
        : "The others depend on the first. They exist only on this device, and are lost for good.",
      details: abbreviateList(
        [refused, ...dependants].map((change) => describeChange(change, locale)),
      ),
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await dispatchAndReport(discardFailedItem(item));
  }

  return (
    <SurfaceCard>
      <View style={styles.row}>
        <IconTile icon={ENTITY_ICONS[item.entity]} tone={isFailed ? "danger" : "warning"} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          {value !== null && (
            <AppText variant="secondaryStrong" numberOfLines={3}>
              {value}
            </AppText>
          )}
          <AppText variant="secondary" color="textMuted">
            {describeRefusal(refused)}
          </AppText>
        </View>
      </View>
      {isFailed && (
        <View style={styles.row}>
          <AppButton
            label="Discard"
            accessibilityLabel={`Discard ${title}`}
            variant="dangerTinted"
            size="compact"
            onPress={handleDiscard}
            isStretched
          />
          <AppButton
            label="Retry"
            accessibilityLabel={`Retry ${title}`}
            variant="neutral"
            size="compact"
            icon="rotate-cw"
            onPress={() => dispatchAndReport(retryFailedItems(item.project_id, [item.id]))}
            isStretched
          />
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  fill: { flex: 1 },
});
