import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppIcon,
  AppText,
  CheckboxRow,
  IconButton,
  IconTile,
  RowPressable,
  useThemeTokens,
} from "@/components";
import { spaceScale } from "@/constants";
import type { EquipmentNode } from "@/domain/entities";
import { getNodeFullName, getNodeTitle } from "@/domain/nodeNames";
import { getAllowedChildKinds, type TreeEntry } from "@/domain/tree";
import { useAppSelector } from "@/hooks/useAppStore";
import { ReorderHandle } from "@/screens/shared/forms/ReorderHandle";
import { selectNodeVersion } from "@/store/openProject/selectors";

import { NODE_KIND_ICONS } from "./nodePresentation";

interface TreeEditorRowProps {
  entry: TreeEntry;
  /** Null outside selection mode. */
  isSelected: boolean | null;
  onOpen(node: EquipmentNode): void;
  onOpenMenu(node: EquipmentNode): void;
  onToggleSelection(nodeId: string): void;
}

function describeContents(
  { node, descendantCount }: TreeEntry,
  templateName: string | undefined,
): string {
  const template = node.kind === "system" ? "System" : (templateName ?? "No template");
  return descendantCount > 0 ? `${template} · ${descendantCount} inside` : template;
}

export const TreeEditorRow = memo(function TreeEditorRow({
  entry,
  isSelected,
  onOpen,
  onOpenMenu,
  onToggleSelection,
}: TreeEditorRowProps) {
  const { colors } = useThemeTokens();
  const { node } = entry;
  const templateName = useAppSelector((state) => selectNodeVersion(state, node.id)?.template_name);
  const title = getNodeFullName(node);
  const subtitle = describeContents(entry, templateName);
  const rowStyle = [
    styles.row,
    {
      backgroundColor: isSelected ? colors.infoTint : colors.card,
      borderBottomColor: colors.divider,
    },
  ];

  if (isSelected !== null) {
    return (
      <CheckboxRow
        label={title}
        description={subtitle}
        value={isSelected}
        onValueChange={() => onToggleSelection(node.id)}
        style={[rowStyle, styles.selectionRow]}
      />
    );
  }

  return (
    <View style={rowStyle}>
      <ReorderHandle label={getNodeTitle(node)} />
      <RowPressable
        testID={`editor-row-${getNodeTitle(node)}`}
        accessibilityLabel={`${title}, ${subtitle}`}
        onPress={() => onOpen(node)}
        style={styles.body}
      >
        <IconTile icon={NODE_KIND_ICONS[node.kind]} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        {getAllowedChildKinds(node.kind).length > 0 && <AppIcon name="chevron-right" />}
      </RowPressable>
      <IconButton
        icon="more-horizontal"
        color="textMuted"
        accessibilityLabel={`Actions for ${getNodeTitle(node)}`}
        onPress={() => onOpenMenu(node)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 66, flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  selectionRow: { paddingHorizontal: spaceScale.lg },
  body: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
  },
  titles: { flex: 1 },
});
