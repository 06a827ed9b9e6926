import { screen } from "@testing-library/react-native";

import { createJsonResponse } from "@test/fakes/fakeRoute";
import { renderTemplates } from "@test/support/screens/renderTemplates";
import { pressButton } from "@test/support/screens/screenActions";

const STARTERS = ["Pump", "Coil"].map((name) => ({
  slug: name.toLowerCase(),
  name,
  work_type: "tab",
  description: "",
  step_labels: ["Water flow"],
}));

async function renderStarters(createReply = () => createJsonResponse({ starters: STARTERS })) {
  const app = await renderTemplates({ name: "Pump" });
  app.server.intercept("GET /starter-templates", createReply);
  await app.navigate("StarterTemplates");
  return app;
}

test("Select all leaves out a starter that the organisation already has", async () => {
  await renderStarters();
  await screen.findByText("Added");

  await pressButton("Select all");

  expect(screen.getByRole("button", { name: "Add 1 template" })).toBeEnabled();
});

test("a failed load can be retried", async () => {
  const { server } = await renderStarters(() => createJsonResponse({}, 503));
  await screen.findByText("Starter templates didn’t load");
  server.intercept("GET /starter-templates", () => createJsonResponse({ starters: STARTERS }));

  await pressButton("Try again");

  expect(await screen.findByRole("checkbox", { name: "Coil" })).toBeOnTheScreen();
});
