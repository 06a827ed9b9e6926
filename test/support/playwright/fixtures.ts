import { expect, test as base } from "@playwright/test";

import { TestDevice, type DeviceOptions } from "./TestDevice";
import type { TestOrganisation } from "../seed/TestOrganisation";
import type { TestUser } from "../seed/TestUser";
import { startTestServer, type TestServer } from "../server/TestServer";

interface TestFixtures {
  /** A new organisation for each test. */
  organisation: TestOrganisation;
  author: TestUser;
  technician: TestUser;
  /** Opens a new device, signed in as user if one is given. */
  openDevice: (user?: { email: string }, options?: DeviceOptions) => Promise<TestDevice>;
}

const SERVER_TIMEOUT_MS = 120_000;

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: SERVER_TIMEOUT_MS },
  ],

  organisation: async ({ server }, use) => use(await server.createOrganisation()),

  author: async ({ organisation }, use) => use(organisation.author),

  technician: async ({ organisation }, use) => use(await organisation.createUser()),

  openDevice: async ({ browser, server }, use, testInfo) => {
    const devices: TestDevice[] = [];
    await use(async (user, options = {}) => {
      const device = await TestDevice.open(browser, server, options);
      devices.push(device);
      if (user) await device.signIn(user.email);
      if (options.automaticSync === false) await device.turnAutomaticSyncOff();
      return device;
    });
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server log", { body: server.getLog() });
    }
    await Promise.all(devices.map((device) => device.close()));
    expect(devices.flatMap((device) => device.pageErrors)).toEqual([]);
  },
});

export { expect };
