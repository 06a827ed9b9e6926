import type { GridScroller } from "./GridScroller";

const EDGE_HEIGHT = 40;
const FRAME_INTERVAL_MS = 16;
/** Points scrolled in a frame for each point that the finger is past the start of the edge. */
const SCROLL_RATE = 0.3;
const MAX_SCROLL_STEP = 36;

interface DragStart {
  /** The finger's position from the top of the scrolling rows' viewport. */
  viewportY: number;
  /** The same position in the window. Later events use it, since the dragged handle moves. */
  windowY: number;
  rowCount: number;
  rowHeight: number;
  onRowChange(rowIndex: number): void;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Reports the row under a dragging finger, and scrolls while the finger is at an edge. */
export class RangeDrag {
  private start: DragStart | null = null;
  private viewportY = 0;
  private rowIndex: number | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly scroller: GridScroller) {}

  begin(start: DragStart): void {
    this.end();
    this.start = start;
  }

  move(windowY: number): void {
    if (!this.start) return;
    this.viewportY = this.start.viewportY + windowY - this.start.windowY;
    this.reportRow(this.start);
    this.timer ??= setInterval(() => this.scrollAtEdge(), FRAME_INTERVAL_MS);
  }

  end(): void {
    clearInterval(this.timer);
    this.timer = undefined;
    this.start = null;
    this.rowIndex = null;
  }

  private reportRow({ rowCount, rowHeight, onRowChange }: DragStart): void {
    const { offsetY, viewportHeight } = this.scroller;
    const contentY = offsetY + clampValue(this.viewportY, 0, viewportHeight - 1);
    const rowIndex = clampValue(Math.floor(contentY / rowHeight), 0, rowCount - 1);
    if (rowIndex === this.rowIndex) return;
    this.rowIndex = rowIndex;
    onRowChange(rowIndex);
  }

  private scrollAtEdge(): void {
    if (!this.start) return;
    const { offsetY, viewportHeight } = this.scroller;
    const overshoot =
      this.viewportY - clampValue(this.viewportY, EDGE_HEIGHT, viewportHeight - EDGE_HEIGHT);
    const step = clampValue(overshoot * SCROLL_RATE, -MAX_SCROLL_STEP, MAX_SCROLL_STEP);
    const maxOffsetY = this.start.rowCount * this.start.rowHeight - viewportHeight;
    this.scroller.scrollRowsTo(clampValue(offsetY + step, 0, maxOffsetY));
    this.reportRow(this.start);
  }
}
