import { getSyncQueue, resolveConflict, retrySyncItems, saveResponseEdits } from "@/lib/database";
import { createErrorResponse } from "@test/fakes/fakeRoute";

import { dropConnection, invalidateItems } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProject, createProjectOnDevice, openDevice } = setUpScenarios();

async function queueReadings(itemCount: number) {
  const created = await createProjectOnDevice({ itemCount });
  for (const [index, item] of created.items.entries())
    await created.device.enterValue(item, index + 1);
  return created;
}

test("scenario 1: a retry after a lost reply makes one revision and no conflict", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await device.enterValue(item, 450);
  device.interceptor = (_request, forward) => forward().then(dropConnection);
  await expect(device.sync()).rejects.toMatchObject({ kind: "offline" });

  device.interceptor = null;
  await device.restart();
  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 450, server_rev: 1 }]);
  expect(await device.listItems()).toEqual([]);
});

test("scenario 2: a value typed while another is in flight follows it without a conflict", async () => {
  const { project, item, device } = await createProjectOnDevice();
  const input = await device.focusInput(item);
  await device.saveInput(input, { value_num: 450 });
  device.interceptor = async (_request, forward) => {
    device.interceptor = null;
    await device.saveInput(input, { value_num: 460 });
    return forward();
  };

  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 460, server_rev: 2 }]);
  expect(await device.listItems()).toEqual([]);
});

test("an input that stays focused over its own acknowledgements causes no conflict", async () => {
  const { project, item, device } = await createProjectOnDevice();
  const input = await device.focusInput(item);
  for (const value_num of [4, 45, 450]) {
    await device.saveInput(input, { value_num });
    await device.sync();
  }
  expect(await listServerResponses(project)).toMatchObject([{ value_num: 450, server_rev: 3 }]);
});

test("a value typed while a conflicting one is in flight becomes the device's side", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await project.saveResponse(shared.colleague, item, "Airflow", { value_num: 480 });
  await device.enterValue(item, 450);
  device.interceptor = async (_request, forward) => {
    device.interceptor = null;
    await device.enterValue(item, 460);
    return forward();
  };

  await device.sync();

  expect(await device.listItems()).toMatchObject([
    { state: "conflict", payload: { value_num: 460 } },
  ]);
});

test("scenario 3: all 9 readings still show after the server refuses one", async () => {
  const { items, device } = await queueReadings(9);
  device.interceptor = invalidateItems((payload) => payload.value_num === 5);

  await device.sync();

  const responses = await Promise.all(items.map((item) => device.getResponse(item)));
  expect(responses.map((response) => response?.value_num)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect(await getSyncQueue(device.database)).toMatchObject([
    {
      project: { unsynced_count: 1 },
      refusedItems: [{ item: { last_error: { code: "invalid_response" } } }],
    },
  ]);
});

test("scenario 5: readings of equipment that an author deleted meanwhile are stored", async () => {
  const { project, system, item, device } = await createProjectOnDevice();
  await device.enterValue(item, 450);
  await project.deleteNode(system);

  await device.sync();

  const { nodes, responses } = await project.getRecords();
  expect(nodes).toContainEqual(expect.objectContaining({ id: system.id, deleted: true }));
  expect(responses).toMatchObject([{ node_id: item.id, value_num: 450 }]);
});

test("scenario 6: an item that is always refused fails after 5 syncs while 49 others sync", async () => {
  const { project, device } = await queueReadings(50);
  device.interceptor = invalidateItems((payload) => payload.value_num === 2);

  await device.repeatSync(4);
  expect(await device.listItems()).toMatchObject([{ state: "pending", attempts: 4 }]);
  await device.repeatSync(2);

  expect(await listServerResponses(project)).toHaveLength(49);
  expect(await device.listItems()).toMatchObject([
    { state: "failed", attempts: 5, payload: { value_num: 2 } },
  ]);
});

test("Retry sends a failed item again", async () => {
  const { project, device } = await queueReadings(1);
  device.interceptor = invalidateItems(() => true);
  await device.repeatSync(5);

  device.interceptor = null;
  await retrySyncItems(device.database, [(await device.listItems())[0]!.id]);
  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 1 }]);
});

test("scenario 7: a note syncs without U+0000 and half a surrogate pair", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await device.saveInput(await device.focusInput(item), { note: "a\u0000b\ud83dc 🔧" });
  await device.sync();
  expect(await listServerResponses(project)).toMatchObject([{ note: "abc 🔧" }]);
});

test("scenario 8: after the network drops, 5,000 readings resume at batch 4", async () => {
  const steps = Array.from({ length: 100 }, (_, index) => ({ label: `Reading ${index}` }));
  const template = await shared.organisation.createTemplate({ steps });
  const { project, items, device } = await createProjectOnDevice({ itemCount: 50, template });
  const fields = { changes: { value_num: 1 }, entryMethod: "filled", baseRev: null } as const;
  const edits = items.flatMap(({ id }) =>
    template.latest_version.steps.map((step) => ({ ...fields, nodeId: id, step })),
  );
  await saveResponseEdits(device.database, project.id, edits);
  device.interceptor = (_request, forward) =>
    device.requests.length > 3 ? dropConnection() : forward();
  await expect(device.sync()).rejects.toMatchObject({ kind: "offline" });
  const fourthBatch = device.requests[3];

  Object.assign(device, { interceptor: null, requests: [] });
  await device.sync();

  expect(device.requests[0]).toEqual(fourthBatch);
  expect(device.listPushSizes()).toEqual(Array(7).fill(500));
  expect(await listServerResponses(project)).toHaveLength(5000);
});

test("scenario 18: a clock that goes back a year affects neither push nor pull", async () => {
  const { project, items, item, device } = await createProjectOnDevice({ itemCount: 2 });
  await device.enterValue(item, 400);
  await device.sync();
  device.adapters.clock.setTime(new Date(Date.now() - 365 * 24 * 3600 * 1000));
  await device.enterValue(item, 450);
  await project.saveResponse(shared.colleague, items[1]!, "Airflow", { value_num: 300 });

  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([
    { value_num: 300 },
    { value_num: 450 },
  ]);
  expect(await device.getResponse(items[1]!)).toMatchObject({ value_num: 300 });
});

test("scenario 21: an answer to a step that version 2 removed is stored with its step", async () => {
  const template = await shared.organisation.createTemplate();
  const { project, item, device } = await createProjectOnDevice({ template });
  await device.enterValue(item, 450);
  await project.updateTemplate(
    await shared.organisation.saveTemplateVersion(template, [{ label: "Velocity" }]),
  );

  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([
    { value_num: 450, step_id: template.latest_version.steps[0]!.id },
  ]);
  expect(await device.getProject()).toMatchObject({ unsynced_count: 0, has_plan_update: true });
});

test("scenario 24: two authors' design values for one node are both kept", async () => {
  const steps = ["Airflow", "Minimum"].map((label) => ({
    label,
    design_source: "per_equipment" as const,
  }));
  const template = await shared.organisation.createTemplate({ steps });
  const [airflowKey, minimumKey] = template.latest_version.steps.map((step) => step.step_key);
  const { project, item } = await createProject({ template });
  const first = await openDevice(project, shared.organisation.author);
  const second = await openDevice(
    project,
    await shared.organisation.createUser({ role: "author" }),
  );
  await first.editTree({ action: "patch", nodeId: item.id, design_values: { [airflowKey!]: 500 } });
  await second.editTree({
    action: "patch",
    nodeId: item.id,
    design_values: { [minimumKey!]: 150 },
  });

  await first.sync();
  await second.sync();

  const { nodes } = await second.getTree();
  expect(nodes.at(-1)?.design_values).toEqual({ [airflowKey!]: 500, [minimumKey!]: 150 });
});

test("a picked conflict reaches the server as the next revision", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await project.saveResponse(shared.colleague, item, "Airflow", { value_num: 465 });
  await device.enterValue(item, 490);
  await device.sync();
  const [queue] = await getSyncQueue(device.database);

  await resolveConflict(device.database, { conflict: queue!.conflicts[0]!, side: "device" });
  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 490, server_rev: 2 }]);
});

test("a refused add holds back its dependants without counting against them", async () => {
  const { system, device } = await createProjectOnDevice({ user: shared.organisation.author });
  const [parentId, childId] = [device.adapters.createUuid(), device.adapters.createUuid()];
  const fields = { action: "add", kind: "system", tag: "", sort: 0 } as const;
  await device.editTree(
    { ...fields, nodeId: parentId, name: "Parent", parent_id: null },
    { ...fields, nodeId: childId, name: "Child", parent_id: parentId },
    { action: "patch", nodeId: system.id, name: "Independent" },
  );
  device.interceptor = invalidateItems((payload) => payload.name === "Parent");

  await device.sync();

  expect(await device.listItems()).toMatchObject([
    { node_id: parentId, attempts: 1 },
    { node_id: childId, attempts: 0 },
  ]);
});

test.each([413, 500])("status %d halves the batch until one item is refused", async (status) => {
  const { device } = await queueReadings(8);
  device.interceptor = async ({ items }, forward) =>
    items.some(({ payload }) => payload.value_num === 1)
      ? createErrorResponse(status, "internal_error")
      : forward();

  await device.sync();

  expect(device.listPushSizes().slice(0, 4)).toEqual([8, 4, 2, 1]);
  expect(await device.listItems()).toMatchObject([{ attempts: 1, payload: { value_num: 1 } }]);
});

test("a timeout halves the batches of the next sync and counts no attempt", async () => {
  const { device } = await queueReadings(8);
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  device.interceptor = () => {
    jest.advanceTimersByTime(30_000);
    return dropConnection();
  };
  await expect(device.sync().finally(jest.useRealTimers)).rejects.toMatchObject({
    kind: "timeout",
  });
  expect((await device.listItems()).map((item) => item.attempts)).toEqual(Array(8).fill(0));

  device.interceptor = null;
  await device.sync();

  expect(device.listPushSizes()).toEqual([8, 4, 4]);
});

test.each([401, 429, 503])("status %d counts no attempt", async (status) => {
  const { device } = await queueReadings(1);
  device.interceptor = async () => createErrorResponse(status, "any");
  await expect(device.sync()).rejects.toMatchObject({ status });
  expect(await device.listItems()).toMatchObject([{ attempts: 0 }]);
});
