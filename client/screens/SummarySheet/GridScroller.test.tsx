import { GridScroller } from "./GridScroller";
import { RangeDrag } from "./RangeDrag";

const ROW_HEIGHT = 50;
const ROW_COUNT = 100;

function createScroller(viewportHeight) {
  const scroller = new GridScroller();
  scroller.recordViewportHeight(viewportHeight);
  return scroller;
}

describe("revealRow", () => {
  test("scrolls a covered row and the one after it above the keyboard", () => {
    const scroller = createScroller(200);
    scroller.revealRow(8, ROW_COUNT, ROW_HEIGHT);
    expect(scroller.offsetY).toBe(300);
  });

  test("shows the row itself when only one row fits", () => {
    const scroller = createScroller(60);
    scroller.revealRow(8, ROW_COUNT, ROW_HEIGHT);
    expect(scroller.offsetY).toBe(400);
  });

  test("does not scroll to a row that is in view", () => {
    const scroller = createScroller(500);
    scroller.revealRow(3, ROW_COUNT, ROW_HEIGHT);
    expect(scroller.offsetY).toBe(0);
  });
});

describe("RangeDrag", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function dragTo(viewportY) {
    const scroller = createScroller(500);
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
