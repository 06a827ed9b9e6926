import { pressButton, selectOption } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import { chooseScheduleFile } from "@test/support/playwright/scheduleImportActions";
import { getStepRow } from "@test/support/playwright/templateActions";

const LONG_NAME = "Laboratory fume hood face velocity and sash position survey, with tracer gas";
const SCHEDULE_HEADER = "Served by,Tag,Room,Max CFM,Min CFM";

test("template list and starters", async ({ organisation, author, openDevice }) => {
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await expect(page.getByText("Add your first template")).toBeVisible();
  await device.captureScreen("templates-empty");
  await pressButton(page, "Browse starter templates");
  for (const name of ["Air outlet", "VAV box", "Pump startup", "Lighting inventory"]) {
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await pressButton(page, "Show the steps of Air outlet");
  await device.captureScreen("starter-templates", { allSizes: true });
  await organisation.createTemplate({ name: LONG_NAME, work_type: "commissioning" });
  await pressButton(page, "Add 4 templates");
  await expect(page.getByTestId("template-VAV box")).toBeVisible();
  await device.captureScreen("templates", { allSizes: true });
  await pressButton(page, "Actions for Air outlet");
  await device.captureScreen("templates-menu");
  await pressButton(page, "Archive");
  await device.captureScreen("templates-archive");
  await page.getByTestId("confirmation-dialog").getByRole("button", { name: "Archive" }).click();
  await page.getByRole("checkbox", { name: "Archived · 1" }).click();
  await pressButton(page, "Air outlet");
  await device.captureScreen("template-editor-archived");
  await pressButton(page, "Close");
  await device.goOffline();
  await page.getByPlaceholder("Search templates").fill("boiler");
  await device.captureScreen("templates-offline-no-match");
  await pressButton(page, "Starter templates");
  await device.captureScreen("starter-templates-offline");
});

test("new template", async ({ author, openDevice }) => {
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await pressButton(page, "New template");
  await pressButton(page, "Save");
  await device.captureScreen("template-editor-errors");
  await pressButton(page, "Add step");
  await device.captureScreen("step-sheet-new", { allSizes: true });
  await pressButton(page, "Choose unit");
  await device.captureScreen("step-sheet-units");
  await page.getByRole("checkbox", { name: "CFM" }).click();
  await page.getByRole("radio", { name: "Choice" }).click();
  await pressButton(page, "Add to template");
  await device.captureScreen("step-sheet-errors");
  await page.getByRole("textbox", { name: "Label" }).fill("Damper position");
  await page.getByRole("textbox", { name: "Options" }).fill("Open\nClosed");
  await pressButton(page, "Add to template");
  await pressButton(page, "Close");
  await device.captureScreen("template-editor-leave");
  await pressButton(page, /^Keep as a draft/);
  await device.captureScreen("templates-draft");
});

test("editing a template that projects use", async ({ organisation, author, openDevice }) => {
  const template = await organisation.addStarterTemplate("air_outlet");
  for (const name of ["Harbor Point Offices", "Eastgate Clinic"]) {
    const project = await organisation.createProject({ name });
    await project.addNode({ name: "EF-1", kind: "equipment", template });
  }
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Templates");
  await pressButton(page, "Air outlet");
  await expect(getStepRow(page, "Airflow")).toBeVisible();
  await device.captureScreen("template-editor", { allSizes: true });
  await getStepRow(page, "Airflow from velocity").click();
  await page.getByRole("textbox", { name: "Factor" }).scrollIntoViewIfNeeded();
  await device.captureScreen("step-sheet-calculation");
  await pressButton(page, "Close");
  await getStepRow(page, "Airflow").click();
  await page.getByRole("textbox", { name: "Unit" }).fill("L/s");
  await device.captureScreen("step-sheet-new-key");
  await selectOption(page, /^Kind of tolerance/, "Lower and upper percent");
  await page.getByRole("textbox", { name: "Allowed above design" }).fill("10");
  await page.getByRole("button", { name: /^Position/ }).scrollIntoViewIfNeeded();
  await device.captureScreen("step-sheet-more-options");
  await pressButton(page, "Apply");
  await organisation.saveTemplateVersion(template, template.latest_version.steps.slice(0, -1));
  await pressButton(page, "Save");
  await expect(page.getByText("Another author saved version 2 first")).toBeVisible();
  await device.captureScreen("template-editor-conflict");
  await pressButton(page, "Compare");
  await device.captureScreen("template-editor-compare");
  await pressButton(page, "Save mine as version 3");
  await expect(page.getByText("Version 3 saved")).toBeVisible();
  await device.captureScreen("template-editor-offer", { allSizes: true });
  await pressButton(page, "Not now");
  await device.openTab("Projects");
  await downloadProject(page, "Eastgate Clinic");
  await openProject(page, "Eastgate Clinic");
  await selectProjectMenuAction(page, "Template versions");
  await expect(page.getByText("Version 1", { exact: true })).toBeVisible();
  await device.captureScreen("project-templates");
  await pressButton(page, /Version 3 available/);
  await device.captureScreen("project-templates-changes");
});

test("schedule import", async ({ organisation, author, openDevice }) => {
  const template = await organisation.addStarterTemplate("vav_box");
  const project = await organisation.createProject();
  const parent = await project.addNode({ name: "AHU-1" });
  const designValues = { "Maximum airflow": 1200, "Minimum airflow": 375 };
  await project.addNode({ parent, name: "Lobby", tag: "VAV-1-01", template, designValues });
  const device = await openDevice(author);
  const { page } = device;
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await selectProjectMenuAction(page, "Import schedule");
  await device.captureScreen("import-file", { allSizes: true });
  await chooseScheduleFile(page, [SCHEDULE_HEADER, 'AHU-1,VAV-1-01,"Lobby']);
  await expect(page.getByText("This file can’t be imported")).toBeVisible();
  await device.captureScreen("import-unreadable");
  const invalidRows = [
    "AHU-1,VAV-1-01,Lobby,590 L/s,375",
    "AHU-1,VAV-1-01,Café,640,see note",
    "AHU-1,,Store,300,90",
  ];
  await chooseScheduleFile(page, [SCHEDULE_HEADER, ...invalidRows], "Choose another file");
  await selectOption(page, /^Template:/, "VAV box");
  await device.captureScreen("import-columns", { allSizes: true });
  await page.getByRole("button", { name: /^Decimal separator/ }).scrollIntoViewIfNeeded();
  await device.captureScreen("import-design-columns");
  await pressButton(page, "Preview");
  await device.captureScreen("import-problems");
  await chooseScheduleFile(page, [
    SCHEDULE_HEADER,
    "AHU-1,VAV-1-01,Lobby,1250,375",
    "AHU-1,VAV-1-02,Café,640,200",
    "AHU-2,VAV-2-01,Open office,1800,540",
    "Total,,,3690,1115",
  ]);
  await pressButton(page, "Preview");
  await device.captureScreen("import-preview", { allSizes: true });
});
