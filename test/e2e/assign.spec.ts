import { expect, test } from "@test/support/playwright/fixtures";
import { selectProjectCardAction } from "@test/support/playwright/projectActions";

test("saving an assignment delivers the project to the technician's open app", async ({
  organisation,
  author,
  technician,
  openDevice,
}) => {
  const project = await organisation.createProject();
  const technicianDevice = await openDevice(technician);
  const { page } = await openDevice(author);
  await selectProjectCardAction(page, project.name, "Assign");

  await page.getByRole("checkbox", { name: "Sam Okafor" }).click();
  await page.getByRole("button", { name: "Save assignment" }).click();

  await expect(
    technicianDevice.page.getByRole("button", { name: `Download ${project.name}` }),
  ).toBeVisible();
});

test("removing the last technician returns the project to Draft", async ({
  organisation,
  author,
  technician,
  openDevice,
}) => {
  const project = await organisation.createProject({ assignees: [technician] });
  const { page } = await openDevice(author);
  await selectProjectCardAction(page, project.name, "Assign");

  await page.getByRole("checkbox", { name: "Sam Okafor" }).click();
  await page.getByRole("button", { name: "Save assignment" }).click();

  await expect(page.getByText("Draft", { exact: true })).toBeVisible();
});
