import { GridScroller } from "./GridScroller";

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
