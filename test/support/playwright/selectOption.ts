import type { Page } from "@playwright/test";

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
