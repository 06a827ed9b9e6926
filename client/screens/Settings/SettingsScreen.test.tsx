import { act, fireEvent, screen, within } from "@testing-library/react-native";

import type { Role } from "@/domain/entities";
import { selectPreferences } from "@/store/preferences";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { renderSyncScreen } from "@test/support/screens/renderSyncScreen";
import { confirmDialog, pressButton, pressControl } from "@test/support/screens/screenActions";

async function renderSettings(role: Role = "technician") {
  const context = await renderOutletProject(role);
  await context.navigate("Tabs", { screen: "Settings" });
  return context;
}

async function renderSettingsWithUnsyncedReading() {
  const { saveResponse, firstItem } = await renderSyncScreen();
  await saveResponse(firstItem, { value_num: 450 });
  await act(async () => fireEvent.press(screen.getByLabelText("Settings")));
}

describe("Settings", () => {
  test("shows the user and the organisation", async () => {
    const { technician } = await renderSettings();
    expect(screen.getByText(technician.email)).toBeOnTheScreen();
    expect(screen.getByText(technician.org_name)).toBeOnTheScreen();
  });

  test("has no Team entry for a technician", async () => {
    await renderSettings();
    expect(screen.queryByRole("button", { name: /^Team/ })).toBeNull();
  });

  test("opens Team for an author", async () => {
    await renderSettings("author");
    await pressButton(/^Team/);
    expect(await screen.findByRole("button", { name: "Invite someone" })).toBeOnTheScreen();
  });

  test("saves the appearance", async () => {
    const { store } = await renderSettings();
    await pressControl("radio", "Dark");
    await screen.findByRole("radio", { name: "Dark", checked: true });
    expect(selectPreferences(store.getState()).appearance).toBe("dark");
  });

  test("shows the storage that each project uses", async () => {
    await renderSettings();
    expect(await screen.findByText(/^\d+ KB · Synced$/)).toBeOnTheScreen();
  });

  test("removes a synced project after a confirmation", async () => {
    await renderSettings();
    await pressButton("Remove Harbor Point Offices");
    await pressButton("Remove");
    expect(await screen.findByText(/^None yet/)).toBeOnTheScreen();
  });

  test("blocks removing a project with an unsynced change", async () => {
    await renderSettingsWithUnsyncedReading();
    await pressButton("Remove Harbor Point Offices");
    expect(await screen.findByText("Sync before removing")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Remove" })).toBeNull();
  });

  test("counts unsynced changes in the sign-out warning", async () => {
    await renderSettingsWithUnsyncedReading();
    await pressButton("Sign out");
    const dialog = within(await screen.findByTestId("confirmation-dialog"));
    expect(dialog.getByText("1 unsynced change")).toBeOnTheScreen();
  });

  test("returns to sign-in after signing out offline", async () => {
    const { adapters } = await renderSettings();
    await act(async () => adapters.connectivity.setOnline(false));
    await pressButton("Sign out");
    await confirmDialog("Sign out");
    expect(await screen.findByText("Connect to sign in")).toBeOnTheScreen();
  });
});
