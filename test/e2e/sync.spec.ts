import { expect, test as base } from "@test/support/playwright/fixtures";
import { downloadProject, openProject, openTreeRow } from "@test/support/playwright/projectActions";
import { syncNow } from "@test/support/playwright/syncActions";
import type { TestDevice } from "@test/support/playwright/TestDevice";
import { enterAirflow } from "@test/support/playwright/testRunActions";
import type { TestNode, TestProject } from "@test/support/seed/TestProject";

interface SyncFixtures {
  seeded: { project: TestProject; item: TestNode };
  /** Two users enter 465 and 490 offline and sync in that order. Resolves to the second device. */
  createConflict(): Promise<TestDevice>;
}

const test = base.extend<SyncFixtures>({
  seeded: async ({ organisation, author, technician }, use) => {
    const template = await organisation.createTemplate();
    const project = await organisation.createProject({ assignees: [author, technician] });
    const system = await project.addNode({ name: "AHU-1" });
    const item = await project.addNode({
      parent: system,
      name: "SD-9",
      template,
      designValues: { Airflow: 500 },
    });
    await use({ project, item });
  },

  createConflict: async ({ seeded: { project }, author, technician, openDevice }, use) => {
    async function enterOffline(user: { email: string }, text: string) {
      const device = await openDevice(user, { automaticSync: false });
      await downloadProject(device.page, project.name);
      await device.goOffline();
      await enterAirflow(device.page, project.name, { "SD-9": text });
      await device.goOnline();
      return device;
    }

    await use(async () => {
      const firstDevice = await enterOffline(author, "465");
      const secondDevice = await enterOffline(technician, "490");
      await syncNow(firstDevice);
      await syncNow(secondDevice);
      return secondDevice;
    });
  },
});

test("acceptance 6: the second device shows both values of an edited response, and a pick resolves it", async ({
  seeded: { project, item },
  author,
  createConflict,
}) => {
  await project.saveResponse(author, item, "Airflow", { value_num: 400 });
  const device = await createConflict();
  const { page } = device;
  await expect(page.getByRole("radio", { name: /^This device, 490 CFM/ })).toBeVisible();
  await expect(
    page.getByRole("radio", { name: /^On the server, 465 CFM, Dana Whitfield/ }),
  ).toBeVisible();

  await page.getByRole("button", { name: "Keep 490 CFM" }).click();
  await syncNow(device);

  await expect(page.getByRole("heading", { name: "Up to date" })).toBeVisible();
  expect((await project.getRecords()).responses).toMatchObject([{ value_num: 490 }]);
});

test("acceptance 6: two first answers to a step also conflict, and a pick resolves it", async ({
  seeded: { project },
  createConflict,
}) => {
  const device = await createConflict();
  const { page } = device;
  await expect(page.getByRole("radio", { name: /^This device, 490 CFM/ })).toBeVisible();

  await page.getByRole("radio", { name: /^On the server, 465 CFM/ }).click();
  await page.getByRole("button", { name: "Keep 465 CFM" }).click();

  await expect(page.getByRole("heading", { name: "Up to date" })).toBeVisible();
  await device.openTab("Projects");
  await openProject(page, project.name);
  await openTreeRow(page, "SD-9");
  await expect(page.getByRole("textbox", { name: "Airflow" })).toHaveValue("465");
});

test("an unpicked conflict is still flagged at its reading after a restart", async ({
  seeded: { project },
  createConflict,
}) => {
  const device = await createConflict();
  await device.restartApp();
  await openProject(device.page, project.name);
  await openTreeRow(device.page, "SD-9");

  await device.page.getByRole("button", { name: "Resolve" }).click();

  await expect(device.page.getByRole("button", { name: "Keep 490 CFM" })).toBeVisible();
});
