import { FakeApiServer } from "@test/fakes/FakeApiServer";
import type { SeedServer } from "@test/support/seed/SeedServer";
import { TestOrganisation } from "@test/support/seed/TestOrganisation";
import type { TestUser } from "@test/support/seed/TestUser";
import { startTestServer } from "@test/support/server/TestServer";

import { ContractDevice } from "./ContractDevice";

export const PAGE_RECORD_COUNT = 5;

async function startFakeServer() {
  const server = new FakeApiServer();
  server.setPageRecordCount(PAGE_RECORD_COUNT);
  return { server, stop: async () => {} };
}

async function startRealServer() {
  const settings = { PLENUM_SYNC_PAGE_RECORD_COUNT: String(PAGE_RECORD_COUNT) };
  const server = await startTestServer({ settings });
  return { server, stop: () => server.stop() };
}

/** A project that is assigned to technician, with one system that holds one unanswered item. */
export async function createContractFixture(
  server: SeedServer,
  organisation: TestOrganisation,
  technician: TestUser,
) {
  const template = await organisation.createTemplate();
  const project = await organisation.createProject({ assignees: [technician] });
  const system = await project.addNode({ name: "AHU-1" });
  const node = await project.addNode({ name: "Supply outlet", parent: system, template });
  const { author } = organisation;
  const device = new ContractDevice(server, technician.token, project.id);
  const authorDevice = new ContractDevice(server, author.token, project.id);
  const records = { template, project, system, node };
  return { server, organisation, author, technician, device, authorDevice, ...records };
}

export type ContractFixture = Awaited<ReturnType<typeof createContractFixture>>;

/** Defines the same tests for the fake and for the real server. */
export function describeContract(
  defineTests: (createFixture: () => Promise<ContractFixture>) => void,
): void {
  describe.each([
    ["fake server", startFakeServer],
    ["real server", startRealServer],
  ])("%s", (_name, startServer) => {
    let started: Awaited<ReturnType<typeof startServer>>;
    let organisation: TestOrganisation;
    let technician: TestUser;

    beforeAll(async () => {
      started = await startServer();
      organisation = await TestOrganisation.create(started.server);
      technician = await organisation.createUser();
    });
    afterAll(() => started.stop());

    defineTests(() => createContractFixture(started.server, organisation, technician));
  });
}
