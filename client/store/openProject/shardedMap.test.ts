import { EMPTY_SHARDED_MAP, getMapValue, setMapValues } from "./shardedMap";

test("setMapValues stores several keys of one shard", () => {
  const map = setMapValues(EMPTY_SHARDED_MAP, [
    ["a-01", 1],
    ["b-01", 2],
  ]);

  expect([getMapValue(map, "a-01"), getMapValue(map, "b-01")]).toEqual([1, 2]);
});

test("setMapValues leaves the original map unchanged", () => {
  const original = setMapValues(EMPTY_SHARDED_MAP, [["a-01", 1]]);

  setMapValues(original, [["a-01", 2]]);

  expect(getMapValue(original, "a-01")).toBe(1);
});
