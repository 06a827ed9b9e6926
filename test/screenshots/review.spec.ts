import { randomUUID } from "node:crypto";

import type { ResponseContent } from "@/domain/entities";
import { pressButton, pressDialogButton } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import { selectProjectCardAction } from "@test/support/playwright/projectActions";
import {
  getReadingRow,
  openReview,
  selectReviewFilter,
} from "@test/support/playwright/reviewActions";
import { AIRFLOW_STEP, type TestOrganisation } from "@test/support/seed/TestOrganisation";
import type { TestUser } from "@test/support/seed/TestUser";

async function seedSubmittedProject(organisation: TestOrganisation, technician: TestUser) {
  const template = await organisation.createTemplate({
    steps: [{ ...AIRFLOW_STEP, records_initial: true }],
  });
  const boxTemplate = await organisation.createTemplate({
    name: "VAV box",
    steps: [
      { ...AIRFLOW_STEP, label: "Maximum airflow" },
      { ...AIRFLOW_STEP, label: "Reheat water flow", unit: "GPM" },
      { label: "Damper travels fully open and closed without binding", input: "check" },
      { label: "Make and model", input: "text" },
    ],
  });
  const project = await organisation.createProject({ assignees: [technician] });
  const [first, second, removed] = await project.addNodes(
    ["AHU-1 supply air", "AHU-2 supply air", "Kitchen exhaust"].map((name) => ({ name })),
  );
  const box = await project.addNode({
    parent: first,
    name: "Open office north",
    tag: "VAV-1-01",
    template: boxTemplate,
    designValues: { "Maximum airflow": 1300 },
  });
  const outlets = await project.addNodes(
    [box, box, box, second, removed].map((parent, index) => ({
      parent,
      name: "Supply diffuser",
      tag: `SD-${index + 1}`,
      template,
      designValues: { Airflow: [500, 500, 300, 1200, 800][index]! },
    })),
  );
  const contents: Partial<ResponseContent>[] = [
    { value_num: 450 },
    { value_num: 395, initial_num: 310 },
    { value_num: 250, photo_ids: [randomUUID()] },
    { value_num: 1210, deficiency_status: "corrected", deficiency_description: "Loose actuator" },
    { value_num: 790 },
  ];
  await project.saveResponses(technician, [
    { node: box, stepLabel: "Maximum airflow", value_num: 1265 },
    { node: box, stepLabel: "Reheat water flow", na: true, na_reason: "Electric reheat" },
    { node: box, stepLabel: "Make and model", value_text: "Corvane SDV 12" },
    ...outlets.map((node, index) => ({ node, stepLabel: "Airflow", ...contents[index] })),
  ]);
  await project.saveResponse(technician, outlets[1]!, "Airflow", {
    value_num: 430,
    initial_num: 310,
    note: "Damper fully open",
    deficiency_status: "open",
    deficiency_description: "Flex duct is kinked above the sprinkler main.",
    photo_ids: [randomUUID()],
  });
  await project.deleteNode(removed!);
  await project.deleteNode(await project.addNode({ name: "Garage exhaust" }));
  await project.submit(technician);
  return { project, lateOutlet: outlets[3]! };
}

test("Review of a submitted project", async ({ organisation, author, technician, openDevice }) => {
  const { project, lateOutlet } = await seedSubmittedProject(organisation, technician);
  const device = await openDevice(author);
  const { page } = device;
  await openReview(page, project.name);
  await device.captureScreen("review", { allSizes: true });

  await project.saveResponse(technician, lateOutlet, "Airflow", { value_num: 1380 });
  await selectReviewFilter(page, "Out of tolerance");
  await expect(page.getByText("1 answer arrived late")).toBeVisible();
  await device.captureScreen("review-out-of-tolerance", { allSizes: true });

  await getReadingRow(page, "SD-2").click();
  await expect(page.getByText("395 CFM")).toBeAttached();
  await device.captureScreen("review-reading", { allSizes: true });
  await pressDialogButton(page, "Close");

  await selectReviewFilter(page, "Incomplete");
  await expect(page.getByText("Every item is complete")).toBeVisible();
  await device.captureScreen("review-no-match");

  await selectReviewFilter(page, "Deleted equipment");
  await expect(getReadingRow(page, "SD-5")).toBeVisible();
  await device.captureScreen("review-deleted");
});

test("Review's actions", async ({ organisation, author, technician, openDevice }) => {
  const { project } = await seedSubmittedProject(organisation, technician);
  const device = await openDevice(author);
  const { page } = device;
  await openReview(page, project.name);

  await pressButton(page, "Return");
  await device.captureScreen("review-return");
  await pressDialogButton(page, "Close");

  await pressButton(page, "Share");
  await device.captureScreen("review-share");
  const json = { id: randomUUID(), format: "pdf", status: "running", progress_percent: 62 };
  await page.route("**/reports/*", async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  await page.getByRole("button", { name: "PDF report" }).click();
  await expect(page.getByText("62%")).toBeVisible();
  await device.captureScreen("review-share-progress");
  json.status = "failed";
  await expect(page.getByText("The PDF report is not ready")).toBeVisible();
  await device.captureScreen("review-share-failed");
  await pressDialogButton(page, "Close");

  await pressButton(page, "Mark complete");
  await device.captureScreen("review-complete-confirmation");
  await pressDialogButton(page, "Mark complete");
  await expect(page.getByRole("button", { name: "Reopen" })).toBeVisible();
  await device.captureScreen("review-complete", { allSizes: true });
});

test("Review before any reading", async ({ organisation, author, openDevice }) => {
  const project = await organisation.createProject();
  const device = await openDevice(author);
  const { page } = device;
  await openReview(page, project.name);
  await device.captureScreen("review-empty");

  const template = await organisation.addStarterTemplate("air_outlet");
  await project.addNode({ name: "Lobby", tag: "SD-1", kind: "equipment", template });
  await expect(getReadingRow(page, "SD-1")).toBeVisible();
  await device.goOffline();
  await device.captureScreen("review-stale");

  await pressButton(page, "Back");
  await selectProjectCardAction(page, project.name, "Review");
  await expect(page.getByText("Connect to review")).toBeVisible();
  await device.captureScreen("review-offline");
});
