import { readFileSync } from "node:fs";

import { removeProjectDownload } from "@/lib/database";
import { getPhotoUri } from "@/lib/sync";

import { dropConnection } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProjectOnDevice, openDevice } = setUpScenarios();

function fetchServerPhoto(photoId: string) {
  const headers = { Authorization: `Bearer ${shared.organisation.author.token}` };
  return fetch(`${shared.server.apiUrl}/photos/${photoId}?size=full`, { headers });
}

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
