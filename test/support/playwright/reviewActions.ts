import { expect, type Locator, type Page } from "@playwright/test";

import { selectProjectCardAction } from "./projectActions";

/** Starts on an author's Projects tab, with the project not downloaded. */
export async function openReview(page: Page, projectName: string) {
  await selectProjectCardAction(page, projectName, "Review");
  await expect(page.getByRole("checkbox", { name: "All", exact: true })).toBeVisible();
}

/** The row's accessible name goes on with the value, the verdict, the marks and the remarks. */
export function getReadingRow(page: Page, itemTitle: string, stepLabel = "Airflow"): Locator {
  return page.getByRole("button", { name: `${itemTitle}, ${stepLabel},` });
}

export async function selectReviewFilter(page: Page, label: string) {
  await page.getByRole("checkbox", { name: new RegExp(`^${label}( ·|$)`) }).click();
}
