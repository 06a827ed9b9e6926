import type { FlashListRef } from "@shopify/flash-list";
import { Animated, type ScrollView } from "react-native";

import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import type { GridColumn, GridLayout } from "./gridLayout";

/** Keeps the selection handle, which overhangs its column, in view. */
const HANDLE_MARGIN = 16;

/** The offset nearest to `offset` at which the span from start to end is inside the viewport. */
function getRevealingOffset(offset: number, viewportSize: number, start: number, end: number) {
  return Math.max(Math.min(Math.max(offset, end - viewportSize), start), 0);
}

/** Tracks and drives both scroll axes outside React state, so that scrolling renders nothing. */
export class GridScroller {
  /** Follows the horizontal offset on the UI thread, to hold the first column in place. */
  readonly animatedOffsetX = new Animated.Value(0);
  offsetX = 0;
  offsetY = 0;
  /** The height of the scrolling rows, without the header and the totals. */
  viewportHeight = 0;

  private list: FlashListRef<SheetRow> | null = null;
  private scrollView: ScrollView | null = null;

  attachList(list: FlashListRef<SheetRow> | null): void {
    this.list = list;
  }

  attachScrollView(scrollView: ScrollView | null): void {
    this.scrollView = scrollView;
  }

  recordOffsetX(offsetX: number): void {
    this.offsetX = offsetX;
  }

  recordOffsetY(offsetY: number): void {
    this.offsetY = offsetY;
  }

  recordViewportHeight(viewportHeight: number): void {
    this.viewportHeight = viewportHeight;
  }

  scrollRowsTo(offsetY: number): void {
    if (offsetY === this.offsetY) return;
    this.offsetY = offsetY;
    this.list?.scrollToOffset({ offset: offsetY, animated: false });
  }

  /** Also reveals the following row when it fits, so that the user sees where Next leads. */
  revealRow(rowIndex: number, rowCount: number, rowHeight: number): void {
    const top = rowIndex * rowHeight;
    const bottom = Math.min(rowIndex + 2, rowCount) * rowHeight;
    this.scrollRowsTo(getRevealingOffset(this.offsetY, this.viewportHeight, top, bottom));
  }

  revealColumn(column: GridColumn, layout: GridLayout, viewportWidth: number): void {
    const left = column.left - layout.frozenWidth;
    const right = Math.min(
      left + column.width + HANDLE_MARGIN,
      layout.contentWidth - layout.frozenWidth,
    );
    const scrollingWidth = viewportWidth - layout.frozenWidth;
    const x = getRevealingOffset(this.offsetX, scrollingWidth, left, right);
    if (x !== this.offsetX) this.scrollView?.scrollTo({ x, animated: true });
  }
}
