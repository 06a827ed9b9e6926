import { screen } from "@testing-library/react-native";

import { createJsonResponse } from "@test/fakes/fakeRoute";
import { buildStep } from "@test/support/builders/entityBuilders";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { pressButton } from "@test/support/screens/screenActions";

const current_version = {
  id: "first",
  template_id: "template",
  template_name: "Air outlet",
  number: 1,
  steps: [],
};
const latest_version = {
  ...current_version,
  id: "second",
  number: 2,
  steps: [buildStep({ label: "Velocity" })],
};

async function openUpdate(status) {
  const app = await renderOutletProject("author", async ({ server, project }) =>
    server.updateProject(project.id, { status }),
  );
  app.server.intercept("GET /projects/:id/templates", () =>
    createJsonResponse({ templates: [{ archived: false, current_version, latest_version }] }),
  );
  await app.navigate("ProjectTemplates", app.params);
  await pressButton(/Version 2 available/);
}

test("an update lists the changed steps before it is confirmed", async () => {
  await openUpdate("in_progress");

  expect(screen.getByText("Velocity")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Update to version 2" })).toBeEnabled();
});

test("a submitted project is not offered the update", async () => {
  await openUpdate("submitted");

  expect(screen.queryByRole("button", { name: "Update to version 2" })).toBeNull();
});
