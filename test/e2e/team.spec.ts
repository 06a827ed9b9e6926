import { expect, test } from "@test/support/playwright/fixtures";
import type { TestDevice } from "@test/support/playwright/TestDevice";
import { createEmailAddress } from "@test/support/seed/TestOrganisation";

async function openTeam(device: TestDevice) {
  await device.openTab("Settings");
  await device.page.getByRole("button", { name: /^Team/ }).click();
  return device.page;
}

test("an invited technician signs in to the author's organisation", async ({
  author,
  openDevice,
}) => {
  const email = createEmailAddress("Priya");
  const page = await openTeam(await openDevice(author));

  await page.getByRole("button", { name: "Invite someone" }).click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Priya Nair");
  await page.getByRole("textbox", { name: "E-mail", exact: true }).fill(email);
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(
    page.getByRole("button", { name: `Priya Nair, ${email}, Technician` }),
  ).toBeVisible();
  const invitedDevice = await openDevice({ email });

  await expect(invitedDevice.page.getByText(author.org_name)).toBeVisible();
});

test("a technician who is made an author gets the Templates tab", async ({
  author,
  technician,
  openDevice,
}) => {
  const technicianDevice = await openDevice(technician);
  const page = await openTeam(await openDevice(author));

  await page.getByRole("button", { name: /^Sam Okafor/ }).click();
  await page.getByRole("radio", { name: "Author" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /^Sam Okafor.*Author$/ })).toBeVisible();
  await technicianDevice.restartApp();

  await expect(technicianDevice.page.getByRole("tab", { name: "Templates" })).toBeVisible();
});

test("a deactivated technician is refused by the server", async ({
  author,
  technician,
  openDevice,
}) => {
  const page = await openTeam(await openDevice(author));

  await page.getByRole("button", { name: /^Sam Okafor/ }).click();
  await page.getByRole("button", { name: "Deactivate", exact: true }).click();
  await page.getByTestId("confirmation-dialog").getByRole("button", { name: "Deactivate" }).click();
  await expect(page.getByRole("button", { name: /^Sam Okafor.*Deactivated$/ })).toBeVisible();

  await expect(technician.api.GET("/projects")).rejects.toThrow("401");
});

test("the last author cannot become a technician", async ({ author, openDevice }) => {
  const page = await openTeam(await openDevice(author));

  await page.getByRole("button", { name: /^Dana Whitfield/ }).click();
  await page.getByRole("radio", { name: "Technician" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Become a technician" }).click();

  await expect(page.getByRole("alert")).toContainText("at least one active plan author");
});
