import { randomUUID } from "node:crypto";

import { selectOption } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  openTreeRow,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import {
  pressShutter,
  reportDeficiency,
  selectStepMenuAction,
} from "@test/support/playwright/testRunActions";
import {
  AIRFLOW_STEP,
  type StepOptions,
  type TestOrganisation,
} from "@test/support/seed/TestOrganisation";
import type { TestUser } from "@test/support/seed/TestUser";

const OUTLET_STEPS: StepOptions[] = [
  { label: "Damper moves freely", input: "check", required: true },
  AIRFLOW_STEP,
  { label: "Damper position", input: "choice", choices: ["Fully open", "Throttled", "Closed"] },
  { label: "Photo of outlet", input: "photo", required: true },
];

const [returnKey, supplyKey] = [randomUUID(), randomUUID()];
const AIR_HANDLER_STEPS: StepOptions[] = [
  {
    label: "Total supply airflow at the duct traverse, cooling mode",
    unit: "CFM",
    design_source: "fixed",
    design_fixed: 12000,
    tolerance_kind: "percent_range",
    tolerance_lower_pct: 0,
    tolerance_upper_pct: 10,
    records_initial: true,
  },
  {
    label: "Motor amps",
    unit: "A",
    design_source: "fixed",
    design_fixed: 14.2,
    tolerance_kind: "percent_range",
    tolerance_upper_pct: 0,
  },
  { label: "Return air", step_key: returnKey, unit: "°F" },
  {
    label: "Supply air",
    step_key: supplyKey,
    unit: "°F",
    design_source: "fixed",
    design_fixed: 55,
    tolerance_kind: "absolute",
    tolerance_absolute: 2,
  },
  {
    label: "Temperature drop",
    input: "calculated",
    unit: "°F",
    design_source: "fixed",
    design_fixed: 20,
    tolerance_pct: 15,
    calculation: { operation: "difference", input_keys: [returnKey, supplyKey], factor: 1 },
  },
  { label: "Remarks", input: "text" },
];

async function seedProject(organisation: TestOrganisation, technician: TestUser) {
  const outletTemplate = await organisation.createTemplate({ steps: OUTLET_STEPS });
  const project = await organisation.createProject({ assignees: [technician] });
  const system = await project.addNode({ name: "AHU-1 supply air" });
  const airHandler = await project.addNode({
    parent: system,
    tag: "AHU-1",
    name: "Roof air handler",
    template: await organisation.createTemplate({ name: "Air handler", steps: AIR_HANDLER_STEPS }),
  });
  const box = await project.addNode({ parent: system, tag: "VAV-1-01", name: "Open office" });
  const outlets = await project.addNodes(
    ["SD-2", "SD-3"].map((tag) => ({
      parent: box,
      tag,
      name: "Supply diffuser",
      template: outletTemplate,
      designValues: { Airflow: 500 },
    })),
  );
  return { project, airHandler, outlets };
}

test("an outlet, its sheets and its camera", async ({ organisation, technician, openDevice }) => {
  const { project } = await seedProject(organisation, technician);
  const device = await openDevice(technician);
  const { page } = device;
  const getButton = (name: string) => page.getByRole("button", { name, exact: true });
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await openTreeRow(page, "SD-2");
  await device.captureScreen("test-run-blank");

  await page.getByRole("checkbox", { name: "Damper moves freely" }).click();
  await getButton("Damper position: Choose").click();
  await device.captureScreen("test-run-choice");
  await getButton("Close").click();
  await selectOption(page, /^Damper position/, "Fully open");
  await page.getByRole("textbox", { name: "Airflow" }).fill("430");
  await expect(page.getByText("3 of 4 steps")).toBeVisible();
  await device.captureScreen("test-run", { allSizes: true });

  await page.getByRole("textbox", { name: "Airflow" }).fill("1,200");
  await device.captureScreen("test-run-invalid");
  await page.getByRole("textbox", { name: "Airflow" }).fill("450");

  await getButton("More actions for Damper position").click();
  await device.captureScreen("test-run-step-menu");
  await page.getByRole("dialog").getByRole("button", { name: "Mark N/A" }).click();
  await getButton("Save as N/A").click();
  await device.captureScreen("test-run-not-applicable-sheet");
  await page.getByRole("textbox", { name: "Reason" }).fill("No damper is fitted on this branch");
  await getButton("Save as N/A").click();

  await getButton("Take photo for Photo of outlet").click();
  await pressShutter(page);
  await pressShutter(page);
  await device.captureScreen("test-run-camera");
  await getButton("Done").click();
  await device.captureScreen("test-run-photos");
  await getButton("View photo 1 of Photo of outlet").click();
  await device.captureScreen("photo-viewer");
  await getButton("Remove photo").click();
  await device.captureScreen("photo-removal");
  await getButton("Cancel").click();
  await getButton("Close").click();

  await selectStepMenuAction(page, "Airflow", "Add note");
  await page.getByRole("textbox", { name: "Note for Airflow" }).fill("Damper is fully open.");
  await reportDeficiency(page, "Airflow", "Flex duct is kinked above the ceiling grid.");
  await device.captureScreen("test-run-deficiency", { allSizes: true });
});

test("tolerance kinds and calculations", async ({ organisation, technician, openDevice }) => {
  const { project, airHandler: node } = await seedProject(organisation, technician);
  await project.saveResponses(technician, [
    { node, stepLabel: AIR_HANDLER_STEPS[0]!.label, initial_num: 10450, value_num: 12480 },
    { node, stepLabel: "Motor amps", value_num: 10.1 },
    { node, stepLabel: "Return air", value_num: 75.5 },
    { node, stepLabel: "Supply air", value_num: 57.5 },
  ]);
  const device = await openDevice(technician);
  const { page } = device;
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await openTreeRow(page, "AHU-1");
  await device.captureScreen("test-run-initial-reading", { allSizes: true });

  await page.getByRole("textbox", { name: "Supply air", exact: true }).focus();
  await page.getByRole("textbox", { name: "Remarks" }).scrollIntoViewIfNeeded();
  await device.captureScreen("test-run-calculated");

  await page.getByRole("button", { name: "Item menu" }).click();
  await device.captureScreen("test-run-item-menu");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await openTreeRow(page, "VAV-1-01");
  await device.captureScreen("test-run-no-template");
});

test("a denied camera, low storage and read-only", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, airHandler, outlets } = await seedProject(organisation, technician);
  const device = await openDevice(technician, { cameraPermission: false });
  const { page } = device;
  await downloadProject(page, project.name);
  await device.setFreeByteCount(120_000_000);
  await openProject(page, project.name);
  await openTreeRow(page, "SD-2");
  await page
    .getByTestId("step-Photo of outlet")
    .getByText("Storage is low")
    .scrollIntoViewIfNeeded();
  await device.captureScreen("test-run-camera-denied");

  await project.saveResponses(
    technician,
    outlets.flatMap((node) => [
      { node, stepLabel: "Damper moves freely", value_num: 1 },
      { node, stepLabel: "Airflow", value_num: 512 },
      { node, stepLabel: "Photo of outlet", na: true, na_reason: "No cameras on this site" },
    ]),
  );
  await project.saveResponse(technician, airHandler, "Motor amps", { value_num: 10 });
  await project.submit(technician);
  await expect(page.getByText("Read-only")).toBeVisible();
  await device.captureScreen("test-run-read-only");
});

test("deficiencies", async ({ organisation, technician, openDevice }) => {
  const { project, airHandler, outlets } = await seedProject(organisation, technician);
  const device = await openDevice(technician);
  const { page } = device;
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await selectProjectMenuAction(page, "Deficiencies");
  await device.captureScreen("deficiencies-empty");

  await project.saveResponses(technician, [
    {
      node: outlets[0]!,
      stepLabel: "Airflow",
      value_num: 430,
      deficiency_status: "open",
      deficiency_description:
        "Flex duct is kinked above the ceiling grid. The damper is fully open.",
    },
    {
      node: airHandler,
      stepLabel: "Motor amps",
      deficiency_status: "corrected",
      deficiency_description: "Fan belt is loose.",
    },
  ]);
  await expect(page.getByText("Fan belt is loose.")).toBeVisible();
  await device.captureScreen("deficiencies", { allSizes: true });

  await page.getByRole("button", { name: /^Open SD-2/ }).click();
  await device.captureScreen("test-run-highlighted");
});

test("a conflict on a step", async ({ organisation, author, technician, openDevice }) => {
  const { project, outlets } = await seedProject(organisation, technician);
  const device = await openDevice(technician);
  const { page } = device;
  await downloadProject(page, project.name);
  await device.goOffline();
  await openProject(page, project.name);
  await openTreeRow(page, "SD-2");
  await page.getByRole("textbox", { name: "Airflow" }).fill("490");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await project.saveResponse(author, outlets[0]!, "Airflow", { value_num: 465 });
  await device.goOnline();
  await expect(page.getByRole("button", { name: "Resolve" })).toBeVisible();
  await device.captureScreen("test-run-conflict");
});
