import type { Page } from "@playwright/test";

import { pressDialogButton } from "@test/support/playwright/controlActions";
import { expect, test as base } from "@test/support/playwright/fixtures";
import { downloadProject, openProject } from "@test/support/playwright/projectActions";
import {
  getReadingRow,
  openReview,
  selectReviewFilter,
} from "@test/support/playwright/reviewActions";
import { syncNow } from "@test/support/playwright/syncActions";
import { enterAirflow } from "@test/support/playwright/testRunActions";
import type { TestNode, TestProject } from "@test/support/seed/TestProject";

interface ReviewFixtures {
  /** AHU-1 holds SD-1, which reads 500 of 500 CFM. */
  seeded: { project: TestProject; system: TestNode; outlet: TestNode };
  openAuthorReview(): Promise<Page>;
}

const test = base.extend<ReviewFixtures>({
  seeded: async ({ organisation, technician }, use) => {
    const template = await organisation.createTemplate();
    const project = await organisation.createProject({ assignees: [technician] });
    const system = await project.addNode({ name: "AHU-1" });
    const designValues = { Airflow: 500 };
    const outlet = await project.addNode({ parent: system, name: "SD-1", template, designValues });
    await project.saveResponse(technician, outlet, "Airflow", { value_num: 500 });
    await use({ project, system, outlet });
  },
  openAuthorReview: async ({ seeded, author, openDevice }, use) => {
    await use(async () => {
      const { page } = await openDevice(author);
      await openReview(page, seeded.project.name);
      return page;
    });
  },
});

test("an open Review shows a reading as soon as a technician syncs it", async ({
  seeded,
  technician,
  openDevice,
  openAuthorReview,
}) => {
  const page = await openAuthorReview();
  const device = await openDevice(technician, { automaticSync: false });
  await downloadProject(device.page, seeded.project.name);
  await enterAirflow(device.page, seeded.project.name, { "SD-1": "430" });

  await syncNow(device);

  await expect(getReadingRow(page, "SD-1")).toHaveAccessibleName(
    /430 of 500 CFM, 86\.0%, Out of tolerance, Sam Okafor/,
  );
});

test("a technician sees the comment of a returned project", async ({
  seeded,
  technician,
  openDevice,
  openAuthorReview,
}) => {
  await seeded.project.submit(technician);
  const device = await openDevice(technician);
  await downloadProject(device.page, seeded.project.name);
  await openProject(device.page, seeded.project.name);
  const page = await openAuthorReview();

  await page.getByRole("button", { name: "Return", exact: true }).click();
  await page.getByRole("textbox", { name: "Comment" }).fill("Read SD-1 with the door closed.");
  await page.getByRole("button", { name: "Return project" }).click();

  await expect(device.page.getByText("Read SD-1 with the door closed.").last()).toBeVisible();
});

test("an author marks a submitted project complete", async ({
  seeded,
  technician,
  openAuthorReview,
}) => {
  await seeded.project.submit(technician);
  const page = await openAuthorReview();

  await page.getByRole("button", { name: "Mark complete" }).click();
  await pressDialogButton(page, "Mark complete");
  await expect(page.getByText(`${seeded.project.name} · Complete`)).toBeVisible();
});

test("an author reopens a complete project", async ({
  seeded,
  author,
  technician,
  openAuthorReview,
}) => {
  await seeded.project.submit(technician);
  const { project } = await seeded.project.getRecords();
  await author.api.POST("/projects/{project_id}/complete", {
    params: { path: { project_id: project.id } },
    body: { reviewed_version: project.version },
  });
  const page = await openAuthorReview();

  await page.getByRole("button", { name: "Reopen" }).click();
  await pressDialogButton(page, "Reopen");
  await expect(page.getByText(`${seeded.project.name} · In progress`)).toBeVisible();
});

test("Mark complete is refused if a reading arrives during its confirmation", async ({
  seeded,
  technician,
  openAuthorReview,
}) => {
  await seeded.project.submit(technician);
  const page = await openAuthorReview();
  await page.getByRole("button", { name: "Mark complete" }).click();
  await seeded.project.saveResponse(technician, seeded.outlet, "Airflow", { value_num: 300 });
  await expect(page.getByText("1 answer arrived late")).toBeAttached();

  await pressDialogButton(page, "Mark complete");

  await expect(page.getByText("New results have arrived. Review them first.")).toBeVisible();
  expect((await seeded.project.getRecords()).project.status).toBe("submitted");
});

test("an author restores deleted equipment with its reading", async ({
  seeded,
  openAuthorReview,
}) => {
  await seeded.project.deleteNode(seeded.system);
  const page = await openAuthorReview();
  await selectReviewFilter(page, "Deleted equipment");

  await page.getByRole("button", { name: "Restore AHU-1" }).click();
  await pressDialogButton(page, "Restore");
  await expect(page.getByText("No deleted equipment")).toBeVisible();
  await selectReviewFilter(page, "All");

  await expect(getReadingRow(page, "SD-1")).toHaveAccessibleName(/500 of 500 CFM/);
});

test("scrolling loads further pages, and keeps only about a screenful mounted", async ({
  seeded: { project, system, outlet },
  openAuthorReview,
}) => {
  const names = Array.from({ length: 120 }, (_, index) => `RG-${index + 1}`);
  await project.addNodes(
    names.map((name) => ({ parent: system, name, template: outlet.template })),
  );
  const page = await openAuthorReview();
  await getReadingRow(page, "SD-1").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getReadingRow(page, "RG-120")).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });

  expect(await page.getByRole("button", { name: /^RG-/ }).count()).toBeLessThan(50);
});
