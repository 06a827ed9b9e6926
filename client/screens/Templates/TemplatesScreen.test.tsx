import { act, fireEvent, screen } from "@testing-library/react-native";

import { createJsonResponse } from "@test/fakes/fakeRoute";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { renderTemplates } from "@test/support/screens/renderTemplates";
import { listTestIdSuffixes, pressButton } from "@test/support/screens/screenActions";
import { selectOption } from "@test/support/screens/selectOption";

async function renderList() {
  const app = await renderTemplates(
    { name: "VAV box" },
    { name: "Pump startup", work_type: "startup" },
  );
  await screen.findByTestId("template-VAV box");
  return app;
}

function getTemplateNames() {
  return listTestIdSuffixes("template-");
}

test("a technician has no Templates tab", async () => {
  await renderOutletProject("technician");

  expect(screen.getByLabelText("Settings")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Templates")).toBeNull();
});

test("an organisation without templates is led to the starters", async () => {
  await renderTemplates();

  expect(await screen.findByRole("button", { name: "Browse starter templates" })).toBeOnTheScreen();
});

test("search narrows the list in any letter case", async () => {
  await renderList();

  fireEvent.changeText(screen.getByPlaceholderText("Search templates"), "vav");

  expect(getTemplateNames()).toEqual(["VAV box"]);
});

test("the work type filter narrows the list", async () => {
  await renderList();

  selectOption(/^Work type/, "Startup");

  expect(getTemplateNames()).toEqual(["Pump startup"]);
});

test("the cached list stays while offline", async () => {
  const { adapters } = await renderList();
  await act(async () => adapters.connectivity.setOnline(false));
  expect(getTemplateNames()).toEqual(["Pump startup", "VAV box"]);
});

test("Duplicate is disabled while offline", async () => {
  const { adapters } = await renderList();
  await act(async () => adapters.connectivity.setOnline(false));

  await pressButton("Actions for VAV box");

  expect(screen.getByRole("button", { name: "Duplicate" })).toBeDisabled();
});

test("a failed duplicate is reported", async () => {
  const { server } = await renderList();
  server.intercept("POST /templates/:id/duplicate", () => createJsonResponse({}, 503));
  await pressButton("Actions for VAV box");

  await pressButton("Duplicate");

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
});
