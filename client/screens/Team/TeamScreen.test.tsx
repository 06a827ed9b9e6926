import { act, screen } from "@testing-library/react-native";

import { createErrorResponse, createJsonResponse } from "@test/fakes/fakeRoute";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

async function renderTeam() {
  const context = await renderOutletProject("author");
  await context.navigate("Team");
  await screen.findByText("Sam Okafor");
  return context;
}

async function fillInvitation() {
  await pressButton("Invite someone");
  await typeInInput("Name", "Priya Nair");
  await typeInInput("E-mail", " Priya@Example.com");
}

describe("Team", () => {
  test("lists an invited person as a technician", async () => {
    await renderTeam();
    await fillInvitation();
    await pressButton("Send invitation");
    const name = "Priya Nair, priya@example.com, Technician";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("says when an address is in use", async () => {
    const { server } = await renderTeam();
    server.intercept("POST /team", () => createErrorResponse(409, "email_in_use"));
    await fillInvitation();
    await pressButton("Send invitation");
    expect(await screen.findByRole("alert")).toHaveTextContent(/already has an account/);
  });

  test("keeps an invitation that could not be sent offline", async () => {
    const { adapters } = await renderTeam();
    await fillInvitation();
    await act(async () => adapters.connectivity.setOnline(false));
    await pressButton("Send invitation");
    await screen.findByText("Not sent");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Priya Nair");
  });

  test("asks before discarding a typed invitation", async () => {
    await renderTeam();
    await fillInvitation();
    await pressButton("Close");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("searches by name", async () => {
    await renderTeam();
    await typeInInput("Search name or e-mail", "OKAFOR");
    expect(screen.getByText("Sam Okafor")).toBeOnTheScreen();
    expect(screen.queryByText("Dana Whitfield (you)")).toBeNull();
  });

  test("does not offer authors their own deactivation", async () => {
    await renderTeam();
    await pressButton(/^Dana Whitfield/);
    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Deactivate" })).toBeNull();
  });

  test("loads on Try again after a failure", async () => {
    const { server, navigate } = await renderOutletProject("author");
    const restoreRoute = server.intercept("GET /team", () => createJsonResponse({}, 503));
    await navigate("Team");
    await screen.findByText("The team didn’t load");
    restoreRoute();
    await pressButton("Try again");
    expect(await screen.findByText("Sam Okafor")).toBeOnTheScreen();
  });
});
