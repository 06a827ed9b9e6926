import { expect, type Page } from "@playwright/test";

/** Starts on the Projects tab. */
export async function downloadProject(page: Page, projectName: string) {
  await page.getByRole("button", { name: `Download ${projectName}` }).click();
  await expect(page.getByTestId(`project-${projectName}`).getByText("Up to date")).toBeVisible();
}

/** Starts on the Projects tab, with the project downloaded. */
export async function openProject(page: Page, projectName: string) {
  await page.getByRole("button", { name: projectName, exact: true }).click();
  await expect(page.getByRole("button", { name: "Project menu" })).toBeVisible();
}

export async function openTreeRow(page: Page, title: string) {
  await page.getByTestId(`tree-row-${title}`).click();
}

export async function selectProjectMenuAction(page: Page, label: string) {
  await page.getByRole("button", { name: "Project menu" }).click();
  await page.getByRole("dialog").getByRole("button", { name: label }).click();
}

/** Starts on an author's Projects tab, with the project not downloaded. */
export async function selectProjectCardAction(page: Page, projectName: string, label: string) {
  await page.getByRole("button", { name: projectName, exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: label }).click();
}
