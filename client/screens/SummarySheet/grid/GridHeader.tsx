import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, RowPressable, useThemeTokens } from "@/components";
import { spaceScale } from "@/constants";
import { isColumnEditable } from "@/store/summarySheet/cells";

import { useGridContext, useGridSelection } from "./GridContext";
import {
  describeColumn,
  getColumnLabel,
  getGroupTitle,
  isValueColumn,
  type ColumnGroup,
  type GridColumn,
} from "./gridLayout";
import { CellText, FrozenCell, frozenContentStyle, getCellStyle, GroupDivider } from "./GridParts";
import { isSameColumn } from "../selection";

export function GridHeader() {
  const { colors } = useThemeTokens();
  const { layout, mountedGroups } = useGridContext();
  return (
    <View style={{ height: layout.headerHeight, backgroundColor: colors.mutedFill }}>
      <FrozenCell fill="mutedFill">
        <View style={frozenContentStyle}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            Equipment
          </AppText>
        </View>
      </FrozenCell>
      {mountedGroups.map((group) => (
        <Fragment key={group.step.step_key}>
          <GroupTitle group={group} />
          {group.columns.map((column) => (
            <ColumnTitle key={column.id} column={column} />
          ))}
          <GroupDivider group={group} />
        </Fragment>
      ))}
    </View>
  );
}

function GroupTitle({ group: { step, left, width } }: { group: ColumnGroup }) {
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.groupTitle, { left, width, borderBottomColor: colors.divider }]}>
      <AppText variant="secondaryStrong" align="center" numberOfLines={1} ellipsizeMode="middle">
        {getGroupTitle(step)}
      </AppText>
    </View>
  );
}

/** The title of an editable column selects it. Its touch target has the header's full height. */
function ColumnTitle({ column }: { column: GridColumn }) {
  const { permissions, onColumnPress } = useGridContext();
  const { selection } = useGridSelection();
  const isSelected = selection !== null && isSameColumn(selection.column, column);
  const style = [getCellStyle(column), styles.columnTitle];
  const title = (
    <CellText variant="caption" color={isSelected ? "info" : "textMuted"}>
      {getColumnLabel(column)}
    </CellText>
  );
  if (!isValueColumn(column) || !isColumnEditable(column, permissions)) {
    return <View style={style}>{title}</View>;
  }
  return (
    <RowPressable
      accessibilityLabel={`Select column ${describeColumn(column)}`}
      onPress={() => onColumnPress(column)}
      style={style}
    >
      {title}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  groupTitle: {
    position: "absolute",
    height: "52%",
    justifyContent: "center",
    paddingHorizontal: spaceScale.sm,
    borderBottomWidth: 1,
    pointerEvents: "none",
  },
  columnTitle: { justifyContent: "flex-end", paddingBottom: 6 },
});
