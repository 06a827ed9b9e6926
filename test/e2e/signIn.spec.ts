import type { Page } from "@playwright/test";

import { expect, test } from "@test/support/playwright/fixtures";

async function requestCode(page: Page, email: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

test("a refused code shows an inline error, and the right one still signs in", async ({
  author,
  openDevice,
  server,
}) => {
  const { page } = await openDevice();
  await requestCode(page, author.email);
  const code = await server.mailbox.waitForSignInCode(author.email);

  await page.getByRole("textbox", { name: "Code" }).fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.");
  await page.keyboard.type(code);

  await expect(page.getByRole("heading", { name: "Projects", exact: true })).toBeVisible();
});

test("without a session or a connection, the app says Connect to sign in", async ({
  openDevice,
}) => {
  const device = await openDevice();

  await device.goOffline();
  await device.restartApp();

  await expect(device.page.getByText("Connect to sign in")).toBeVisible();
});

test("with a session and no connection, the app opens the cached projects", async ({
  organisation,
  technician,
  openDevice,
}) => {
  const project = await organisation.createProject({ assignees: [technician] });
  const device = await openDevice(technician);
  await expect(device.page.getByText(project.name)).toBeVisible();

  await device.goOffline();
  await device.restartApp();

  await expect(device.page.getByText(project.name)).toBeVisible();
});

test("after the server ends the session, signing in again resumes sync", async ({
  organisation,
  author,
  technician,
  openDevice,
  server,
}) => {
  const device = await openDevice(technician);
  const { page } = device;
  const params = { path: { member_id: technician.id } };
  await author.api.PATCH("/team/{member_id}", { params, body: { active: false } });
  await author.api.PATCH("/team/{member_id}", { params, body: { active: true } });
  const project = await organisation.createProject({ assignees: [technician] });
  await device.restartApp();

  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("button", { name: "Send code" }).click();
  const code = await server.mailbox.waitForSignInCode(technician.email);
  await page.getByRole("textbox", { name: "Code" }).fill(code);

  await expect(page.getByText(project.name, { exact: true })).toBeVisible();
  await expect(page.getByText("Sign in again to sync")).toHaveCount(0);
});
