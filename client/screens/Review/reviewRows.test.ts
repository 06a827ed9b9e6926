import { buildReading, buildReviewItem } from "@test/support/builders/reviewBuilders";

import { buildReviewRows } from "./reviewRows";

function listRowTypes(...items: Parameters<typeof buildReviewRows>[0]) {
  return buildReviewRows(items).map((row) => row.type);
}

describe("buildReviewRows", () => {
  test("gives consecutive items of one system one heading", () => {
    const types = listRowTypes(buildReviewItem("SD-1"), buildReviewItem("SD-2"));
    expect(types).toEqual(["group", "reading", "reading"]);
  });

  test("gives a first item outside any system a heading", () => {
    expect(listRowTypes(buildReviewItem("EF-1", { group: null }))).toEqual(["group", "reading"]);
  });

  test("gives an item with several readings a row of its own", () => {
    const item = buildReviewItem("VAV-1", { readings: [buildReading(), buildReading()] });
    expect(listRowTypes(item)).toEqual(["group", "item", "reading", "reading"]);
  });

  test("marks the last reading of each group", () => {
    const items = ["SD-1", "SD-2"].map((tag) => buildReviewItem(tag));
    const rows = buildReviewRows([...items, buildReviewItem("EF-1", { group: null })]);
    const flags = rows.filter((row) => row.type === "reading").map((row) => row.isLastInGroup);
    expect(flags).toEqual([false, true, true]);
  });

  test("keeps the heading of deleted equipment that has no answers", () => {
    const root = buildReviewItem("", { node_id: "ahu-1", readings: [] });
    expect(buildReviewRows([root])).toMatchObject([{ type: "group", isEmpty: true }]);
  });

  test("lists an item once when two pages hold it", () => {
    const item = buildReviewItem("SD-1");
    expect(listRowTypes(item, item)).toEqual(["group", "reading"]);
  });
});
