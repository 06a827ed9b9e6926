import { act, screen, waitFor } from "@testing-library/react-native";

import { countUnsyncedData } from "@/store/session/sessionThunks";
import { syncNow } from "@/store/sync/syncThunks";
import { createJsonResponse } from "@test/fakes/fakeRoute";
import { renderTemplates } from "@test/support/screens/renderTemplates";
import { pressButton, pressControl, typeInInput } from "@test/support/screens/screenActions";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";

const CALCULATION_STEPS = [
  { label: "Supply", step_key: "supply" },
  { label: "Return", step_key: "return" },
  {
    label: "Total",
    input: "calculated",
    calculation: { operation: "sum", input_keys: ["supply", "return"], factor: 1 },
  },
];

async function renderEditor(steps = [AIRFLOW_STEP]) {
  const app = await renderTemplates({ name: "Air outlet", steps });
  const [template] = app.templates;
  app.server.intercept("GET /templates/:id/outdated-projects", () =>
    createJsonResponse({ projects: [] }),
  );
  await app.navigate("TemplateEditor", { templateId: template.id });
  await screen.findByLabelText("Name");

  async function countDrafts() {
    return (await act(() => app.store.dispatch(countUnsyncedData()))).draftCount;
  }
  async function receiveOtherVersion() {
    await app.organisation.saveTemplateVersion(template, [{ label: "Velocity" }]);
    await act(() => app.store.dispatch(syncNow()));
  }
  return { ...app, countDrafts, receiveOtherVersion };
}

test("Save is disabled until something changes", async () => {
  await renderEditor();

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a change is stored as a draft", async () => {
  const { countDrafts } = await renderEditor();

  await typeInInput("Name", "Diffuser");

  expect(await countDrafts()).toBe(1);
});

test("undoing the only change removes the draft", async () => {
  const { countDrafts } = await renderEditor();

  await typeInInput("Name", "Diffuser", "Air outlet");

  expect(await countDrafts()).toBe(0);
});

test("saving removes the draft", async () => {
  const { countDrafts } = await renderEditor();
  await typeInInput("Name", "Diffuser");

  await pressButton("Save");

  await screen.findByTestId("template-Diffuser");
  expect(await countDrafts()).toBe(0);
});

test("Discard changes removes the draft", async () => {
  const { countDrafts } = await renderEditor();
  await typeInInput("Name", "Diffuser");
  await pressButton("Close");

  await pressButton(/^Discard changes/);

  await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
  expect(await countDrafts()).toBe(0);
});

test("a draft that is kept reopens with its changes", async () => {
  await renderEditor();
  await typeInInput("Name", "Diffuser");
  await pressButton("Close");
  await pressButton(/^Keep as a draft/);

  await pressButton("Air outlet");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Diffuser");
});

test("changing a saved step's unit warns that it starts blank", async () => {
  await renderEditor();
  await pressButton(/^Airflow/);

  await typeInInput("Unit", "L/s");

  expect(screen.getByText("This step will start blank")).toBeOnTheScreen();
});

test("an input of a calculation cannot be removed", async () => {
  await renderEditor(CALCULATION_STEPS);
  await pressButton("Supply, Number");

  await pressButton("Remove");

  expect(screen.getByText(/“Total” is calculated from this step/)).toBeOnTheScreen();
});

test("an input of a calculation cannot become text", async () => {
  await renderEditor(CALCULATION_STEPS);
  await pressButton("Supply, Number");
  await pressControl("radio", "Text");

  await pressButton("Apply");

  expect(screen.getByText(/so it must stay a number/)).toBeOnTheScreen();
});

test("when another author saves first, the draft is kept and the editor says so", async () => {
  const { receiveOtherVersion } = await renderEditor();
  await typeInInput("Name", "Diffuser");

  await receiveOtherVersion();

  expect(await screen.findByText("Another author saved version 2 first")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Diffuser");
});

test("giving up the draft continues from the other author's version", async () => {
  const { receiveOtherVersion, countDrafts } = await renderEditor();
  await typeInInput("Name", "Diffuser");
  await receiveOtherVersion();
  await pressButton("Compare");

  await pressButton("Discard mine and edit version 2");

  expect(await screen.findByRole("button", { name: /^Velocity/ })).toBeOnTheScreen();
  expect(await countDrafts()).toBe(0);
});

test("without changes, the editor follows another author's version", async () => {
  const { receiveOtherVersion } = await renderEditor();

  await receiveOtherVersion();

  expect(await screen.findByRole("button", { name: /^Velocity/ })).toBeOnTheScreen();
});

const MAXIMUM_STEPS = Array.from({ length: 200 }, (_, index) => ({
  label: `Reading ${index + 1}`,
}));

test("a template of 200 steps mounts only about a screenful of rows", async () => {
  await renderEditor(MAXIMUM_STEPS);

  expect(screen.getAllByTestId("step-row").length).toBeLessThan(30);
});

test("a template of 200 steps states the limit instead of offering Add step", async () => {
  await renderEditor(MAXIMUM_STEPS);

  expect(screen.getByText("A template can have up to 200 steps.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add step" })).toBeNull();
});
