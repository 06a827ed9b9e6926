import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { pressButton, selectOption } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import { addNumberStep, getStepRow } from "@test/support/playwright/templateActions";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";
import type { TestUser } from "@test/support/seed/TestUser";

async function listTemplates(author: TestUser) {
  const { data } = await author.api.GET("/templates");
  return data!.templates;
}

async function dragStep(page: Page, label: string, targetLabel: string) {
  const target = (await getStepRow(page, targetLabel).boundingBox())!;
  await page.getByRole("button", { name: `Drag to reorder ${label}`, exact: true }).hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x - 24, target.y + 10, { steps: 15 });
  await page.mouse.up();
}

test("acceptance 11: a technician has no template entry point and the server refuses writes", async ({
  server,
  organisation,
  technician,
  openDevice,
  request,
}) => {
  const template = await organisation.createTemplate();
  const { page } = await openDevice(technician);

  await expect(page.getByRole("tab", { name: "Projects" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Templates" })).toHaveCount(0);

  const headers = { Authorization: `Bearer ${technician.token}` };
  const data = {
    name: "Changed",
    work_type: "tab",
    steps: template.latest_version.steps,
    base_version_number: 1,
  };
  const templatePaths = ["versions", "duplicate", "archive", "restore"].map(
    (action) => `/templates/${template.id}/${action}`,
  );
  for (const path of ["/templates", ...templatePaths]) {
    const response = await request.post(server.apiUrl + path, { headers, data });
    expect(response.status(), path).toBe(403);
  }
  expect(await listTemplates(organisation.author)).toEqual([template]);
});

test("an author writes a template with a calculation", async ({ author, openDevice }) => {
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await pressButton(page, "New template");
  await page.getByRole("textbox", { name: "Name" }).fill("Traverse");
  await addNumberStep(page, { label: "Velocity", unit: "FPM", tolerance: "10" });
  await addNumberStep(page, { label: "Area", unit: "ft²", tolerance: "" });
  await pressButton(page, "Add step");
  await page.getByRole("textbox", { name: "Label" }).fill("Airflow");
  await page.getByRole("radio", { name: "Calculated" }).click();
  await pressButton(page, "Choose unit");
  await page.getByRole("checkbox", { name: "CFM" }).click();
  await selectOption(page, /^Operation/, "Product");
  await selectOption(page, /^Next input/, "Velocity");
  await selectOption(page, /^Next input/, "Area");
  await pressButton(page, "Add to template");

  await pressButton(page, "Save");

  await expect(page.getByTestId("template-Traverse")).toContainText("3 steps · Version 1");
  const [template] = await listTemplates(author);
  const [velocity, area, airflow] = template!.latest_version.steps;
  expect(velocity).toMatchObject({ unit: "FPM", tolerance_pct: 10, required: true });
  expect(airflow).toMatchObject({
    unit: "CFM",
    calculation: { operation: "product", input_keys: [velocity!.step_key, area!.step_key] },
  });
});

test("dragging reorders steps, but not a calculation above its inputs", async ({
  organisation,
  author,
  openDevice,
}) => {
  const [supplyKey, returnKey] = [randomUUID(), randomUUID()];
  const calculation = { operation: "sum" as const, input_keys: [supplyKey, returnKey] };
  const template = await organisation.createTemplate({
    steps: [
      { label: "Supply", step_key: supplyKey },
      { label: "Return", step_key: returnKey },
      { label: "Total", input: "calculated", calculation },
    ],
  });
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await pressButton(page, template.name);

  await dragStep(page, "Total", "Supply");
  await expect(page.getByText("“Total” must stay after its inputs.")).toBeVisible();
  await dragStep(page, "Return", "Supply");

  await expect(page.getByTestId("step-row")).toContainText(["Return", "Supply", "Total"]);
});

test("a draft written offline survives a restart and is saved later", async ({
  author,
  openDevice,
}) => {
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await pressButton(page, "New template");
  await device.goOffline();
  await page.getByRole("textbox", { name: "Name" }).fill("Fan coil");
  await addNumberStep(page, { label: "Airflow", unit: "CFM", tolerance: "10" });
  await pressButton(page, "Save");
  await expect(page.getByText("Not saved")).toBeVisible();

  await device.restartApp();
  await device.goOnline();
  await device.openTab("Templates");
  await pressButton(page, "Continue");
  await pressButton(page, "Save");

  await expect(page.getByTestId("template-Fan coil")).toContainText("1 step");
  await expect(page.getByText("Unsaved new template")).toHaveCount(0);
});

test("a new version is offered to the open project, whose technician gets a plan update", async ({
  organisation,
  author,
  technician,
  openDevice,
}) => {
  const template = await organisation.createTemplate();
  const project = await organisation.createProject({ assignees: [technician] });
  await project.addNode({ name: "EF-1", kind: "equipment", template });
  const technicianDevice = await openDevice(technician);
  await downloadProject(technicianDevice.page, project.name);
  const device = await openDevice(author);
  await device.openTab("Templates");
  await pressButton(device.page, template.name);
  await addNumberStep(device.page, { label: "Velocity", unit: "FPM", tolerance: "" });
  await pressButton(device.page, "Save");

  await pressButton(device.page, "Update 1 project");

  await expect(technicianDevice.page.getByText("Plan update available")).toBeVisible();
});

test("an author updates a project's version later, from its menu", async ({
  organisation,
  author,
  openDevice,
}) => {
  const template = await organisation.createTemplate();
  const project = await organisation.createProject();
  await project.addNode({ name: "EF-1", kind: "equipment", template });
  await organisation.saveTemplateVersion(template, [{ ...AIRFLOW_STEP, unit: "L/s" }]);
  const { page } = await openDevice(author);
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await selectProjectMenuAction(page, "Template versions");
  await pressButton(page, /Version 2 available/);

  await pressButton(page, "Update to version 2");

  await expect(page.getByText("Latest", { exact: true })).toBeVisible();
});

test("an empty organisation adds a starter template", async ({ author, openDevice }) => {
  const device = await openDevice(author);
  await device.openTab("Templates");
  await pressButton(device.page, "Browse starter templates");
  await device.page.getByRole("checkbox", { name: "VAV box" }).click();

  await pressButton(device.page, "Add 1 template");

  await expect(device.page.getByTestId("template-VAV box")).toBeVisible();
});

test("an archived template leaves the list until it is restored", async ({
  organisation,
  author,
  openDevice,
}) => {
  const { name } = await organisation.createTemplate();
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page, "Archive");
  await page.getByTestId("confirmation-dialog").getByRole("button", { name: "Archive" }).click();
  await expect(page.getByTestId(`template-${name}`)).toHaveCount(0);

  await page.getByRole("checkbox", { name: "Archived · 1" }).click();
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page, "Restore");

  await expect(page.getByRole("checkbox", { name: "All · 1" })).toBeVisible();
});

test("duplicating a template opens the copy", async ({ organisation, author, openDevice }) => {
  const { name } = await organisation.createTemplate();
  const device = await openDevice(author);
  await device.openTab("Templates");
  await pressButton(device.page, `Actions for ${name}`);

  await pressButton(device.page, "Duplicate");

  await expect(device.page.getByRole("textbox", { name: "Name" })).toHaveValue(`${name} (copy)`);
});
