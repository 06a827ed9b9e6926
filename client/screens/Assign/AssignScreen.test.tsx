import { act, screen } from "@testing-library/react-native";

import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { pressButton, pressControl, typeInInput } from "@test/support/screens/screenActions";

/** Sam Okafor is assigned, and Priya Nair is not. */
async function renderAssign() {
  const context = await renderOutletProject("author", ({ organisation }) =>
    organisation.createUser({ display_name: "Priya Nair" }),
  );
  await context.navigate("Assign", context.params);
  await screen.findByText("Who works on it");
  return context;
}

function findCheckedMember(name: RegExp) {
  return screen.findByRole("checkbox", { name, checked: true });
}

describe("Assign", () => {
  test("ticks only the current assignees", async () => {
    await renderAssign();
    expect(screen.getAllByRole("checkbox", { checked: true })).toEqual([
      await findCheckedMember(/Sam Okafor/),
    ]);
  });

  test("saves the assignees that a search hides", async () => {
    const { navigate, params } = await renderAssign();
    await typeInInput("Search name or e-mail", "priya");
    await pressControl("checkbox", /Priya Nair/);
    await pressButton("Save assignment");
    await screen.findByText("Assignment saved");
    await navigate("Assign", params);
    expect(await screen.findByText("2 selected")).toBeOnTheScreen();
  });

  test("warns that removing everyone returns the project to Draft", async () => {
    await renderAssign();
    await pressControl("checkbox", /Sam Okafor/);
    expect(screen.getByText("Saving moves the project back to Draft.")).toBeOnTheScreen();
  });

  test("keeps the selection when saving fails", async () => {
    const { adapters } = await renderAssign();
    await pressControl("checkbox", /Priya Nair/);
    await act(async () => adapters.connectivity.setOnline(false));
    await pressButton("Save assignment");
    await screen.findByText("Not saved");
    expect(await findCheckedMember(/Priya Nair/)).toBeOnTheScreen();
  });

  test("asks before closing with a changed selection", async () => {
    await renderAssign();
    await pressControl("checkbox", /Priya Nair/);
    await pressButton("Close");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("ticks a person who is invited from here", async () => {
    await renderAssign();
    await pressButton("Invite someone");
    await typeInInput("Name", "Zoe Adams");
    await typeInInput("E-mail", "zoe@example.com");
    await pressButton("Send invitation");
    expect(await findCheckedMember(/Zoe Adams/)).toBeOnTheScreen();
  });
});
