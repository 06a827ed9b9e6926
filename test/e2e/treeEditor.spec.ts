import type { Page } from "@playwright/test";

import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import { addNodes, openEditorRow, submitAddForm } from "@test/support/playwright/treeEditorActions";
import { seedThreeOutlets } from "@test/support/seed/seedThreeOutlets";

async function addInsideEachRow(page: Page, input: Parameters<typeof submitAddForm>[1]) {
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: /^Edit \d+ selected/ }).click();
  await page.getByRole("button", { name: "Add inside each" }).click();
  await submitAddForm(page, input);
  await page.getByRole("button", { name: "Done" }).click();
}

test("an author builds two systems of 20 boxes and 100 outlets offline, in seven forms", async ({
  organisation,
  author,
  openDevice,
}) => {
  for (const name of ["Air handler", "VAV box", "Air outlet"])
    await organisation.createTemplate({ name });
  const project = await organisation.createProject();
  const device = await openDevice(author);
  const { page } = device;
  await downloadProject(page, project.name);
  await device.goOffline();
  await openProject(page, project.name);
  await page.getByRole("button", { name: "Add equipment" }).click();

  await addNodes(page, { name: "supply air", tag: "AHU-1", lastTag: "AHU-2" });
  for (const number of [1, 2]) {
    await openEditorRow(page, `AHU-${number} supply air`);
    await addNodes(page, {
      name: "VAV box",
      tag: `VAV-${number}-01`,
      lastTag: `VAV-${number}-20`,
      template: "VAV box",
      airflow: "1500",
    });
    await addInsideEachRow(page, {
      name: "Supply diffuser",
      tag: "SD-1",
      lastTag: "SD-5",
      template: "Air outlet",
      airflow: "300",
    });
    await addNodes(page, {
      name: "Air handler",
      tag: `AHU-${number}`,
      template: "Air handler",
      airflow: "30000",
    });
    await page.getByRole("button", { name: "Back" }).click();
  }
  await device.goOnline();

  await expect.poll(async () => (await project.getRecords()).nodes.length).toBe(244);
  const { nodes } = await project.getRecords();
  const countNodesWithAirflow = (airflow: number) =>
    nodes.filter((node) => Object.values(node.design_values)[0] === airflow).length;
  expect([30_000, 1_500, 300].map(countNodesWithAirflow)).toEqual([2, 40, 200]);
});

test("dragging a row changes the order of the tree", async ({
  organisation,
  author,
  technician,
  openDevice,
}) => {
  const { project } = await seedThreeOutlets(organisation, technician);
  const { page } = await openDevice(author);
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await selectProjectMenuAction(page, "Edit equipment");
  await openEditorRow(page, "AHU-1 supply air");

  await page.getByRole("button", { name: "Drag to reorder SD-1" }).hover();
  const handle = (await page.getByRole("button", { name: "Drag to reorder SD-3" }).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(handle.x + handle.width / 2, handle.y + handle.height, { steps: 30 });
  await page.mouse.up();
  await expect(page.getByTestId(/^editor-row-SD/)).toHaveText([/SD-2/, /SD-3/, /SD-1/]);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect
    .poll(async () => {
      const { nodes } = await project.getRecords();
      return nodes
        .filter((node) => node.tag)
        .sort((left, right) => left.sort - right.sort)
        .map((node) => node.tag);
    })
    .toEqual(["SD-2", "SD-3", "SD-1"]);
});
