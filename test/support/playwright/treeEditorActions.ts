import { expect, type Page } from "@playwright/test";

import { selectOption } from "./controlActions";

interface NodeFormInput {
  kind?: "System" | "Equipment" | "Point";
  name?: string;
  tag?: string;
  lastTag?: string;
  template?: string;
  /** The design value of the step labelled "Airflow". */
  airflow?: string;
}

/** Fills the open "Add to the project" sheet and saves it. */
export async function submitAddForm(page: Page, input: NodeFormInput) {
  const sheet = page.getByRole("dialog", { name: "Add to the project" });
  if (input.kind) await sheet.getByRole("radio", { name: input.kind }).click();
  await sheet.getByRole("textbox", { name: "Name" }).fill(input.name ?? "");
  await sheet.getByRole("textbox", { name: "Tag", exact: true }).fill(input.tag ?? "");
  await sheet.getByRole("textbox", { name: "Last tag" }).fill(input.lastTag ?? "");
  if (input.template) await selectOption(page, /^Template/, input.template);
  if (input.airflow) await sheet.getByRole("textbox", { name: "Airflow" }).fill(input.airflow);
  await sheet.getByRole("button", { name: /^Add/ }).click();
  await expect(sheet).toBeHidden();
}

/** Adds to the level that the tree editor shows. */
export async function addNodes(page: Page, input: NodeFormInput) {
  await page.getByRole("button", { name: "Add", exact: true }).click();
  await submitAddForm(page, input);
}

export async function openEditorRow(page: Page, title: string) {
  await page.getByTestId(`editor-row-${title}`).click();
}
