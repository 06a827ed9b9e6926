import type { TestOrganisation } from "@test/support/seed/TestOrganisation";
import type { TestProject, TestTemplate } from "@test/support/seed/TestProject";
import type { TestUser } from "@test/support/seed/TestUser";
import { startTestServer, type TestServer } from "@test/support/server/TestServer";

import { ScenarioDevice } from "./ScenarioDevice";

/** Starts one server for the calling test file. Each test makes its own project and devices. */
export function setUpScenarios() {
  const devices: ScenarioDevice[] = [];
  const shared = {} as {
    server: TestServer;
    organisation: TestOrganisation;
    technician: TestUser;
    colleague: TestUser;
    template: TestTemplate;
  };

  beforeAll(async () => {
    shared.server = await startTestServer();
    shared.organisation = await shared.server.createOrganisation();
    shared.technician = await shared.organisation.createUser();
    shared.colleague = await shared.organisation.createUser({ display_name: "Alex Rivera" });
    shared.template = await shared.organisation.createTemplate();
  });
  afterEach(() => devices.splice(0).forEach((device) => device.adapters.dispose()));
  afterAll(() => shared.server.stop());

  async function createProject({
    itemCount = 1,
    template = shared.template,
    user = shared.technician,
  } = {}) {
    const project = await shared.organisation.createProject({
      assignees: [user, shared.colleague],
    });
    const system = await project.addNode({ name: "AHU-1" });
    const items = await project.addNodes(
      Array.from({ length: itemCount }, (_, index) => ({
        parent: system,
        name: `SD-${index + 1}`,
        template,
      })),
    );
    return { project, system, items, item: items[0]! };
  }

  /** A device that has the project list and nothing else. */
  async function openEmptyDevice(project: TestProject, user = shared.technician) {
    const device = new ScenarioDevice(shared.server.apiUrl, user, project.id);
    devices.push(device);
    await device.restart();
    await device.pull();
    return device;
  }

  async function openDevice(project: TestProject, user = shared.technician) {
    const device = await openEmptyDevice(project, user);
    await device.download();
    device.requests = [];
    return device;
  }

  async function createProjectOnDevice(options?: Parameters<typeof createProject>[0]) {
    const created = await createProject(options);
    return { ...created, device: await openDevice(created.project, options?.user) };
  }

  return { shared, createProject, createProjectOnDevice, openDevice, openEmptyDevice };
}

export async function listServerResponses(project: TestProject) {
  return (await project.getRecords()).responses;
}
