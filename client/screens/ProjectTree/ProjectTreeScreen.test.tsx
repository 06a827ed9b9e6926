import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync/syncThunks";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { listTestIdSuffixes, pressButton } from "@test/support/screens/screenActions";

async function renderTree(prepare) {
  const app = await renderOutletProject("technician", prepare);
  await app.navigate("ProjectTree", app.params);
  await screen.findByTestId("tree-row-AHU-1 supply air");
  return app;
}

function getRowTitles() {
  return listTestIdSuffixes("tree-row-");
}

test("an item's row shows its reading against the design value", async () => {
  await renderTree(({ saveAirflows }) => saveAirflows(430));

  expect(
    screen.getByRole("button", { name: "SD-1, 430 of 500 CFM, out of tolerance" }),
  ).toBeOnTheScreen();
});

test("a system's row counts the complete items under it", async () => {
  await renderTree(({ saveAirflows }) => saveAirflows(500, 500));

  expect(screen.getByRole("button", { name: "AHU-1 supply air, 2 of 3 done" })).toBeOnTheScreen();
});

test("collapsing a system hides its items", async () => {
  await renderTree();

  await pressButton("Collapse AHU-1 supply air");

  expect(getRowTitles()).toEqual(["AHU-1 supply air"]);
});

test("a search shows a match inside a collapsed system", async () => {
  await renderTree();
  await pressButton("Collapse AHU-1 supply air");

  fireEvent.changeText(screen.getByPlaceholderText("Search name or tag"), "sd-2");

  expect(getRowTitles()).toEqual(["AHU-1 supply air", "SD-2"]);
});

test("a tree of 1,000 items mounts about a screenful of rows", async () => {
  await renderTree(({ project, system, template }) =>
    project.addNodes(
      Array.from({ length: 1_000 }, (_, index) => ({
        parent: system,
        name: `RG-${index}`,
        template,
      })),
    ),
  );

  expect(getRowTitles().length).toBeLessThan(30);
});

test("a returned project shows the author's comment", async () => {
  await renderTree(async ({ server, project }) =>
    server.updateProject(project.id, { status: "in_progress", return_comment: "Read SD-2 again" }),
  );

  expect(screen.getByText("Read SD-2 again")).toBeOnTheScreen();
});

test("an open project that a sync removes says that it is no longer on the device", async () => {
  const { project, store } = await renderTree();
  await project.assign([]);

  await act(() => store.dispatch(syncNow()));

  expect(await screen.findByText("This project isn’t on this device")).toBeOnTheScreen();
});

test("a technician's project menu has no author actions", async () => {
  await renderTree();

  await pressButton("Project menu");

  expect(screen.queryByRole("button", { name: /Edit equipment|Assign|Review/ })).toBeNull();
});

test("cancelling a queued Submit makes the project editable again", async () => {
  const { adapters } = await renderTree(({ saveAirflows }) => saveAirflows(500, 500, 500));
  await act(async () => adapters.connectivity.setOnline(false));
  await pressButton("Submit");
  await screen.findByText("Ready to submit");
  await pressButton("Submit project");

  await pressButton("Cancel Submit");

  expect(await screen.findByRole("button", { name: "Submit" })).toBeOnTheScreen();
});
