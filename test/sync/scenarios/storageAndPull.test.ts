import { readFileSync } from "node:fs";

import { getSyncQueue, removeProjectDownload, saveResponseEdits } from "@/lib/database";
import { getPhotoUri } from "@/lib/sync";

import { dropConnection, type ScenarioDevice } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProject, createProjectOnDevice, openDevice, openEmptyDevice } =
  setUpScenarios();

const LONG_NOTE = "風".repeat(2000);

/** SQLite reports SQLITE_FULL for a write that needs a further page. */
function fillDisk(device: ScenarioDevice) {
  return device.database.read((sql) => sql.execute("VACUUM; PRAGMA max_page_count = 1"));
}

function fetchServerPhoto(photoId: string) {
  const headers = { Authorization: `Bearer ${shared.organisation.author.token}` };
  return fetch(`${shared.server.apiUrl}/photos/${photoId}?size=full`, { headers });
}

test("scenario 4: a save that stops at any statement leaves both reading and item, or neither", async () => {
  const { item, device } = await createProjectOnDevice();
  const input = await device.focusInput(item);
  let isSaved = false;

  for (let stopIndex = 0; !isSaved; stopIndex += 1) {
    let statementIndex = 0;
    device.adapters.databases.setStatementHook(() => {
      if (statementIndex++ >= stopIndex) throw new Error("process stopped");
    });
    isSaved = await device.saveInput(input, { value_num: 450 }).then(
      () => true,
      () => false,
    );
    device.adapters.databases.setStatementHook(null);
    await device.restart();

    const count = isSaved ? 1 : 0;
    expect((await device.getResponse(item))?.value_num).toBe(isSaved ? 450 : undefined);
    expect(await device.listItems()).toHaveLength(count);
    expect(await device.getProject()).toMatchObject({
      unsynced_count: count,
      complete_count: count,
    });
  }
});

test("scenario 9: a photo whose upload fails stays unsynced and blocks removal", async () => {
  const { project, item, device } = await createProjectOnDevice();
  const photoId = await device.takePhoto(item);
  device.interceptor = ({ path }, forward) => (path === "/photos" ? dropConnection() : forward());

  await expect(device.sync()).rejects.toMatchObject({ kind: "offline" });

  expect(await listServerResponses(project)).toMatchObject([{ photo_ids: [photoId] }]);
  expect((await fetchServerPhoto(photoId)).status).toBe(404);
  expect(await device.getProject()).toMatchObject({ unsynced_count: 1 });
  await expect(removeProjectDownload(device.database, project.id)).rejects.toMatchObject({
    code: "unsynced_changes",
  });
});

test("scenario 10: a photo displays and uploads after the document directory moves", async () => {
  const { project, item, device } = await createProjectOnDevice();
  const photoId = await device.takePhoto(item);
  device.adapters.files.moveDocumentDirectory();
  device.adapters.files.emptyCacheDirectory();
  await device.restart();

  const uri = await getPhotoUri(device.context, {
    projectId: project.id,
    photoId,
    size: "thumbnail",
  });
  await device.sync();

  expect(readFileSync(new URL(uri)).length).toBeGreaterThan(0);
  expect((await fetchServerPhoto(photoId)).status).toBe(200);
});

test("a photo that the server cannot read fails after 5 syncs", async () => {
  const { item, device } = await createProjectOnDevice();
  await device.takePhoto(item, new Uint8Array([1, 2, 3]));
  await device.repeatSync(5);
  expect(await device.listItems()).toMatchObject([
    { state: "failed", last_error: { code: "invalid_photo" } },
  ]);
});

test("a photo waits while its response is in conflict", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await project.saveResponse(shared.colleague, item, "Airflow", { value_num: 480 });
  await device.takePhoto(item);
  await device.sync();
  expect(await device.listItems()).toMatchObject([
    { state: "conflict" },
    { entity: "photo", attempts: 0 },
  ]);
});

test("another device downloads a photo once", async () => {
  const { project, item, device } = await createProjectOnDevice();
  const request = {
    projectId: project.id,
    photoId: await device.takePhoto(item),
    size: "full",
  } as const;
  await device.sync();
  const otherDevice = await openDevice(project, shared.colleague);

  await getPhotoUri(otherDevice.context, request);
  await getPhotoUri(otherDevice.context, request);

  expect(otherDevice.requests).toMatchObject([{ path: `/photos/${request.photoId}` }]);
});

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

test("scenario 20: a save on a full disk fails, and no blank is pushed", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await device.enterValue(item, 450);
  await fillDisk(device);

  const save = device.saveInput(await device.focusInput(item), { value_num: 460, note: LONG_NOTE });
  await expect(save).rejects.toMatchObject({ code: "SQLITE_FULL" });
  await device.restart();
  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 450 }]);
});

test("scenario 20: a pull on a full disk rolls back the page and its cursor", async () => {
  const { project, system, item, device } = await createProjectOnDevice();
  await project.addNode({ parent: system, name: "SD-2" });
  await project.saveResponse(shared.colleague, item, "Airflow", { note: LONG_NOTE });
  await fillDisk(device);

  await expect(device.pull()).rejects.toMatchObject({ code: "SQLITE_FULL" });
  expect((await device.getTree()).nodes).toHaveLength(2);
  await device.restart();
  await device.pull();

  expect(await device.getResponse(item)).toMatchObject({ note: LONG_NOTE });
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
