import { expect, test } from "@test/support/playwright/fixtures";
import { downloadProject, openProject, openTreeRow } from "@test/support/playwright/projectActions";
import { seedThreeOutlets } from "@test/support/seed/seedThreeOutlets";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";
import { getStep } from "@test/support/seed/TestProject";

test("acceptance 7: Submit is blocked by an open required step, which is highlighted", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, saveAirflows } = await seedThreeOutlets(organisation, technician);
  await saveAirflows(500, 500);
  const { page } = await openDevice(technician);
  await downloadProject(page, project.name);
  await openProject(page, project.name);

  await page.getByRole("button", { name: "Submit" }).click();

  await expect(page.getByText("1 required step still open")).toBeVisible();
  await expect(page.getByRole("button", { name: "Submit project" })).toBeDisabled();
  await page.getByRole("button", { name: "SD-3 · Airflow" }).click();
  await expect(page.getByTestId("step-Airflow")).toContainText("Answer this step or mark it N/A");
});

test("acceptance 8: the out-of-tolerance filter leaves only that item and its system", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, saveAirflows } = await seedThreeOutlets(organisation, technician);
  await saveAirflows(500, 430, 450);
  const { page } = await openDevice(technician);
  await downloadProject(page, project.name);
  await openProject(page, project.name);

  await page.getByRole("checkbox", { name: "Out of tolerance" }).click();

  await expect(page.getByTestId(/^tree-row-/)).toHaveText([/AHU-1 supply air/, /SD-2/]);
});

test("a Submit that is queued offline survives a restart and is sent on reconnect", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, saveAirflows } = await seedThreeOutlets(organisation, technician);
  await saveAirflows(500, 500, 500);
  const device = await openDevice(technician);
  const { page } = device;
  await downloadProject(page, project.name);
  await device.goOffline();
  await openProject(page, project.name);
  await page.getByRole("button", { name: "Submit" }).click();
  await page.getByRole("button", { name: "Submit project" }).click();
  await expect(page.getByRole("button", { name: "Cancel Submit" })).toBeVisible();

  await device.restartApp();
  await openProject(page, project.name);
  await device.goOnline();

  await expect(page.getByText("Submitted for review")).toBeVisible();
  expect((await project.getRecords()).project.status).toBe("submitted");
});

test("a new template version applies only after the technician confirms it", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, template, saveAirflows } = await seedThreeOutlets(organisation, technician);
  await saveAirflows(460);
  const { page } = await openDevice(technician);
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  const stricterStep = {
    ...AIRFLOW_STEP,
    step_key: getStep(template, "Airflow").step_key,
    tolerance_pct: 5,
  };
  await project.updateTemplate(await organisation.saveTemplateVersion(template, [stricterStep]));
  await expect(page.getByRole("button", { name: "See changes" })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Out of tolerance · 0" })).toBeVisible();

  await page.getByRole("button", { name: "See changes" }).click();
  await expect(page.getByText("Tolerance is now ±5% (was ±10%).")).toBeVisible();
  await page.getByRole("button", { name: "Update plan" }).click();

  await expect(page.getByRole("checkbox", { name: "Out of tolerance · 1" })).toBeVisible();
});

test("the tree keeps its scroll position and collapsed systems after a Test Run", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, template } = await seedThreeOutlets(organisation, technician);
  const parent = await project.addNode({ name: "Exhaust" });
  await project.addNodes(
    Array.from({ length: 60 }, (_, index) => ({ parent, name: `EG-${index + 1}`, template })),
  );
  const { page } = await openDevice(technician);
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await page.getByRole("button", { name: "Collapse AHU-1 supply air" }).click();
  await page.getByTestId("tree-row-EG-1").hover();
  await page.mouse.wheel(0, 2_000);
  await expect(page.getByTestId("tree-row-EG-36")).toBeInViewport();

  await openTreeRow(page, "EG-36");
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByTestId("tree-row-EG-36")).toBeInViewport();
  await page.getByTestId("tree-row-EG-36").hover();
  await page.mouse.wheel(0, -4_000);
  await expect(page.getByRole("button", { name: "Expand AHU-1 supply air" })).toBeVisible();
});
