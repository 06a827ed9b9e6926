import { act, screen, waitFor } from "@testing-library/react-native";

import { createErrorResponse, createJsonResponse } from "@test/fakes/fakeRoute";
import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { pressButton } from "@test/support/screens/screenActions";
import { selectOption } from "@test/support/screens/selectOption";

const PREVIEW_ROUTE = "POST /projects/:id/schedule-previews";
const IMPORT_ROUTE = "POST /projects/:id/schedule-imports";

const PREVIEW = {
  sheet_names: [],
  sheet: "",
  header_row: 1,
  header_candidates: [{ row_number: 1, text: "Tag, Room" }],
  columns: [
    { index: 0, letter: "A", heading: "Tag" },
    { index: 1, letter: "B", heading: "Room" },
  ],
  design_steps: [],
  mapping: {
    tag_column: 0,
    name_column: null,
    parent_column: null,
    repeats_parent: false,
    design_columns: {},
  },
  decimal_separator: null,
  problems: [],
  skipped_rows: [],
  groups: [],
  counts: { added_count: 1, changed_count: 0, unchanged_count: 0, new_system_count: 0 },
  plan_digest: "digest",
};

async function renderImport({
  createReply = () => createJsonResponse(PREVIEW),
  byteCount = 100,
} = {}) {
  const app = await renderOutletProject("author");
  const sentOptions = [];
  app.server.intercept(PREVIEW_ROUTE, async (request) => {
    sentOptions.push(JSON.parse((await request.formData()).get("options")));
    return createReply();
  });
  const uri = app.adapters.files.createCapturedPhoto();
  app.adapters.documents.setNextPick({ uri, name: "schedule.csv", byteCount });
  await app.navigate("ScheduleImport", app.params);
  return { ...app, sentOptions };
}

async function openPreview() {
  await pressButton("Choose file");
  await pressButton("Preview");
}

test("offline, no file can be chosen", async () => {
  const { adapters } = await renderImport();

  await act(async () => adapters.connectivity.setOnline(false));

  expect(screen.getByRole("button", { name: "Choose file" })).toBeDisabled();
});

test("a file over the size limit is refused without an upload", async () => {
  const { sentOptions } = await renderImport({ byteCount: 6_000_000 });

  await pressButton("Choose file");

  expect(screen.getByText("A schedule file can be up to 5 MB.")).toBeOnTheScreen();
  expect(sentOptions).toEqual([]);
});

test("an unreadable file shows the server's explanation", async () => {
  const details = { explanation: "This file is empty." };
  await renderImport({
    createReply: () => createErrorResponse(422, "unreadable_schedule", details),
  });

  await pressButton("Choose file");

  expect(await screen.findByText("This file is empty.")).toBeOnTheScreen();
});

test("a corrected column is sent with the rest of the proposal", async () => {
  const { sentOptions } = await renderImport();
  await pressButton("Choose file");
  await screen.findByText("Columns");

  selectOption(/^Name:/, "B · Room");

  await waitFor(() =>
    expect(sentOptions.at(-1).mapping).toEqual({ ...PREVIEW.mapping, name_column: 1 }),
  );
});

describe("a preview with a problem", () => {
  beforeEach(async () => {
    const problems = [{ row_number: 4, column_letter: "A", message: "This row has no tag." }];
    await renderImport({ createReply: () => createJsonResponse({ ...PREVIEW, problems }) });
    await openPreview();
    await screen.findByText("This row has no tag.");
  });

  test("names the cell", () => {
    expect(screen.getByText("Row 4, cell A4")).toBeOnTheScreen();
  });

  test("does not offer the import", () => {
    expect(screen.queryByRole("button", { name: "Import 1 item" })).toBeNull();
  });
});

test("a project that changed after the preview is previewed again", async () => {
  const { server, sentOptions } = await renderImport();
  server.intercept(IMPORT_ROUTE, () => createErrorResponse(409, "project_changed"));
  await openPreview();

  await pressButton("Import 1 item");

  expect(await screen.findByText(/Check the new preview/)).toBeOnTheScreen();
  await waitFor(() => expect(sentOptions).toHaveLength(2));
});
