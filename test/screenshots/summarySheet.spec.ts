import { randomUUID } from "node:crypto";

import { PHONE_VIEWPORT } from "@test/support/playwright/captureScreen";
import { pressButton } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import { downloadProject, openTreeRow } from "@test/support/playwright/projectActions";
import { getCell, openSheet } from "@test/support/playwright/sheetActions";
import {
  AIRFLOW_STEP,
  type StepOptions,
  type TestOrganisation,
} from "@test/support/seed/TestOrganisation";
import type { TestUser } from "@test/support/seed/TestUser";

const SYSTEM_NAME = "AHU-1 supply air";
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const DESIGN_VALUES = [300, 500, 300, 300, 300, 300, 250, 250, 400, 400, 1200, 150];
const READINGS = [305, 430, 300, null, 250, null, 225, null, 396, null, 1260, null];

function buildBoxSteps(): StepOptions[] {
  const [supplyKey, returnKey] = [randomUUID(), randomUUID()];
  const absoluteBand = { tolerance_kind: "absolute", tolerance_absolute: 2 } as const;
  return [
    { ...AIRFLOW_STEP, label: "Maximum airflow", records_initial: true, required: false },
    { label: "Static pressure", unit: "in. w.g." },
    {
      label: "Supply air temperature",
      step_key: supplyKey,
      unit: "°F",
      design_source: "fixed",
      design_fixed: 55,
      ...absoluteBand,
    },
    { label: "Room temperature", step_key: returnKey, unit: "°F" },
    {
      label: "Temperature difference",
      input: "calculated",
      unit: "°F",
      calculation: { operation: "difference", input_keys: [returnKey, supplyKey], factor: 1 },
    },
  ];
}

async function seedProject(organisation: TestOrganisation, technician: TestUser) {
  const outlet = await organisation.createTemplate({
    name: "Outlets",
    steps: [{ ...AIRFLOW_STEP, required: false }],
  });
  const box = await organisation.createTemplate({ name: "VAV boxes", steps: buildBoxSteps() });
  const checklist = await organisation.createTemplate({
    name: "Start-up checks",
    steps: [{ label: "Filters installed", input: "check" }],
  });
  const project = await organisation.createProject({ assignees: [technician] });
  const parent = await project.addNode({ name: SYSTEM_NAME });
  await project.addNode({ name: "Exhaust" });
  const airHandler = await project.addNode({ parent, name: "AHU-1", template: checklist });
  const boxes = await project.addNodes(
    ["Open office", "Conference room north-east", "Lobby", "Break room"].map((name, index) => ({
      parent,
      name,
      tag: `VAV-1-0${index + 1}`,
      template: box,
      designValues: { "Maximum airflow": 1200 + index * 250 },
    })),
  );
  const outlets = await project.addNodes(
    DESIGN_VALUES.map((designValue, index) => ({
      parent: boxes[Math.floor(index / 7)],
      name: `SD-${index + 1}`,
      template: outlet,
      designValues: { Airflow: designValue },
    })),
  );
  await project.saveResponses(technician, [
    ...outlets.map((node, index) => ({ node, stepLabel: "Airflow", value_num: READINGS[index] })),
    ...boxes.flatMap((node, index) => [
      {
        node,
        stepLabel: "Maximum airflow",
        initial_num: 1040 + index * 390,
        value_num: index < 2 ? 1190 + index * 60 : null,
      },
      { node, stepLabel: "Static pressure", value_num: index < 2 ? 0.42 : -0.05 },
      { node, stepLabel: "Supply air temperature", value_num: 54.5 + index },
      { node, stepLabel: "Room temperature", value_num: 72 },
    ]),
    { node: airHandler, stepLabel: "Filters installed", value_num: 1 },
  ]);
  await project.saveResponse(technician, outlets[7], "Airflow", {
    na: true,
    na_reason: "No access",
  });
  return { project, outlets };
}

test("Summary Sheet and Balance", async ({ organisation, technician, openDevice }) => {
  const { project } = await seedProject(organisation, technician);
  const device = await openDevice(technician);
  const { page } = device;

  await downloadProject(page, project.name);
  await openSheet(page, project.name, SYSTEM_NAME);
  await expect(getCell(page, "SD-1")).toBeVisible();
  await device.captureScreen("sheet", { allSizes: true });

  await getCell(page, "SD-3").click();
  await device.captureScreen("sheet-editing", { allSizes: true });
  await page.getByRole("textbox").fill("1,200");
  await device.captureScreen("sheet-invalid-text");
  await page.getByRole("textbox").fill("300");

  await pressButton(page, "Fill");
  await getCell(page, "SD-6").click();
  await device.captureScreen("sheet-fill", { allSizes: true });
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await page.getByRole("switch", { name: "Overwrite" }).click();
  await device.captureScreen("sheet-fill-landscape");
  await page.getByRole("switch", { name: "Overwrite" }).click();
  await page.setViewportSize(PHONE_VIEWPORT);

  await getCell(page, "SD-10").click();
  await pressButton(page, "Fill series");
  await page.getByRole("textbox", { name: "Change per row" }).fill("10");
  await device.captureScreen("sheet-fill-series", { allSizes: true });
  await pressButton(page, "Close");
  await pressButton(page, "Cancel");

  await pressButton(page, "Balance");
  await device.captureScreen("balance-unread");
  await pressButton(page, "Back");

  await page.getByRole("checkbox", { name: "VAV boxes" }).click();
  await device.captureScreen("sheet-wide", { allSizes: true });
  await getCell(page, "VAV-1-02", "Static pressure measured").click();
  await device.captureScreen("sheet-wide-scrolled");
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await device.captureScreen("sheet-editing-landscape");
  await pressButton(page, "Done");
  await device.captureScreen("sheet-landscape");
  await page.setViewportSize(PHONE_VIEWPORT);

  await pressButton(page, "Balance");
  await device.captureScreen("balance", { allSizes: true });
  await page.getByRole("button", { name: /^VAV-1-03, Initial/ }).click();
  await device.captureScreen("balance-editing");
  await pressButton(page, "Back");

  await page.getByRole("checkbox", { name: "Start-up checks" }).click();
  await device.captureScreen("sheet-no-readings");
  await pressButton(page, "Back");
  await openTreeRow(page, "Exhaust");
  await device.captureScreen("sheet-empty");
});

test("Summary Sheet with a conflict, then read-only", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const { project, outlets } = await seedProject(organisation, technician);
  const device = await openDevice(technician);
  const { page } = device;
  await downloadProject(page, project.name);
  await device.goOffline();
  await openSheet(page, project.name, SYSTEM_NAME);
  await getCell(page, "SD-2").click();
  await page.getByRole("textbox").fill("470");
  await page.getByRole("button", { name: "Done" }).click();
  await project.saveResponse(organisation.author, outlets[1], "Airflow", { value_num: 480 });
  await device.goOnline();
  await page.getByRole("button", { name: /^SD-2, .*in conflict/ }).click();
  await device.captureScreen("sheet-conflict");

  await project.submit(technician);
  await expect(page.getByText("Read-only", { exact: true }).last()).toBeVisible();
  await device.captureScreen("sheet-read-only");
});
