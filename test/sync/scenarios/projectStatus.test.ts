import { listCatalogueTemplates, queueSubmit } from "@/lib/database";

import { invalidateItems } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProjectOnDevice } = setUpScenarios();

describe("Submit", () => {
  test("follows the project's readings and photos in the same sync", async () => {
    const { project, item, device } = await createProjectOnDevice();
    await device.enterValue(item, 450);
    await device.takePhoto(item);
    await queueSubmit(device.database, project.id);
    await device.sync();
    expect(await device.getProject()).toMatchObject({ status: "submitted", unsynced_count: 0 });
  });

  test("waits while another item of the project is unsynced", async () => {
    const { project, item, device } = await createProjectOnDevice();
    await device.enterValue(item, 450);
    await queueSubmit(device.database, project.id);
    device.interceptor = invalidateItems((payload) => payload.value_num === 450);
    await device.sync();
    expect(await device.getProject()).toMatchObject({
      is_submit_queued: true,
      submit_refusal: null,
    });
  });

  test("leaves the queue with its reason when the server refuses it", async () => {
    const { project, device } = await createProjectOnDevice();
    await queueSubmit(device.database, project.id);
    await device.sync();
    expect(await device.getProject()).toMatchObject({
      is_submit_queued: false,
      submit_refusal: { code: "project_incomplete" },
    });
  });
});

describe("notices", () => {
  test("a new assignment is announced, and those of the first list are not", async () => {
    const { device } = await createProjectOnDevice();
    const newProject = await shared.organisation.createProject({ assignees: [shared.technician] });
    await device.repeatSync(2);
    expect(device.notices).toMatchObject([{ kind: "assigned", projectId: newProject.id }]);
  });

  test("a returned project is announced", async () => {
    const { project, item, device } = await createProjectOnDevice();
    await device.enterValue(item, 450);
    await queueSubmit(device.database, project.id);
    await device.sync();
    await shared.organisation.author.api.POST("/projects/{project_id}/return", {
      params: { path: { project_id: project.id } },
      body: { comment: "Recheck SD-1" },
    });
    await device.sync();
    expect(device.notices).toMatchObject([{ kind: "returned", projectId: project.id }]);
  });
});

describe("after unassignment", () => {
  async function syncAfterUnassignment() {
    const { project, item, device } = await createProjectOnDevice();
    await device.enterValue(item, 450);
    await project.assign([]);
    await device.sync();
    return { project, device };
  }

  test("a sync pushes the unsynced readings", async () => {
    const { project } = await syncAfterUnassignment();
    expect(await listServerResponses(project)).toMatchObject([{ value_num: 450 }]);
  });

  test("a sync removes the project from the device", async () => {
    const { device } = await syncAfterUnassignment();
    expect(await device.getProject()).toBeNull();
  });

  test("a sync releases the download on the server", async () => {
    const { project, device } = await syncAfterUnassignment();
    expect(device.requests.at(-1)?.path).toContain(`/projects/${project.id}/downloads/`);
  });

  test("the removal is announced", async () => {
    const { device } = await syncAfterUnassignment();
    expect(device.notices).toMatchObject([{ kind: "removed" }]);
  });

  test("the project stays while it has an unsynced item", async () => {
    const { project, item, device } = await createProjectOnDevice();
    await device.enterValue(item, 450);
    await project.assign([]);
    await device.pull();
    expect(await device.getProject()).toMatchObject({ is_accessible: false, unsynced_count: 1 });
  });
});

test("JSON from something other than the API removes no project", async () => {
  const { device } = await createProjectOnDevice();
  device.interceptor = async () => Response.json({ status: "login_required" });
  await expect(device.sync()).rejects.toMatchObject({ kind: "unexpected_reply" });
  expect(await device.getProject()).toMatchObject({ download_state: "downloaded" });
});

test("an aborted sync sends nothing and keeps its items", async () => {
  const { item, device } = await createProjectOnDevice();
  await device.enterValue(item, 450);
  device.abortController.abort();
  await expect(device.sync()).rejects.toMatchObject({ kind: "aborted" });
  expect(device.requests).toEqual([]);
  expect(await device.listItems()).toHaveLength(1);
});

test("an author's device caches a new template", async () => {
  const { device } = await createProjectOnDevice({ user: shared.organisation.author });
  const { id } = await shared.organisation.createTemplate({ name: "Exhaust fan" });
  await device.sync();
  expect(await listCatalogueTemplates(device.database)).toContainEqual(
    expect.objectContaining({ id }),
  );
});
