import { buildNode } from "@test/support/builders/entityBuilders";
import {
  AIRFLOW,
  buildServerResponse,
  openSeededDatabase,
  PROJECT_ID,
  type SeededDatabase,
} from "@test/support/device/seededDatabase";

import {
  countSubtreeResponses,
  listDeficiencies,
  removePhoto,
  saveResponseEdits,
  type ResponseEdit,
} from ".";
import { getUserDirectory } from "./filePaths";

let seeded: SeededDatabase;

beforeEach(async () => {
  seeded = await openSeededDatabase();
});
afterEach(() => seeded.adapters.dispose());

function buildFillEdit(nodeId: string, value_num: number, step = AIRFLOW): ResponseEdit {
  return { nodeId, step, changes: { value_num }, entryMethod: "filled", baseRev: null };
}

describe("saveResponseEdits", () => {
  test("returns the displayed response with the item's and the project's new counts", async () => {
    expect(await seeded.saveResponse("sd-1", { value_num: 400 })).toMatchObject({
      responses: [{ value_num: 400, entered_by: "sam", sync_state: "pending" }],
      progressByNodeId: { "sd-1": { isComplete: true, flaggedCount: 1 } },
      project: { item_count: 2, complete_count: 1, flagged_count: 1, unsynced_count: 1 },
    });
  });

  test("lowers the project's counts when a value is cleared", async () => {
    await seeded.saveResponse("sd-1", { value_num: 400 });
    const { project } = await seeded.saveResponse("sd-1", { value_num: null });
    expect(project).toMatchObject({ complete_count: 0, flagged_count: 0 });
  });

  test("merges the changes over the server copy", async () => {
    await seeded.receiveRecords({
      responses: [buildServerResponse("sd-1", 3, { value_num: 480 })],
    });
    await seeded.saveResponse("sd-1", { note: "Damper open" }, 3);
    expect(await seeded.getResponse("sd-1")).toMatchObject({
      value_num: 480,
      note: "Damper open",
      base_rev: 3,
    });
  });

  test("coalesces edits of a pending response into one item with a new id", async () => {
    await seeded.saveResponse("sd-1", { value_num: 4 });
    const [first] = await seeded.listItems();
    await seeded.saveResponse("sd-1", { value_num: 45 });
    const items = await seeded.listItems();
    expect(items).toMatchObject([{ sequence: first!.sequence, payload: { value_num: 45 } }]);
    expect(items[0]!.id).not.toBe(first!.id);
  });

  test("leaves a sent item unchanged and queues one successor", async () => {
    await seeded.saveResponse("sd-1", { value_num: 450 });
    const sentItem = await seeded.setItemState(0, "sent");
    await seeded.saveResponse("sd-1", { value_num: 46 });
    await seeded.saveResponse("sd-1", { value_num: 460 });
    expect(await seeded.listItems()).toMatchObject([sentItem, { payload: { value_num: 460 } }]);
  });

  test.each([
    ["conflict", "conflict"],
    ["failed", "pending"],
  ] as const)("turns a %s item into a %s one", async (state, expected) => {
    await seeded.saveResponse("sd-1", { value_num: 450 });
    await seeded.setItemState(0, state);
    await seeded.saveResponse("sd-1", { value_num: 460 });
    expect(await seeded.listItems()).toMatchObject([{ state: expected }]);
  });

  test("queues nothing when the content is unchanged", async () => {
    await seeded.saveResponse("sd-1", { value_num: null });
    expect(await seeded.listItems()).toEqual([]);
  });

  test("keeps the older base_rev when two inputs displayed different revisions", async () => {
    await seeded.receiveRecords({
      responses: [buildServerResponse("sd-1", 2, { value_num: 480 })],
    });
    await seeded.saveResponse("sd-1", { note: "Checked" }, 2);
    await seeded.saveResponse("sd-1", { value_num: 410 }, 1);
    expect(await seeded.getResponse("sd-1")).toMatchObject({ base_rev: 1 });
  });

  test("keeps step_id and entry_method when only the note changes", async () => {
    const olderStep = { ...AIRFLOW, id: "older-step" };
    await saveResponseEdits(seeded.database, PROJECT_ID, [buildFillEdit("sd-1", 300, olderStep)]);
    await seeded.saveResponse("sd-1", { note: "Checked" });
    expect(await seeded.getResponse("sd-1")).toMatchObject({
      step_id: "older-step",
      entry_method: "filled",
    });
  });

  test("writes nothing when one edit of the list is invalid", async () => {
    const edits = [buildFillEdit("sd-1", 300), buildFillEdit("sd-2", Number.NaN)];
    await expect(saveResponseEdits(seeded.database, PROJECT_ID, edits)).rejects.toMatchObject({
      code: "invalid_response",
    });
    expect(await seeded.listItems()).toEqual([]);
  });

  test("runs as many statements for 1,000 edits as for one", async () => {
    const nodes = Array.from({ length: 1000 }, (_, index) =>
      buildNode({ id: `node-${index}`, template_id: "outlet" }),
    );
    await seeded.receiveRecords({ nodes });
    async function countStatements(edits: ResponseEdit[]) {
      const hook = jest.fn();
      seeded.adapters.databases.setStatementHook(hook);
      await saveResponseEdits(seeded.database, PROJECT_ID, edits);
      return hook.mock.calls.length;
    }
    const singleCount = await countStatements([buildFillEdit("sd-1", 300)]);
    expect(await countStatements(nodes.map(({ id }) => buildFillEdit(id, 300)))).toBe(singleCount);
  });
});

describe("photos", () => {
  test("addPhoto queues the upload after its response", async () => {
    const { responses } = await seeded.addPhoto("sd-1");
    expect(await seeded.listItems()).toMatchObject([
      { entity: "response" },
      { entity: "photo", payload: { photo_id: responses[0]!.photo_ids[0] } },
    ]);
  });

  test("addPhoto refuses an eleventh photo and keeps no file of it", async () => {
    for (let index = 0; index < 10; index += 1) await seeded.addPhoto("sd-1");
    const byteCount = await seeded.adapters.files.getByteCount(getUserDirectory("sam"));
    await expect(seeded.addPhoto("sd-1")).rejects.toMatchObject({ code: "too_many_photos" });
    expect(await seeded.adapters.files.getByteCount(getUserDirectory("sam"))).toBe(byteCount);
  });

  test("removePhoto removes the id, the upload and the file", async () => {
    const { responses } = await seeded.addPhoto("sd-1");
    const target = { nodeId: "sd-1", step: AIRFLOW, baseRev: null };
    await removePhoto(seeded.database, PROJECT_ID, target, responses[0]!.photo_ids[0]!);
    expect(await seeded.listItems()).toMatchObject([{ payload: { photo_ids: [] } }]);
    expect(await seeded.adapters.files.getByteCount(getUserDirectory("sam"))).toBe(0);
  });
});

test("a lower revision does not replace a server copy", async () => {
  await seeded.receiveRecords({ responses: [buildServerResponse("sd-1", 3, { value_num: 480 })] });
  await seeded.receiveRecords({ responses: [buildServerResponse("sd-1", 2, { value_num: 400 })] });
  expect(await seeded.getResponse("sd-1")).toMatchObject({ value_num: 480 });
});

test("listDeficiencies omits those of deleted nodes", async () => {
  await seeded.receiveRecords({
    responses: [buildServerResponse("sd-1", 1, { deficiency_status: "open" })],
  });
  await seeded.saveResponse("sd-2", { deficiency_status: "open" });
  await seeded.editTree({ action: "delete", nodeId: "sd-1" });
  expect(await listDeficiencies(seeded.database, PROJECT_ID)).toMatchObject([{ node_id: "sd-2" }]);
});

test("countSubtreeResponses counts synced and unsynced responses of descendants", async () => {
  await seeded.receiveRecords({ responses: [buildServerResponse("sd-1", 1, { value_num: 480 })] });
  await seeded.saveResponse("sd-2", { value_num: 450 });
  expect(await countSubtreeResponses(seeded.database, PROJECT_ID, ["ahu"])).toBe(2);
});
