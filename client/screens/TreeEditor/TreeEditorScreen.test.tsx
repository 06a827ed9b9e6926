import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync/syncThunks";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { listTestIdSuffixes, pressButton } from "@test/support/screens/screenActions";

async function renderEditor({ isInsideSystem = true, prepare = undefined } = {}) {
  const app = await renderOutletProject("author", prepare);
  await app.navigate("TreeEditor", {
    ...app.params,
    parentId: isInsideSystem ? app.system.id : undefined,
  });
  await screen.findAllByTestId(/^editor-row-/);

  async function getSyncedRecords() {
    await act(() => app.store.dispatch(syncNow()));
    return app.project.getRecords();
  }
  return { ...app, getSyncedRecords };
}

function getRowTitles() {
  return listTestIdSuffixes("editor-row-");
}

async function typeInField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test("a numbered range is appended in order", async () => {
  await renderEditor();
  await pressButton("Add");
  await typeInField("Tag", "RG-09");
  await typeInField("Last tag, for a range", "RG-10");

  await pressButton("Add 2 items");

  expect(getRowTitles()).toEqual(["SD-1", "SD-2", "SD-3", "RG-09", "RG-10"]);
});

test("a range that would pass 5,000 nodes is refused with the limit", async () => {
  await renderEditor();
  await pressButton("Add");
  await typeInField("Tag", "RG-1");
  await typeInField("Last tag, for a range", "RG-4997");

  await pressButton("Add 4,997 items");

  expect(screen.getByText(/A project can have up to 5,000/)).toBeOnTheScreen();
});

test("adding without a name or a tag shows an inline error", async () => {
  await renderEditor();
  await pressButton("Add");

  await pressButton("Add 1 item");

  expect(screen.getByText("Enter a name or a tag.")).toBeOnTheScreen();
});

test("an edited design value reaches the server", async () => {
  const { getSyncedRecords } = await renderEditor();
  await pressButton("Actions for SD-2");
  await pressButton("Edit");
  await typeInField("Airflow, design", "312,5");

  await pressButton("Save");

  const { nodes } = await getSyncedRecords();
  expect(Object.values(nodes.find((node) => node.tag === "SD-2").design_values)).toEqual([312.5]);
});

test("a negative design airflow shows an inline error", async () => {
  await renderEditor();
  await pressButton("Actions for SD-2");
  await pressButton("Edit");
  await typeInField("Airflow, design", "-5");

  await pressButton("Save");

  expect(screen.getByText("This value can’t be negative.")).toBeOnTheScreen();
});

test("a duplicated system has the design values of the original but no responses", async () => {
  const { getSyncedRecords } = await renderEditor({
    isInsideSystem: false,
    prepare: ({ saveAirflows }) => saveAirflows(500),
  });
  await pressButton("Actions for AHU-1 supply air");
  await pressButton("Duplicate");

  await pressButton("Duplicate");

  const { nodes, responses } = await getSyncedRecords();
  const copy = nodes.find((node) => node.name === "AHU-1 supply air copy");
  const outlets = nodes.filter((node) => node.parent_id === copy.id);
  expect(outlets.flatMap((node) => Object.values(node.design_values))).toEqual([500, 500, 500]);
  expect(responses).toHaveLength(1);
});

test("the delete confirmation counts the responses in the subtree", async () => {
  await renderEditor({
    isInsideSystem: false,
    prepare: ({ saveAirflows }) => saveAirflows(500, 500),
  });
  await pressButton("Actions for AHU-1 supply air");

  await pressButton("Delete");

  expect(await screen.findByText(/the 3 items inside\. 2 answers/)).toBeOnTheScreen();
});

test("Move down swaps a node with its next sibling", async () => {
  await renderEditor();
  await pressButton("Actions for SD-1");

  await pressButton("Move down");

  expect(getRowTitles()).toEqual(["SD-2", "SD-1", "SD-3"]);
});

test("a moved node gets the chosen parent", async () => {
  const { getSyncedRecords, outlets } = await renderEditor();
  await pressButton("Actions for SD-1");
  await pressButton("Move to…");

  await pressButton("SD-3 · Supply diffuser, AHU-1 supply air");

  const { nodes } = await getSyncedRecords();
  expect(nodes.find((node) => node.tag === "SD-1").parent_id).toBe(outlets[2].id);
});

test("a system is not offered its own subtree as a destination", async () => {
  await renderEditor({
    isInsideSystem: false,
    prepare: ({ project, system }) =>
      project.addNode({ parent: system, kind: "system", name: "Level 1" }),
  });
  await pressButton("Actions for AHU-1 supply air");

  await pressButton("Move to…");

  expect(screen.getByText("Nowhere to move it")).toBeOnTheScreen();
});

test("a design value typed for a selection is applied to each node", async () => {
  const { getSyncedRecords } = await renderEditor();
  await pressButton("Select");
  await pressButton("Select all");
  await pressButton("Edit 3 selected");
  await pressButton("Attach a template");
  await typeInField("Airflow, design", "250");

  await pressButton("Apply to 3 items");

  const { nodes } = await getSyncedRecords();
  expect(nodes.flatMap((node) => Object.values(node.design_values))).toEqual([250, 250, 250]);
});
