import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { memo, useEffect, useMemo, useState } from "react";
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useThemeTokens } from "@/components";
import { MAX_FONT_SCALE } from "@/constants";
import type { SheetPermissions } from "@/store/summarySheet/cells";
import type { SheetRow, SheetTab } from "@/store/summarySheet/sheetTabs";

import {
  GridContext,
  GridSelectionContext,
  useGridSelection,
  useStableEvents,
  type GridEvents,
} from "./GridContext";
import { GridHeader } from "./GridHeader";
import { computeGridLayout, findColumn, getMountedGroupRange } from "./gridLayout";
import { GridRow } from "./GridRow";
import { GridScroller } from "./GridScroller";
import { GridTotals } from "./GridTotals";
import { isSameColumn } from "../selection";
import { HANDLE_DIAMETER, SelectionHandle } from "./SelectionHandle";
import { useRangeGestures } from "./useRangeGestures";
import type { SheetSelection } from "../useSheetSelection";
import { OverflowHint } from "./OverflowHint";

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface SheetGridProps {
  tab: SheetTab;
  width: number;
  permissions: SheetPermissions;
  sheetSelection: SheetSelection;
  previewValuesByRowIndex: ReadonlyMap<number, number>;
  showsTotals: boolean;
  events: GridEvents;
}

const MemoisedGridRow = memo(GridRow);

/** Passes the selection only to the rows in it, so the other rows keep their props. */
function SelectableRow({ row, rowIndex }: { row: SheetRow; rowIndex: number }) {
  const { selection, previewValuesByRowIndex } = useGridSelection();
  const isSelected =
    selection !== null && selection.firstIndex <= rowIndex && rowIndex <= selection.lastIndex;
  return (
    <MemoisedGridRow
      row={row}
      rowIndex={rowIndex}
      selection={isSelected ? selection : null}
      previewValue={previewValuesByRowIndex.get(rowIndex)}
    />
  );
}

function renderRow({ item, index }: ListRenderItemInfo<SheetRow>) {
  return <SelectableRow row={item} rowIndex={index} />;
}

function getRowKey(row: SheetRow): string {
  return row.nodeId;
}

export function SheetGrid(props: SheetGridProps) {
  const { tab, width, permissions, sheetSelection, previewValuesByRowIndex } = props;
  const events = useStableEvents(props.events);
  const { selection } = sheetSelection;
  const { colors } = useThemeTokens();
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const layout = useMemo(
    () => computeGridLayout(tab.numericSteps, width, textScale),
    [tab.numericSteps, width, textScale],
  );
  const [scroller] = useState(() => new GridScroller());
  const gestures = useRangeGestures({ tab, layout, permissions }, scroller, sheetSelection);

  // Changes only when another group comes into range, not on each scroll event.
  const [renderedOffsetX, setRenderedOffsetX] = useState(0);
  const { firstIndex, lastIndex } = getMountedGroupRange(layout, renderedOffsetX, width);

  const { animatedOffsetX } = scroller;
  const grid = useMemo(() => {
    const mountedGroups = layout.groups.slice(firstIndex, lastIndex + 1);
    return { ...events, tab, layout, mountedGroups, animatedOffsetX, permissions };
  }, [events, tab, layout, firstIndex, lastIndex, animatedOffsetX, permissions]);

  const handleHorizontalScroll = Animated.event(
    [{ nativeEvent: { contentOffset: { x: animatedOffsetX } } }],
    {
      useNativeDriver: true,
      listener: ({ nativeEvent: { contentOffset } }: ScrollEvent) => {
        scroller.recordOffsetX(contentOffset.x);
        const range = getMountedGroupRange(layout, contentOffset.x, width);
        const isSameRange = range.firstIndex === firstIndex && range.lastIndex === lastIndex;
        if (!isSameRange) setRenderedOffsetX(contentOffset.x);
      },
    },
  );

  const editedRowIndex = selection?.mode === "edit" ? selection.firstIndex : null;
  const selectedColumn =
    selection && findColumn(layout, (column) => isSameColumn(column, selection.column));
  const rowCount = tab.rows.length;

  useEffect(() => {
    if (editedRowIndex !== null) scroller.revealRow(editedRowIndex, rowCount, layout.rowHeight);
  }, [scroller, editedRowIndex, rowCount, layout.rowHeight]);

  useEffect(() => {
    if (selectedColumn) scroller.revealColumn(selectedColumn, layout, width);
  }, [scroller, selectedColumn, layout, width]);

  // The viewport shrinks as the keyboard opens.
  function handleViewportLayout(event: LayoutChangeEvent) {
    scroller.recordViewportHeight(event.nativeEvent.layout.height);
    if (editedRowIndex !== null) scroller.revealRow(editedRowIndex, rowCount, layout.rowHeight);
  }

  return (
    <GridContext value={grid}>
      <GridSelectionContext value={{ selection, previewValuesByRowIndex }}>
        <GestureDetector gesture={gestures.longPressGesture}>
          <View collapsable={false} style={[styles.fill, { backgroundColor: colors.card }]}>
            <Animated.ScrollView
              ref={(scrollView: ScrollView | null) => scroller.attachScrollView(scrollView)}
              testID="sheet-columns"
              horizontal
              bounces={false}
              overScrollMode="never"
              keyboardShouldPersistTaps="always"
              scrollEventThrottle={1}
              onScroll={handleHorizontalScroll}
            >
              <View style={{ width: layout.contentWidth }}>
                <GridHeader />
                <View testID="sheet-rows" style={styles.fill} onLayout={handleViewportLayout}>
                  <FlashList
                    ref={(list) => scroller.attachList(list)}
                    data={tab.rows}
                    renderItem={renderRow}
                    keyExtractor={getRowKey}
                    keyboardShouldPersistTaps="always"
                    maintainVisibleContentPosition={{ disabled: true }}
                    onScroll={(event) => scroller.recordOffsetY(event.nativeEvent.contentOffset.y)}
                    ListHeaderComponent={<SelectionHandle gesture={gestures.handleGesture} />}
                    ListHeaderComponentStyle={styles.handleLayer}
                    contentContainerStyle={styles.rows}
                  />
                </View>
                {props.showsTotals && <GridTotals />}
              </View>
            </Animated.ScrollView>
            <OverflowHint viewportWidth={width} />
          </View>
        </GestureDetector>
      </GridSelectionContext>
    </GridContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handleLayer: { zIndex: 1 },
  rows: { paddingBottom: HANDLE_DIAMETER / 2 },
});
