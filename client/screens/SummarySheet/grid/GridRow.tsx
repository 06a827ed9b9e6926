import { StyleSheet, View } from "react-native";

import { AppText, RowPressable, useThemeTokens } from "@/components";
import type { DesignValues } from "@/domain/entities";
import { useAppSelector } from "@/hooks/useAppStore";
import type { NodeResponses } from "@/store/openProject/reducer";
import { selectNode, selectNodeResponses } from "@/store/openProject/selectors";
import { getStepReading } from "@/store/summarySheet/cells";

import { ComparisonCell } from "./ComparisonCell";
import { useGridContext } from "./GridContext";
import { isValueColumn, type ColumnGroup } from "./gridLayout";
import { FrozenCell, frozenContentStyle, GroupDivider } from "./GridParts";
import { ValueCell, type RowProps } from "./ValueCell";

/** Holds no state, so the list can recycle it for any other row. */
export function GridRow(rowProps: RowProps) {
  const { row } = rowProps;
  const { colors } = useThemeTokens();
  const { layout, mountedGroups, onRowPress } = useGridContext();
  const responses = useAppSelector((state) => selectNodeResponses(state, row.nodeId));
  const designValues = useAppSelector((state) => selectNode(state, row.nodeId)?.design_values);
  return (
    <View style={[styles.row, { height: layout.rowHeight }]}>
      <FrozenCell fill="card">
        <RowPressable
          accessibilityLabel={`Open ${[row.label, row.detail].filter(Boolean).join(", ")}`}
          onPress={() => onRowPress(row.nodeId)}
          style={frozenContentStyle}
        >
          <AppText
            variant={row.label.length > 8 ? "secondaryStrong" : "bodyStrong"}
            numberOfLines={row.detail ? 1 : 2}
          >
            {row.label}
          </AppText>
          {row.detail ? (
            <AppText variant="caption" weight="regular" color="textMuted" numberOfLines={1}>
              {row.detail}
            </AppText>
          ) : null}
        </RowPressable>
      </FrozenCell>
      {mountedGroups.map((group) => (
        <StepCells
          key={group.step.step_key}
          group={group}
          {...rowProps}
          responses={responses ?? {}}
          designValues={designValues ?? {}}
        />
      ))}
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
    </View>
  );
}

interface StepCellsProps extends RowProps {
  group: ColumnGroup;
  responses: NodeResponses;
  designValues: DesignValues;
}

function StepCells({ group, responses, designValues, ...rowProps }: StepCellsProps) {
  const { tab } = useGridContext();
  const reading = getStepReading(tab.numericSteps, group.step, responses, designValues);
  return (
    <>
      <GroupDivider group={group} />
      {group.columns.map((column) =>
        isValueColumn(column) ? (
          <ValueCell
            key={column.id}
            column={column}
            {...rowProps}
            result={reading?.value ?? null}
          />
        ) : (
          <ComparisonCell key={column.id} column={column} row={rowProps.row} reading={reading} />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { width: "100%" },
  divider: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    zIndex: 1,
    pointerEvents: "none",
  },
});
