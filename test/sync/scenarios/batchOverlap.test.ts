import { randomUUID } from "node:crypto";

import { MAX_PUSH_BATCH_SIZE } from "@/domain/limits";
import { saveResponseEdits } from "@/lib/database";
import { getStep } from "@test/support/seed/TestProject";
import { waitUntil } from "@test/support/waitUntil";

import { invalidateItems } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProjectOnDevice } = setUpScenarios();

const READING_COUNT = MAX_PUSH_BATCH_SIZE + 10;

async function queueTwoBatches() {
  const { project, items, device } = await createProjectOnDevice({ itemCount: READING_COUNT });
  const step = getStep(shared.template, "Airflow");
  const fields = { step, changes: { value_num: 1 }, entryMethod: "filled", baseRev: null } as const;
  const edits = items.map(({ id }) => ({ ...fields, nodeId: id }));
  await saveResponseEdits(device.database, project.id, edits);
  return { project, device };
}

test("the next batch is claimed while a request is open", async () => {
  const { device } = await queueTwoBatches();
  device.interceptor = async (_request, forward) => {
    device.interceptor = null;
    await waitUntil("the claim of both batches", async () =>
      (await device.listItems()).every((item) => item.state === "sent"),
    );
    return forward();
  };

  await device.sync();

  expect(device.listPushSizes()).toEqual([MAX_PUSH_BATCH_SIZE, 10]);
});

test("a batch that is too large is sent again before the batch claimed after it", async () => {
  const { project, device } = await queueTwoBatches();
  const queuedIds = (await device.listItems()).map((item) => item.id);
  device.interceptor = async () => {
    Object.assign(device, { interceptor: null, requests: [] });
    return Response.json({ error: { code: "request_too_large" } }, { status: 413 });
  };

  await device.sync();

  expect(device.requests.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(queuedIds);
  expect(await listServerResponses(project)).toHaveLength(READING_COUNT);
});

test("an item is held back when the add that it depends on is refused in the batch before", async () => {
  const { device } = await createProjectOnDevice({ user: shared.organisation.author });
  const additions = Array.from({ length: MAX_PUSH_BATCH_SIZE }, (_, sort) => {
    const fields = { parent_id: null, kind: "system", name: `System ${sort}`, tag: "" } as const;
    return { action: "add" as const, nodeId: randomUUID(), sort, ...fields };
  });
  await device.editTree(...additions);
  await device.editTree({
    ...additions[1]!,
    nodeId: randomUUID(),
    parent_id: additions[0]!.nodeId,
  });
  device.interceptor = invalidateItems((payload) => payload.name === "System 0");

  await device.sync();

  expect(device.listPushSizes()).toEqual([MAX_PUSH_BATCH_SIZE]);
});
