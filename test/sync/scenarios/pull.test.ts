import { getSyncQueue, removeProjectDownload, saveResponseEdits } from "@/lib/database";

import { dropConnection } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProject, createProjectOnDevice, openDevice, openEmptyDevice } =
  setUpScenarios();

test("scenario 14: 100 edits saved while a 5,000-node pull is applied all persist", async () => {
  const { project, system, items, device } = await createProjectOnDevice({ itemCount: 100 });
  const inputs = await Promise.all(items.map((item) => device.focusInput(item)));
  await project.addNodes(
    Array.from({ length: 4899 }, () => ({
      parent: system,
      name: "VAV",
      template: shared.template,
    })),
  );
  let saves: Promise<unknown>[] = [];
  device.adapters.databases.setStatementHook((sql) => {
    if (!sql.includes("INSERT INTO node_copies")) return;
    saves = inputs.map((input) => device.saveInput(input, { value_num: 450 }));
  });

  await device.pull();
  await Promise.all(saves);
  await device.restart();

  expect(await device.getProject()).toMatchObject({
    item_count: 4999,
    complete_count: 100,
    unsynced_count: 100,
  });
});

test("scenario 23: typing in an input that was focused before a pull is a conflict", async () => {
  const { project, item } = await createProject();
  await project.saveResponse(shared.colleague, item, "Airflow", { value_num: 400 });
  const device = await openDevice(project);
  const input = await device.focusInput(item);
  await project.saveResponse(shared.colleague, item, "Airflow", { value_num: 480 });
  await device.pull();

  await device.saveInput(input, { value_num: 410 });
  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 480 }]);
  expect(await getSyncQueue(device.database)).toMatchObject([
    {
      conflicts: [
        {
          item: { payload: { value_num: 410 } },
          serverCopy: { value_num: 480 },
          serverUserName: "Alex Rivera",
        },
      ],
    },
  ]);
});

test("a sync with nothing to do makes one request", async () => {
  const { device } = await createProjectOnDevice();
  await device.sync();
  expect(device.requests).toMatchObject([{ path: "/projects" }]);
});

test("an interrupted download is not counted as downloaded, and the next sync finishes it", async () => {
  const steps = Array.from({ length: 200 }, (_, index) => ({ label: `Reading ${index}` }));
  const template = await shared.organisation.createTemplate({ steps });
  const {
    project,
    items,
    device: writer,
  } = await createProjectOnDevice({ itemCount: 55, template });
  const fields = { changes: { value_num: 1 }, entryMethod: "filled", baseRev: null } as const;
  const edits = items.flatMap(({ id }) =>
    template.latest_version.steps.map((step) => ({ ...fields, nodeId: id, step })),
  );
  await saveResponseEdits(writer.database, project.id, edits);
  await writer.sync();
  const device = await openEmptyDevice(project);
  device.interceptor = ({ path }, forward) =>
    path === "/sync/pull" ? dropConnection() : forward();
  await expect(device.download()).rejects.toMatchObject({ kind: "offline" });
  expect(await device.getProject()).toMatchObject({ download_state: "partial" });

  Object.assign(device, { interceptor: null, requests: [] });
  await device.sync();

  expect(device.requests).toMatchObject([{ path: "/projects" }, { path: "/sync/pull" }]);
  expect(await device.getProject()).toMatchObject({
    download_state: "downloaded",
    complete_count: 55,
  });
});

test("a page that arrives after the user removed the project is not stored", async () => {
  const { project, system, device } = await createProjectOnDevice();
  await project.addNode({ parent: system, name: "SD-2" });
  device.interceptor = async ({ path }, forward) => {
    if (path === "/sync/pull") await removeProjectDownload(device.database, project.id);
    return forward();
  };
  await device.sync();
  expect((await device.getTree()).nodes).toEqual([]);
});
