import {
  buildServerResponse,
  openSeededDatabase,
  type SeededDatabase,
} from "@test/support/device/seededDatabase";

import { discardSyncItem, getSyncQueue, listDependants, retrySyncItems } from ".";

let seeded: SeededDatabase;

beforeEach(async () => {
  seeded = await openSeededDatabase();
});
afterEach(() => seeded.adapters.dispose());

describe("a failed add with a child, a reading and a photo", () => {
  async function queueFailedAdd() {
    const fields = { action: "add", tag: "", sort: 0, template_id: "outlet" } as const;
    await seeded.editTree(
      { ...fields, nodeId: "vav", name: "VAV-1", kind: "equipment", parent_id: "ahu" },
      { ...fields, nodeId: "sd-9", name: "SD-9", kind: "point", parent_id: "vav" },
    );
    await seeded.addPhoto("sd-9");
    await seeded.saveResponse("sd-1", { value_num: 450 });
    return seeded.setItemState(0, "failed");
  }

  test("getSyncQueue counts its dependants", async () => {
    await queueFailedAdd();
    expect(await getSyncQueue(seeded.database)).toMatchObject([
      { refusedItems: [{ node: { name: "VAV-1" }, dependantCount: 3 }] },
    ]);
  });

  test("listDependants names each of them", async () => {
    expect(await listDependants(seeded.database, await queueFailedAdd())).toMatchObject([
      { item: { entity: "node" }, node: { name: "SD-9" } },
      { item: { entity: "response" }, step: { label: "Airflow" } },
      { item: { entity: "photo" } },
    ]);
  });

  test("discardSyncItem removes them and keeps the independent item", async () => {
    await discardSyncItem(seeded.database, await queueFailedAdd());
    expect(await seeded.listItems()).toMatchObject([{ node_id: "sd-1" }]);
    expect(await seeded.getProject()).toMatchObject({ item_count: 2, unsynced_count: 1 });
  });
});

test("a later edit of another field does not depend on a failed patch", async () => {
  await seeded.editTree({ action: "patch", nodeId: "sd-1", name: "Lobby" });
  const item = await seeded.setItemState(0, "failed");
  await seeded.editTree({ action: "patch", nodeId: "sd-1", tag: "SD-1" });
  expect(await listDependants(seeded.database, item)).toEqual([]);
});

test("discarding a response shows the server copy again", async () => {
  await seeded.receiveRecords({ responses: [buildServerResponse("sd-1", 1, { value_num: 500 })] });
  await seeded.saveResponse("sd-1", { value_num: 100 }, 1);
  await discardSyncItem(seeded.database, await seeded.setItemState(0, "failed"));
  expect(await seeded.getResponse("sd-1")).toMatchObject({ value_num: 500 });
  expect(await seeded.getProject()).toMatchObject({ flagged_count: 0 });
});

test("discarding a photo removes its id from the response", async () => {
  await seeded.addPhoto("sd-1");
  await discardSyncItem(seeded.database, await seeded.setItemState(1, "failed"));
  expect(await seeded.listItems()).toMatchObject([{ payload: { photo_ids: [] } }]);
});

test("discardSyncItem does nothing once the item was retried", async () => {
  await seeded.saveResponse("sd-1", { value_num: 450 });
  const item = await seeded.setItemState(0, "failed");
  await retrySyncItems(seeded.database, [item.id]);
  await discardSyncItem(seeded.database, item);
  expect(await seeded.listItems()).toMatchObject([{ state: "pending", attempts: 0 }]);
});
