import type { Page } from "@playwright/test";

import { expect, test as base } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  openTreeRow,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";

const STEPS = Array.from({ length: 200 }, (_, index) => ({ label: `Reading ${index + 1}` }));

const test = base.extend<{ treePage: Page }>({
  /** Shows the tree of a project whose one item has 200 steps and a deficiency on step 150. */
  treePage: async ({ organisation, technician, openDevice }, use) => {
    const template = await organisation.createTemplate({ steps: STEPS });
    const project = await organisation.createProject({ assignees: [technician] });
    const node = await project.addNode({ kind: "equipment", name: "AHU-1", template });
    await project.saveResponse(technician, node, "Reading 150", {
      deficiency_status: "open",
      deficiency_description: "Sensor is missing",
    });
    const { page } = await openDevice(technician);
    await downloadProject(page, project.name);
    await openProject(page, project.name);
    await use(page);
  },
});

test("Enter moves through 20 readings of a 200-step item", async ({ treePage: page }) => {
  await openTreeRow(page, "AHU-1");
  await page.getByRole("textbox", { name: "Reading 1", exact: true }).focus();

  for (const { label } of STEPS.slice(0, 20)) {
    await expect(page.getByRole("textbox", { name: label, exact: true })).toBeFocused();
    await page.keyboard.type("42\n");
  }

  await expect(page.getByText("20 of 200 steps", { exact: true }).last()).toBeVisible();
});

test("the list scrolls to a highlighted step far down a 200-step item", async ({
  treePage: page,
}) => {
  await selectProjectMenuAction(page, "Deficiencies");
  await page.getByRole("button", { name: "Open AHU-1, Reading 150" }).click();

  await expect(page.getByTestId("step-Reading 150")).toBeInViewport({ ratio: 1 });
});
