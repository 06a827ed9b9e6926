import { selectOption } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import { seedThreeOutlets } from "@test/support/seed/seedThreeOutlets";
import { AIRFLOW_STEP, type TestOrganisation } from "@test/support/seed/TestOrganisation";
import { getStep } from "@test/support/seed/TestProject";
import type { TestUser } from "@test/support/seed/TestUser";

async function seedOffice(organisation: TestOrganisation, technician: TestUser) {
  const check = { label: "Damper moves freely", input: "check", required: true } as const;
  const template = await organisation.createTemplate({
    name: "Air outlet",
    steps: [check, AIRFLOW_STEP],
  });
  const project = await organisation.createProject({
    site: "220 Quay Street",
    assignees: [technician],
  });
  const systems = await project.addNodes([
    { name: "AHU-1 supply air" },
    { name: "AHU-2 supply air" },
    { name: "Toilet and kitchen exhaust, levels 1 to 4" },
  ]);
  const boxes = await project.addNodes(
    ["Open office", "Conference", "Reception"].map((name, index) => ({
      parent: systems[index >> 1],
      name,
      tag: `VAV-1-0${index + 1}`,
      template,
      designValues: { Airflow: 1200 },
    })),
  );
  const outlets = await project.addNodes(
    boxes.flatMap((parent) =>
      [1, 2, 3, 4].map((number) => ({
        parent,
        name: "Supply diffuser",
        tag: `SD-${number}`,
        template,
        designValues: { Airflow: 300 },
      })),
    ),
  );
  await project.saveResponses(technician, [
    ...[305, 258, 270].map((value_num, index) => ({
      node: outlets[index]!,
      stepLabel: "Airflow",
      value_num,
    })),
    ...[0, 2].map((index) => ({ node: outlets[index]!, stepLabel: check.label, value_num: 1 })),
    {
      node: outlets[1]!,
      stepLabel: check.label,
      deficiency_status: "open",
      deficiency_description: "Damper is seized",
    },
  ]);
  return { project, template };
}

test("projects and tree of a technician", async ({ organisation, technician, openDevice }) => {
  const device = await openDevice(technician, { automaticSync: false });
  const { page } = device;
  await expect(page.getByRole("button", { name: "Check again" })).toBeEnabled();
  await device.captureScreen("projects-empty");

  const { project } = await seedOffice(organisation, technician);
  await organisation.createProject({
    name: "Millbrook School",
    site: "9 Orchard Lane",
    work_type: "commissioning",
    assignees: [technician],
  });
  await organisation.createProject({
    name: "Westgate Library",
    site: "14 Alder Road",
    work_type: "startup",
    assignees: [technician],
  });
  await page.getByRole("button", { name: "Check again" }).click();
  await device.captureScreenDuringRequest("**/bundle*", "projects-downloading", () =>
    page.getByRole("button", { name: `Download ${project.name}` }).click(),
  );
  await expect(page.getByText("Up to date")).toBeVisible();
  await device.captureScreen("projects-notices");
  await device.restartApp();
  await expect(page.getByText("Up to date")).toBeVisible();
  await device.goOffline();
  await device.captureScreen("projects", { allSizes: true });
  await page.getByRole("button", { name: "Download Millbrook School" }).click();
  await device.captureScreen("projects-download-stopped");
  await page.getByPlaceholder("Search name or site").fill("clinic");
  await device.captureScreen("projects-no-match");
  await page.getByRole("button", { name: "Clear filters" }).click();

  await openProject(page, project.name);
  await device.captureScreen("tree", { allSizes: true });
  await page.getByRole("checkbox", { name: "Out of tolerance" }).click();
  await device.captureScreen("tree-filtered");
  await page.getByPlaceholder("Search name or tag").fill("pump");
  await device.captureScreen("tree-no-match");
  await page.getByRole("button", { name: "Submit" }).click();
  await expect(page.getByText("required steps still open")).toBeVisible();
  await device.captureScreen("submit-blocked");
});

test("submit, return and plan update", async ({ organisation, author, technician, openDevice }) => {
  const { project, template, saveAirflows } = await seedThreeOutlets(organisation, technician);
  await saveAirflows(505, 430, 450);
  const device = await openDevice(technician);
  const { page } = device;
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await device.goOffline();
  await page.getByRole("button", { name: "Submit" }).click();
  await device.captureScreen("submit-ready");
  await page.getByRole("button", { name: "Submit project" }).click();
  await expect(page.getByText("Submit queued")).toBeVisible();
  await device.captureScreen("tree-submit-queued");
  await device.goOnline();
  await expect(page.getByText("Submitted for review")).toBeVisible();
  await device.captureScreen("tree-read-only");

  await author.api.POST("/projects/{project_id}/return", {
    params: { path: { project_id: project.id } },
    body: { comment: "SD-2 is still low. Check the flex duct and read it again." },
  });
  const nextTemplate = await organisation.saveTemplateVersion(template, [
    { ...AIRFLOW_STEP, step_key: getStep(template, "Airflow").step_key, tolerance_pct: 5 },
    { label: "Photo of outlet", input: "photo", required: true },
  ]);
  await project.updateTemplate(nextTemplate);
  await expect(page.getByRole("button", { name: "See changes" })).toBeVisible();
  await device.captureScreen("tree-returned");
  await page.getByRole("button", { name: "See changes" }).click();
  await device.captureScreen("plan-update");
});

test("projects and tree editor of an author", async ({
  organisation,
  author,
  technician,
  openDevice,
}) => {
  const device = await openDevice(author);
  const { page } = device;
  await expect(page.getByText("Start with a template")).toBeVisible();
  await device.captureScreen("projects-first-use");

  const { project } = await seedOffice(organisation, technician);
  await organisation.createProject({ name: "Eastgate Clinic", work_type: "startup" });
  await downloadProject(page, project.name);
  await device.captureScreen("projects-author");
  await openProject(page, project.name);
  await page.getByRole("button", { name: "Project menu" }).click();
  await device.captureScreen("tree-menu");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).last().click();
  await selectProjectMenuAction(page, "Edit equipment");
  await page.getByTestId("editor-row-AHU-1 supply air").click();
  await device.captureScreen("tree-editor", { allSizes: true });

  await page.getByRole("button", { name: "Actions for VAV-1-01" }).click();
  await device.captureScreen("tree-editor-menu");
  await page.getByRole("button", { name: "Delete" }).click();
  await device.captureScreen("tree-editor-delete");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Actions for VAV-1-01" }).click();
  await page.getByRole("button", { name: "Move to" }).click();
  await device.captureScreen("tree-editor-move");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).last().click();

  await page.getByRole("button", { name: "Actions for VAV-1-01" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Edit" }).click();
  await device.captureScreen("tree-editor-edit");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).last().click();
  await page.getByRole("button", { name: "Actions for VAV-1-01" }).click();
  await page.getByRole("button", { name: "Duplicate" }).click();
  await device.captureScreen("tree-editor-duplicate");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).last().click();

  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await device.captureScreen("tree-editor-selection");
  await page.getByRole("button", { name: "Edit 2 selected" }).click();
  await page.getByRole("button", { name: "Add inside each" }).click();
  await page.getByRole("textbox", { name: "Tag", exact: true }).fill("RG-1");
  await page.getByRole("textbox", { name: "Last tag" }).fill("RG-4");
  await selectOption(page, /^Template/, "Air outlet");
  await device.captureScreen("tree-editor-add", { allSizes: true });
});

test("a project without equipment", async ({ organisation, author, openDevice }) => {
  const project = await organisation.createProject();
  const device = await openDevice(author);
  const { page } = device;
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await device.captureScreen("tree-empty");
  await selectProjectMenuAction(page, "Edit equipment");
  await device.captureScreen("tree-editor-empty");
});
