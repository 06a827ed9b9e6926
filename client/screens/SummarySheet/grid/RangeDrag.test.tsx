import { GridScroller } from "./GridScroller";
import { RangeDrag } from "./RangeDrag";

const ROW_HEIGHT = 50;
const ROW_COUNT = 100;

describe("RangeDrag", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function dragTo(viewportY) {
    const scroller = new GridScroller();
    scroller.recordViewportHeight(500);
    const drag = new RangeDrag(scroller);
    const onRowChange = jest.fn();
    drag.begin({
      viewportY: 0,
      windowY: 0,
      rowCount: ROW_COUNT,
      rowHeight: ROW_HEIGHT,
      onRowChange,
    });
    drag.move(viewportY);
    return { scroller, drag, onRowChange };
  }

  test("does not scroll while the finger is away from the edges", () => {
    const { onRowChange } = dragTo(225);
    jest.advanceTimersByTime(1000);
    expect(onRowChange.mock.calls).toEqual([[4]]);
  });

  test("scrolls to the last row while the finger rests at the bottom edge", () => {
    const { onRowChange } = dragTo(520);
    jest.advanceTimersByTime(10_000);
    expect(onRowChange).toHaveBeenLastCalledWith(ROW_COUNT - 1);
  });

  test("stops scrolling when the finger lifts", () => {
    const { scroller, drag } = dragTo(520);
    drag.end();
    jest.advanceTimersByTime(1000);
    expect(scroller.offsetY).toBe(0);
  });
});
