import { expect, type Page } from "@playwright/test";

export async function selectStepMenuAction(page: Page, stepLabel: string, actionLabel: string) {
  await page.getByRole("button", { name: `More actions for ${stepLabel}`, exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: actionLabel, exact: true }).click();
}

/** Takes one photo with the open camera, and closes it. */
export async function capturePhoto(page: Page) {
  await page.getByRole("button", { name: "Capture photo" }).click();
  await expect(page.getByText("Photo saved")).toBeVisible();
  await page.getByRole("button", { name: "Done", exact: true }).click();
}

export async function reportDeficiency(page: Page, stepLabel: string, description: string) {
  await selectStepMenuAction(page, stepLabel, "Report deficiency");
  await page.getByRole("textbox", { name: "Description" }).fill(description);
  await page.getByRole("button", { name: "Save deficiency" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
