import { expect, type Locator, type Page } from "@playwright/test";

import { openProject, openTreeRow } from "./projectActions";

/** Starts on the Projects tab, with the project downloaded. */
export async function openSheet(page: Page, projectName: string, systemName: string) {
  await openProject(page, projectName);
  await openTreeRow(page, systemName);
  await expect(page.getByRole("heading", { name: "Summary sheet" })).toBeVisible();
}

/** An editable cell. column is the step's label and the column's title: "Airflow measured". */
export function getCell(page: Page, rowLabel: string, column = "Airflow measured"): Locator {
  return page.getByRole("button", { name: `${rowLabel}, ${column}:` });
}

/** Types each value and presses Enter, without touching the input, as a keypad user does. */
export async function typeColumn(page: Page, values: readonly (number | string)[]) {
  for (const value of values) {
    await expect(page.getByRole("textbox")).toBeFocused();
    await page.keyboard.type(String(value));
    await page.keyboard.press("Enter");
  }
}

export async function moveMouseTo(page: Page, target: Locator) {
  const box = (await target.boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 5 });
}
