import { expect, type Page } from "@playwright/test";

import { openProject, openTreeRow } from "./projectActions";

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

/** Enters a text in the Airflow step of each item. Starts and ends on the Projects tab. */
export async function enterAirflow(
  page: Page,
  projectName: string,
  textsByItemTitle: Record<string, string>,
) {
  await openProject(page, projectName);
  for (const [title, text] of Object.entries(textsByItemTitle)) {
    await openTreeRow(page, title);
    await page.getByRole("textbox", { name: "Airflow" }).fill(text);
    await page.getByRole("button", { name: "Back" }).click();
  }
  await page.getByRole("button", { name: "Back" }).click();
}
