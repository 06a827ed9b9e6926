import { act, screen } from "@testing-library/react-native";

import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";
import { selectOption } from "@test/support/screens/selectOption";

async function renderNewProjectForm() {
  const context = await renderOutletProject("author");
  await context.navigate("ProjectForm", {});
  return context;
}

describe("the project form", () => {
  test("opens the tree of a new project", async () => {
    await renderNewProjectForm();
    await typeInInput("Name", "Eastgate Clinic");
    selectOption(/^Work type/, "Startup");
    await pressButton("Create project");
    expect(await screen.findByText("Startup · Draft")).toBeOnTheScreen();
  });

  test.each([
    ["blank", "  ", "Enter a name for the project."],
    ["201-character", "a".repeat(201), "Use at most 200 characters."],
  ])("refuses a %s name", async (_description, name, expectedMessage) => {
    await renderNewProjectForm();
    await typeInInput("Name", name);
    await pressButton("Create project");
    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("keeps what was typed when saving fails offline", async () => {
    const { adapters } = await renderNewProjectForm();
    await act(async () => adapters.connectivity.setOnline(false));
    await typeInInput("Name", "Eastgate Clinic");
    await pressButton("Create project");
    await screen.findByText("Not saved");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Eastgate Clinic");
  });

  test("closes after Discard is confirmed", async () => {
    await renderNewProjectForm();
    await typeInInput("Name", "Eastgate Clinic");
    await pressButton("Close");
    await pressButton("Discard");
    expect(screen.queryByRole("button", { name: "Create project" })).toBeNull();
  });

  test("shows an edited site in the project list", async () => {
    const { navigate, params } = await renderOutletProject("author");
    await navigate("ProjectForm", params);
    await typeInInput("Site", "9 Orchard Lane");
    await pressButton("Save changes");
    expect(await screen.findByText("9 Orchard Lane")).toBeOnTheScreen();
  });
});
