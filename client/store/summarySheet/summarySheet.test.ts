import * as tolerance from "@/domain/tolerance";
import { buildTree } from "@/domain/tree";
import { buildNode } from "@test/support/builders/entityBuilders";
import { AIRFLOW, buildVersion, NAMEPLATE, PROJECT_ID } from "@test/support/device/seededDatabase";
import { createConflict, getOutletId, seedSheet, SYSTEM_ID } from "@test/support/device/seedSheet";
import { startTestStore } from "@test/support/device/startTestStore";

import { saveCells, selectCell } from "./cells";
import { fillCells, undoFill } from "./fillThunks";
import { buildSheetTabs } from "./sheetTabs";
import { createTotalsSelector } from "./totalsSelector";
import { openProject, reloadOpenProject, retainResponses } from "../openProject/loadThunks";
import { selectResponse, selectTemplateVersions, selectTree } from "../openProject/selectors";

jest.mock("@/domain/tolerance", () => {
  const actual = jest.requireActual("@/domain/tolerance");
  return { ...actual, evaluateReading: jest.fn(actual.evaluateReading) };
});

const MEASURED = { step: AIRFLOW, field: "measured" };
const DESIGN = { step: AIRFLOW, field: "design" };
const NOT_APPLICABLE = { value_num: 7, na: true, na_reason: "No access" };

let adapters;
afterEach(() => adapters?.dispose());

async function openSheet(options) {
  const seeded = await seedSheet(options);
  adapters = seeded.adapters;
  const { dispatch, getState } = await startTestStore(seeded);
  await dispatch(openProject(PROJECT_ID));
  const [tab] = buildSheetTabs(
    selectTree(getState()),
    selectTemplateVersions(getState()),
    SYSTEM_ID,
  );
  await dispatch(retainResponses("sheet", tab.nodeIds));
  const selectTotals = createTotalsSelector(tab, AIRFLOW);
  const request = { column: MEASURED, nodeIds: tab.nodeIds, increment: 0, overwrite: false };
  return {
    dispatch,
    getTotals: () => selectTotals(getState()),
    getResponse: (rowIndex) => selectResponse(getState(), getOutletId(rowIndex), AIRFLOW.step_key),
    getValues: (column = MEASURED) =>
      tab.nodeIds.map((id) => selectCell(getState(), column, id).value),
    fillColumn: (overrides) => dispatch(fillCells({ ...request, ...overrides })),
    typeValue(rowIndex, value, column = MEASURED) {
      const edit = { nodeId: getOutletId(rowIndex), value, baseRev: 1, entryMethod: "typed" };
      return dispatch(saveCells(column, [edit]));
    },
  };
}

describe("buildSheetTabs", () => {
  const versions = {
    box: buildVersion(1, [AIRFLOW], "box"),
    outlet: buildVersion(1, [AIRFLOW], "outlet"),
    checklist: buildVersion(1, [NAMEPLATE], "checklist"),
  };
  const tree = buildTree([
    buildNode({ id: "system", kind: "system" }),
    buildNode({ id: "AHU-1", parent_id: "system", template_id: "checklist" }),
    buildNode({ id: "VAV-1", parent_id: "system", template_id: "box" }),
    buildNode({ id: "SD-1", parent_id: "VAV-1", template_id: "outlet" }),
    buildNode({ id: "SD-2", parent_id: "VAV-1", template_id: "outlet" }),
  ]);

  test("orders tabs by row count, with templates that have no readings last", () => {
    const tabs = buildSheetTabs(tree, versions, "system");
    expect(tabs.map((tab) => tab.nodeIds)).toEqual([["SD-1", "SD-2"], ["VAV-1"], ["AHU-1"]]);
  });

  test("names the parent of a nested row", () => {
    expect(buildSheetTabs(tree, versions, "system")[0].rows[0].detail).toBe("VAV-1");
  });
});

describe("fillCells", () => {
  test("marks the written responses as filled", async () => {
    const sheet = await openSheet({ cells: [300, null] });
    await sheet.fillColumn();
    expect(sheet.getResponse(1)).toMatchObject({ value_num: 300, entry_method: "filled" });
  });

  test("skips a cell in conflict when overwrite is true", async () => {
    const prepare = (seeded) => createConflict(seeded, 1);
    const sheet = await openSheet({ cells: [300, null, 250], prepare });
    await sheet.fillColumn({ overwrite: true });
    expect(sheet.getValues()).toEqual([300, 450, 300]);
  });

  test("writes per-equipment design values", async () => {
    const sheet = await openSheet({ cells: [null, null, null], role: "author" });
    await sheet.fillColumn({ column: DESIGN, increment: 50, overwrite: true });
    expect(sheet.getValues(DESIGN)).toEqual([500, 550, 600]);
  });

  test("writes no cell when a statement of its transaction fails", async () => {
    const sheet = await openSheet({ cells: [300, null, null] });
    adapters.databases.setStatementHook((statement) => {
      if (statement === "COMMIT") throw new Error("disk I/O error");
    });
    await expect(sheet.fillColumn()).rejects.toThrow();
    adapters.databases.setStatementHook(null);
    await sheet.dispatch(reloadOpenProject());
    expect(sheet.getValues()).toEqual([300, null, null]);
  });
});

describe("undoFill", () => {
  test("keeps a cell that was edited after the Fill", async () => {
    const sheet = await openSheet({ cells: [300, null, null] });
    const record = await sheet.fillColumn();
    await sheet.typeValue(1, 310);
    await sheet.dispatch(undoFill(record));
    expect(sheet.getValues()).toEqual([300, 310, null]);
  });

  test("restores an overwritten reading as typed", async () => {
    const sheet = await openSheet({ cells: [300, 250] });
    await sheet.dispatch(undoFill(await sheet.fillColumn({ overwrite: true })));
    expect(sheet.getResponse(1)).toMatchObject({ value_num: 250, entry_method: "typed" });
  });

  test("restores an overwritten N/A mark with its reason and hidden value", async () => {
    const sheet = await openSheet({ cells: [300, NOT_APPLICABLE] });
    const record = await sheet.fillColumn({ overwrite: true });
    expect(sheet.getValues()).toEqual([300, 300]);
    await sheet.dispatch(undoFill(record));
    expect(sheet.getResponse(1)).toMatchObject(NOT_APPLICABLE);
  });

  test("restores overwritten design values", async () => {
    const sheet = await openSheet({ cells: [null, null], role: "author" });
    const record = await sheet.fillColumn({ column: DESIGN, increment: 50, overwrite: true });
    await sheet.dispatch(undoFill(record));
    expect(sheet.getValues(DESIGN)).toEqual([500, 500]);
  });
});

describe("createTotalsSelector", () => {
  test("skips empty and N/A cells", async () => {
    const sheet = await openSheet({ cells: [400, 500, null, NOT_APPLICABLE] });
    expect(sheet.getTotals()).toMatchObject({
      rowCount: 3,
      measured: { valueCount: 2, sum: 900, average: 450 },
    });
  });

  test("follows a changed design value", async () => {
    const sheet = await openSheet({ cells: [400, 400], role: "author" });
    sheet.getTotals();
    await sheet.typeValue(0, 300, DESIGN);
    expect(sheet.getTotals().comparison.sum).toBe(100);
  });

  test("evaluates only the changed row of 1,000 after a keystroke", async () => {
    const sheet = await openSheet({ cells: Array(1000).fill(500) });
    sheet.getTotals();
    await sheet.typeValue(500, 450);
    tolerance.evaluateReading.mockClear();

    expect(sheet.getTotals().measured.sum).toBe(499_950);
    expect(tolerance.evaluateReading).toHaveBeenCalledTimes(1);
  });
});
