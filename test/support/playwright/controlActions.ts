import type { Page } from "@playwright/test";

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

export async function pressDialogButton(page: Page, name: string) {
  await page.getByRole("dialog").last().getByRole("button", { name, exact: true }).click();
}

/** Opens the SelectField or SelectPill named fieldName and picks the option labelled optionLabel. */
export async function selectOption(
  page: Page,
  fieldName: string | RegExp,
  optionLabel: string,
): Promise<void> {
  await page.getByRole("button", { name: fieldName }).click();
  await page.getByTestId("option-picker").selectOption({ label: optionLabel });
  await page.getByRole("button", { name: "Done", exact: true }).last().click();
}
