import { readFileSync } from "node:fs";

import {
  addPhoto,
  discardSyncItem,
  getSyncQueue,
  openUserDatabase,
  removePhoto,
  resolveConflict,
  saveResponseEdits,
} from "@/lib/database";
import { MAX_ATTEMPTS } from "@/lib/database/syncItems";
import { SAMPLE_JPEG } from "@test/support/device/nodeFileStorage";
import { createOutletScenario } from "@test/support/device/outletScenario";
import { createTestAdapters } from "@test/support/device/testAdapters";
import { getStep } from "@test/support/seed/TestProject";

import { downloadProject, getPhotoUri, pullChanges, runSync } from ".";

const openAdapters = [];
afterEach(() => openAdapters.splice(0).forEach((adapters) => adapters.dispose()));

async function openDevice({ server, project, template, outlets }, user) {
  const adapters = createTestAdapters({ fetch: server.fetch });
  openAdapters.push(adapters);
  const database = await openUserDatabase(adapters, user.id);
  const { signal } = new AbortController();
  const context = { database, adapters, token: user.token, signal, listener: {} };
  await pullChanges(context);
  await downloadProject(context, project.id);

  const target = { nodeId: outlets[0].id, step: getStep(template, "Airflow"), baseRev: 1 };
  const getQueue = async () => (await getSyncQueue(database))[0];
  return {
    sync: () => runSync(context),
    addPhoto: () =>
      addPhoto(
        database,
        project.id,
        { ...target, baseRev: null },
        adapters.files.createCapturedPhoto(),
      ),
    removePhoto: (photoId) => removePhoto(database, project.id, target, photoId),
    loadPhoto: (photoId) => getPhotoUri(context, { projectId: project.id, photoId, size: "full" }),
    enterValue: (value_num) =>
      saveResponseEdits(database, project.id, [
        { ...target, changes: { value_num }, entryMethod: "typed" },
      ]),
    pickConflict: async (side) =>
      resolveConflict(database, { conflict: (await getQueue()).conflicts[0], side }),
    discardFailedItem: async () =>
      discardSyncItem(database, (await getQueue()).refusedItems[0].item),
  };
}

/** Revision 1 of a response has reached the server and otherDevice, and its photo has not. */
async function createAwaitedPhoto() {
  const scenario = await createOutletScenario();
  const { server, project, technician, organisation } = scenario;
  openAdapters.push(scenario.adapters);
  const device = await openDevice(scenario, technician);
  const [photoId] = (await device.addPhoto()).responses[0].photo_ids;
  const restore = server.intercept("POST /photos", () => Promise.reject(new TypeError("offline")));
  await device.sync().catch(restore);
  const otherDevice = await openDevice(scenario, organisation.author);
  const isUploaded = () => otherDevice.loadPhoto(photoId).then(Boolean, () => false);
  return { server, project, device, otherDevice, photoId, isUploaded };
}

describe("a photo that is removed before its upload", () => {
  test("is not uploaded", async () => {
    const { device, photoId, isUploaded } = await createAwaitedPhoto();
    await device.removePhoto(photoId);

    await device.sync();

    expect(await isUploaded()).toBe(false);
  });

  test("is uploaded once a conflict pick restores its id", async () => {
    const { device, otherDevice, photoId, isUploaded } = await createAwaitedPhoto();
    await otherDevice.enterValue(480);
    await otherDevice.sync();
    await device.removePhoto(photoId);
    await device.sync();

    await device.pickConflict("server");
    await device.sync();

    expect(await isUploaded()).toBe(true);
  });

  test("is uploaded once Discard restores its id", async () => {
    const { server, project, device, photoId, isUploaded } = await createAwaitedPhoto();
    server.updateProject(project.id, { status: "complete" });
    await device.removePhoto(photoId);
    for (let count = 0; count < MAX_ATTEMPTS; count += 1) await device.sync();

    await device.discardFailedItem();
    await device.sync();

    expect(await isUploaded()).toBe(true);
  });

  test("is uploaded by the sync that follows the pull of another device's pick", async () => {
    const { device, otherDevice, photoId, isUploaded } = await createAwaitedPhoto();
    await device.removePhoto(photoId);
    await device.sync();
    await otherDevice.enterValue(480);
    await otherDevice.sync();
    await otherDevice.pickConflict("device");
    await otherDevice.sync();

    await device.sync();
    await device.sync();

    expect(await isUploaded()).toBe(true);
  });
});

test("getPhotoUri downloads the photo after a captive portal answered in its place", async () => {
  const { server, device, otherDevice, photoId } = await createAwaitedPhoto();
  await device.sync();
  const restore = server.intercept("GET /photos/:id", async () => new Response("<html></html>"));
  await otherDevice.loadPhoto(photoId).then(restore, restore);

  const uri = await otherDevice.loadPhoto(photoId);

  expect(readFileSync(new URL(uri))).toEqual(SAMPLE_JPEG);
});
