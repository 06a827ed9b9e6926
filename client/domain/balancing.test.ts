import { computeBalance } from "./balancing";

function balanceOutlets(readingsAndDesignsById) {
  return computeBalance(
    Object.entries(readingsAndDesignsById).map(([nodeId, [reading, designValue]]) => ({
      nodeId,
      reading,
      designValue,
    })),
  );
}

function getKeyIds(outlets) {
  return outlets.filter(({ isKey }) => isKey).map(({ nodeId }) => nodeId);
}

test("outlets are sorted by percent of design, with unread ones last", () => {
  const outlets = balanceOutlets({ unread: [null, 300], high: [240, 200], low: [400, 500] });
  expect(outlets.map(({ nodeId }) => nodeId)).toEqual(["low", "high", "unread"]);
});

test("the key outlet has the lowest ratio, not the lowest reading", () => {
  expect(getKeyIds(balanceOutlets({ high: [240, 200], low: [400, 500] }))).toEqual(["low"]);
});

test("a target is the design value times the key outlet's ratio", () => {
  const outlets = balanceOutlets({ key: [250, 300], large: [520, 500], small: [60, 50] });
  expect(outlets.map(({ target }) => target)).toEqual([null, 417, 41.7]);
});

test("the first of two outlets with the same ratio is the key", () => {
  expect(getKeyIds(balanceOutlets({ first: [80, 100], second: [160, 200] }))).toEqual(["first"]);
});

test("an outlet that reads 0 is not the key", () => {
  expect(getKeyIds(balanceOutlets({ blocked: [0, 100], open: [90, 100] }))).toEqual(["open"]);
});

test("there is no target before the first reading", () => {
  expect(balanceOutlets({ unread: [null, 100] })[0].target).toBeNull();
});
