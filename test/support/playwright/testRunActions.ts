import { expect, type Page } from "@playwright/test";

/** The HTMLMediaElement.readyState of a playing video. */
const HAVE_ENOUGH_DATA = 4;

export async function selectStepMenuAction(page: Page, stepLabel: string, actionLabel: string) {
  await page.getByRole("button", { name: `More actions for ${stepLabel}`, exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: actionLabel, exact: true }).click();
}

export async function pressShutter(page: Page) {
  // The browser build of expo-camera reports readiness before its video has a frame.
  await expect(page.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  await page.getByRole("button", { name: "Capture photo" }).click();
  await expect(page.getByText("Photo saved")).toBeVisible();
}

/** Takes one photo with the open camera, and closes it. */
export async function capturePhoto(page: Page) {
  await pressShutter(page);
  await page.getByRole("button", { name: "Done", exact: true }).click();
}

export async function reportDeficiency(page: Page, stepLabel: string, description: string) {
  await selectStepMenuAction(page, stepLabel, "Report deficiency");
  await page.getByRole("textbox", { name: "Description" }).fill(description);
  await page.getByRole("button", { name: "Save deficiency" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
