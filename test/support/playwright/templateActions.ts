import { expect, type Page } from "@playwright/test";

import { pressButton } from "./controlActions";

/** Starts in the template editor. Adds a required number step with a design value per equipment. */
export async function addNumberStep(
  page: Page,
  step: { label: string; unit: string; tolerance: string },
) {
  await pressButton(page, "Add step");
  await page.getByRole("textbox", { name: "Label" }).fill(step.label);
  await page.getByRole("textbox", { name: "Unit" }).fill(step.unit);
  await page.getByRole("textbox", { name: "Tolerance" }).fill(step.tolerance);
  await pressButton(page, "Add to template");
  await expect(getStepRow(page, step.label)).toBeVisible();
}

export function getStepRow(page: Page, label: string) {
  return page.getByTestId("step-row").filter({ has: page.getByText(label, { exact: true }) });
}
