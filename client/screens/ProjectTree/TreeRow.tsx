import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppIcon,
  AppText,
  CompletionRing,
  DeviationChip,
  DeviationText,
  IconTile,
  RowPressable,
  StatusChip,
  useThemeTokens,
} from "@/components";
import { controlSizes, spaceScale } from "@/constants";
import { getNodeTitle } from "@/domain/nodeNames";
import type { TreeEntry } from "@/domain/tree";
import type { Rollup } from "@/domain/treeRollups";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { DisplayedNode } from "@/lib/database";
import { selectNode, selectRollup } from "@/store/openProject/selectors";

import { describeTreeRow } from "./describeTreeRow";

const INDENT_WIDTH = 18;
/** Deeper rows stop indenting, so that their text stays wide enough on a small phone. */
const MAX_INDENT_LEVEL = 4;
const TOGGLE_WIDTH = 42;
const RING_SIZE = 32;

interface TreeRowProps {
  projectId: string;
  entry: TreeEntry;
  isCollapsed: boolean;
  onToggle(nodeId: string): void;
}

export const TreeRow = memo(function TreeRow({
  projectId,
  entry,
  isCollapsed,
  onToggle,
}: TreeRowProps) {
  const navigation = useNavigation();
  const { colors } = useThemeTokens();
  const locale = useNumberLocale();
  const nodeId = entry.node.id;
  const node = useFocusedSelector((state) => selectNode(state, nodeId));
  const rollup = useFocusedSelector((state) => selectRollup(state, nodeId));
  if (!node) return null;

  const title = getNodeTitle(node);
  const summary = describeTreeRow(node, { progress: node.progress, rollup }, locale);
  const isSystem = node.kind === "system";
  const hasSheetButton = !isSystem && (rollup?.itemCount ?? 0) > (node.progress ? 1 : 0);
  const isFlagged = (rollup ?? node.progress)?.flaggedCount;
  const gutterStyle = {
    width: TOGGLE_WIDTH + Math.min(entry.depth - 1, MAX_INDENT_LEVEL) * INDENT_WIDTH,
  };

  return (
    <View
      style={[
        styles.row,
        {
          backgroundColor: isSystem ? colors.page : colors.card,
          borderBottomColor: colors.divider,
        },
      ]}
    >
      {entry.descendantCount > 0 ? (
        <RowPressable
          accessibilityLabel={`${isCollapsed ? "Expand" : "Collapse"} ${title}`}
          aria-expanded={!isCollapsed}
          hitSlop={{ right: controlSizes.touchTarget - TOGGLE_WIDTH }}
          onPress={() => onToggle(nodeId)}
          style={[styles.toggle, gutterStyle]}
        >
          <AppIcon name={isCollapsed ? "chevron-right" : "chevron-down"} />
        </RowPressable>
      ) : (
        <View style={gutterStyle} />
      )}
      <RowPressable
        testID={`tree-row-${title}`}
        accessibilityLabel={[
          title,
          summary.subtitle,
          isFlagged && "out of tolerance",
          node.has_conflict && "conflict",
        ]
          .filter(Boolean)
          .join(", ")}
        onPress={() =>
          navigation.navigate(isSystem ? "SummarySheet" : "TestRun", { projectId, nodeId })
        }
        style={styles.body}
      >
        {summary.completion === null ? (
          <IconTile icon={isSystem ? "layers" : "minus"} tone="neutral" size={RING_SIZE} isRound />
        ) : (
          <CompletionRing
            size={RING_SIZE}
            progress={summary.completion}
            isComplete={summary.isComplete}
            accessibilityLabel={summary.isComplete ? "Complete" : "Incomplete"}
          />
        )}
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {summary.subtitle}
          </AppText>
        </View>
        <TreeRowMarks node={node} rollup={rollup} />
        {!hasSheetButton && (
          <View style={styles.trailingIcon}>
            <AppIcon
              name={isSystem ? "grid" : "chevron-right"}
              size={18}
              color={isSystem ? "info" : "textMuted"}
            />
          </View>
        )}
      </RowPressable>
      {hasSheetButton && (
        <RowPressable
          accessibilityLabel={`Summary sheet of ${title}`}
          onPress={() => navigation.navigate("SummarySheet", { projectId, nodeId })}
          style={styles.sheetButton}
        >
          <AppIcon name="grid" size={18} color="info" />
        </RowPressable>
      )}
    </View>
  );
});

function TreeRowMarks({ node, rollup }: { node: DisplayedNode; rollup: Rollup | undefined }) {
  const locale = useNumberLocale();
  const reading = rollup ? null : node.progress?.primaryReading;
  const deficiencyCount = (rollup ?? node.progress)?.openDeficiencyCount ?? 0;
  const Deviation =
    reading?.verdict === "out_of_tolerance" || reading?.verdict === "at_limit"
      ? DeviationChip
      : DeviationText;

  return (
    <View style={styles.marks}>
      {node.has_conflict && <StatusChip label="Conflict" tone="warning" icon="git-merge" />}
      {deficiencyCount > 0 && (
        <StatusChip
          label={String(deficiencyCount)}
          tone="warning"
          icon="tool"
          accessibilityLabel={`Open deficiencies: ${deficiencyCount}`}
        />
      )}
      {rollup && rollup.flaggedCount > 0 && (
        <StatusChip
          label={String(rollup.flaggedCount)}
          tone="danger"
          icon="flag"
          accessibilityLabel={`Out of tolerance: ${rollup.flaggedCount}`}
        />
      )}
      {reading && <Deviation evaluation={reading} unit={reading.unit} locale={locale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, flexDirection: "row", borderBottomWidth: 1 },
  toggle: { alignItems: "flex-end", justifyContent: "center", paddingRight: 10 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: spaceScale.xs },
  titles: { flex: 1, marginLeft: 10, marginRight: spaceScale.xs },
  marks: { flexDirection: "column-reverse", alignItems: "flex-end", gap: spaceScale.xxs },
  trailingIcon: { width: controlSizes.touchTarget, alignItems: "center" },
  sheetButton: { width: controlSizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
