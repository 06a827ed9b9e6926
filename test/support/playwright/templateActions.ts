import { Buffer } from "node:buffer";

import { expect, type Page } from "@playwright/test";

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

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

/** Starts on the import screen. */
export async function chooseScheduleFile(page: Page, lines: string[], buttonName = "Choose file") {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const buffer = Buffer.from(lines.join("\r\n"));
  await (await chooser).setFiles({ name: "VAV schedule.csv", mimeType: "text/csv", buffer });
}
