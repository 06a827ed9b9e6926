import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  openTreeRow,
  selectProjectCardAction,
} from "@test/support/playwright/projectActions";
import type { TestOrganisation } from "@test/support/seed/TestOrganisation";

async function createTeam(organisation: TestOrganisation) {
  await organisation.createUser({ display_name: "Marcus Bell", role: "author" });
  await organisation.createUser({ display_name: "Priya Nair" });
  await organisation.createUser({ display_name: "María Guadalupe Fernández de la Torre" });
  const formerMember = await organisation.createUser({ display_name: "Ben Carter" });
  await organisation.author.api.PATCH("/team/{member_id}", {
    params: { path: { member_id: formerMember.id } },
    body: { active: false },
  });
}

test("sign-in", async ({ author, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const emailInput = page.getByRole("textbox", { name: "E-mail" });
  await expect(emailInput).toBeVisible();
  await device.captureScreen("sign-in", { allSizes: true });

  await device.goOffline();
  await emailInput.fill("dana");
  await page.getByRole("button", { name: "Send code" }).click();
  await device.captureScreen("sign-in-offline");

  await device.goOnline();
  await emailInput.fill(`unknown.${author.email}`);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill("4817");
  await device.captureScreen("sign-in-code", { allSizes: true });

  await page.getByRole("textbox", { name: "Code" }).fill("481726");
  await expect(page.getByRole("alert")).toBeVisible();
  await device.captureScreen("sign-in-code-refused");
});

test("settings", async ({ organisation, technician, author, openDevice }) => {
  const template = await organisation.createTemplate();
  for (const name of ["Eastgate Clinic", "Harbor Point Offices"]) {
    const project = await organisation.createProject({ name, assignees: [technician] });
    const system = await project.addNode({ name: "AHU-1" });
    await project.addNode({ parent: system, name: "Diffuser", tag: "SD-1", template });
  }
  const device = await openDevice(technician, { automaticSync: false });
  const { page } = device;
  await device.openTab("Settings");
  await device.captureScreen("settings-empty");
  await page.getByRole("button", { name: "Sign out" }).click();
  await device.captureScreen("settings-sign-out");
  await page.getByRole("button", { name: "Cancel" }).click();

  await device.openTab("Projects");
  await downloadProject(page, "Eastgate Clinic");
  await downloadProject(page, "Harbor Point Offices");
  await openProject(page, "Harbor Point Offices");
  await openTreeRow(page, "SD-1");
  await page.getByRole("textbox", { name: /^Airflow/ }).fill("450");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await device.restartApp();
  await device.openTab("Settings");
  await device.captureScreen("settings", { allSizes: true });

  await page.getByRole("button", { name: "Remove Eastgate Clinic" }).click();
  await device.captureScreen("settings-remove");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Remove Harbor Point Offices" }).click();
  await device.captureScreen("settings-remove-blocked");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await device.captureScreen("settings-sign-out-unsynced");

  await author.api.PATCH("/team/{member_id}", {
    params: { path: { member_id: technician.id } },
    body: { active: false },
  });
  await device.setFreeByteCount(150_000_000);
  await device.restartApp();
  await device.openTab("Sync");
  await page.getByRole("button", { name: "Sync now" }).click();
  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  await device.captureScreen("sync-session-expired");
  await device.openTab("Projects");
  await device.captureScreen("projects-session-expired");
  await device.openTab("Settings");
  await device.captureScreen("settings-warnings");
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await device.captureScreen("sign-in-again");
});

test("team", async ({ organisation, author, openDevice }) => {
  const device = await openDevice(author);
  const { page } = device;
  await device.openTab("Settings");
  await device.captureScreen("settings-author");
  await device.captureScreenDuringRequest("**/team", "team-loading", () =>
    page.getByRole("button", { name: /^Team/ }).click(),
  );
  await expect(page.getByText("It’s just you so far")).toBeVisible();
  await device.captureScreen("team-empty");

  await createTeam(organisation);
  await page.getByRole("button", { name: "Back" }).click();
  await device.goOffline();
  await page.getByRole("button", { name: /^Team/ }).click();
  await device.captureScreen("team-offline");
  await device.goOnline();
  await expect(page.getByText("Priya Nair")).toBeVisible();
  await device.captureScreen("team", { allSizes: true });

  await page.getByRole("button", { name: /^Ben Carter/ }).click();
  await device.captureScreen("team-member-deactivated");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^Priya Nair/ }).click();
  await device.captureScreen("team-member");
  await page.getByRole("button", { name: "Deactivate", exact: true }).click();
  await device.captureScreen("team-deactivate");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByPlaceholder("Search name or e-mail").fill("Zoe");
  await device.captureScreen("team-no-match");
  await page.getByRole("button", { name: "Invite someone" }).click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Zoe Adams");
  await page.getByRole("textbox", { name: "E-mail", exact: true }).fill(author.email);
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await device.captureScreen("team-invite", { allSizes: true });
});

test("recovery from a render error", async ({ author, openDevice }) => {
  const device = await openDevice(author);
  const { page } = device;
  await page.route("**/team", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { members: null } }),
  );
  await device.openTab("Settings");
  await page.getByRole("button", { name: /^Team/ }).click();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await device.captureScreen("crash");
});

test("assign", async ({ organisation, author, openDevice }) => {
  const project = await organisation.createProject();
  const device = await openDevice(author);
  const { page } = device;
  await selectProjectCardAction(page, project.name, "Assign");
  await expect(page.getByText("No technicians yet")).toBeVisible();
  await device.captureScreen("assign-empty");

  await page.getByRole("button", { name: "Close" }).click();
  await createTeam(organisation);
  await selectProjectCardAction(page, project.name, "Assign");
  await page.getByRole("checkbox", { name: "Priya Nair" }).click();
  await device.captureScreen("assign", { allSizes: true });

  await device.goOffline();
  await page.getByRole("button", { name: "Save assignment" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await device.captureScreen("assign-offline");
});

test("project form", async ({ organisation, author, openDevice }) => {
  const project = await organisation.createProject();
  const device = await openDevice(author);
  const { page } = device;
  await page.getByRole("button", { name: "New project" }).click();
  await device.captureScreen("project-form", { allSizes: true });

  await page.getByRole("button", { name: "Close" }).click();
  await selectProjectCardAction(page, project.name, "Edit details");
  await device.goOffline();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("");
  await page.getByRole("button", { name: "Save changes" }).click();
  await device.captureScreen("project-form-invalid");

  await page.getByRole("button", { name: "Close" }).click();
  await device.captureScreen("project-form-discard");
});
