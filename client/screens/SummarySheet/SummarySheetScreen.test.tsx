import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { queueSubmit } from "@/lib/database";
import { upsertServerResponses } from "@/lib/database/repositories/responseRepository";
import { buildStep } from "@test/support/builders/entityBuilders";
import { AIRFLOW, buildServerResponse, PROJECT_ID } from "@test/support/device/seededDatabase";
import { createConflict } from "@test/support/device/seedSheet";
import { renderSheet } from "@test/support/screens/renderSheet";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

const NOT_APPLICABLE = { na: true, na_reason: "No access" };

async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

describe("entering readings", () => {
  test("a typed reading updates its percent and the totals", async () => {
    await renderSheet({ cells: [500, null] });
    await pressButton("SD-2, Airflow measured: empty");
    await typeInInput("SD-2, Airflow measured", "430");

    await expectLabel("SD-2, Airflow % design: 86.0, Out of tolerance");
    await expectLabel("Totals of Airflow measured: sum 930, average 465, 2 of 2 rows");
  });

  test("Next skips rows that are N/A or in conflict", async () => {
    const prepare = (seeded) => createConflict(seeded, 2);
    await renderSheet({ cells: [null, NOT_APPLICABLE, null, null], prepare });
    await pressButton("SD-1, Airflow measured: empty");
    await pressButton("Next row");

    await expectLabel("SD-4, Airflow measured");
  });

  test("the focused input stays mounted until the next one has the focus", async () => {
    await renderSheet({ cells: [null, null] });
    await pressButton("SD-1, Airflow measured: empty");
    await typeInInput("SD-1, Airflow measured", "500");
    const findFirstInput = () =>
      screen
        .UNSAFE_getAllByType(TextInput)
        .find((input) => input.props.accessibilityLabel === "SD-1, Airflow measured")?.instance;
    const firstInput = findFirstInput();

    await pressButton("Next row");
    expect(firstInput !== undefined && findFirstInput() === firstInput).toBe(true);

    fireEvent(screen.getByLabelText("SD-2, Airflow measured"), "focus");
    expect(findFirstInput()).toBeUndefined();
  });

  test("invalid text restores the stored value", async () => {
    await renderSheet({ cells: [500, null] });
    await pressButton("SD-1, Airflow measured: 500");
    await typeInInput("SD-1, Airflow measured", "1", "1,200");

    await expectLabel("SD-1, Airflow measured: 500");
  });

  test("Next stays on a cell whose text is invalid", async () => {
    await renderSheet({ cells: [null, null] });
    await pressButton("SD-1, Airflow measured: empty");
    await typeInInput("SD-1, Airflow measured", "1,200");
    await pressButton("Next row");

    expect(screen.getByText(/^Not saved. Do you mean 1200 or 1.2/)).toBeOnTheScreen();
  });

  test("closing the editor on invalid text reports that it was not saved", async () => {
    await renderSheet({ cells: [null] });
    await pressButton("SD-1, Airflow measured: empty");
    await typeInInput("SD-1, Airflow measured", "0.1234567");
    await pressButton("Done");

    expect(screen.getByText("SD-1 was not saved. Use at most 6 decimals.")).toBeOnTheScreen();
  });

  test("a reading is not hidden by an N/A mark that was pulled while it was typed", async () => {
    const { store } = await renderSheet({ cells: [null] });
    const database = store.dispatch((_dispatch, _state, services) => services.session.database);
    await pressButton("SD-1, Airflow measured: empty");
    await typeInInput("SD-1, Airflow measured");
    const records = [buildServerResponse("SD-1", 1, NOT_APPLICABLE)];
    await database.transaction((sql) => upsertServerResponses(sql, PROJECT_ID, records));

    await typeInInput("SD-1, Airflow measured", "450");

    await expectLabel(/^SD-1, Airflow measured: 450/);
  });

  test("the sign key negates a pressure", async () => {
    await renderSheet({ cells: [5], steps: [buildStep({ label: "Static", unit: "Pa" })] });
    await pressButton("SD-1, Static measured: 5");
    await typeInInput("SD-1, Static measured");
    await pressButton("Change sign");

    await expectLabel("SD-1, Static measured: −5");
  });

  test("a row's label opens its Test Run", async () => {
    await renderSheet({ cells: [null] });
    await pressButton("Open SD-1");

    expect(await screen.findByRole("heading", { name: "SD-1" })).toBeOnTheScreen();
  });
});

describe("columns", () => {
  test("an initial reading is entered beside the final one and is not judged", async () => {
    await renderSheet({ cells: [null], steps: [{ ...AIRFLOW, records_initial: true }] });
    await pressButton("SD-1, Airflow initial: empty");
    await typeInInput("SD-1, Airflow initial", "100");

    await expectLabel("SD-1, Airflow initial: 100");
    expect(screen.queryByLabelText(/^SD-1, Airflow % design/)).toBeNull();
  });

  test("an absolute band shows the difference", async () => {
    const step = { ...AIRFLOW, tolerance_kind: "absolute", tolerance_absolute: 20 };
    await renderSheet({ cells: [520], steps: [step] });

    await expectLabel("SD-1, Airflow difference: +20, At limit");
  });

  test("a calculated column follows its inputs", async () => {
    const calculation = { operation: "product", input_keys: ["airflow", "area"], factor: 1 };
    const steps = [
      buildStep({ label: "Velocity", unit: "FPM" }),
      buildStep({ id: "area", step_key: "area", label: "Area", unit: "ft²" }),
      buildStep({ id: "flow", step_key: "flow", label: "Flow", input: "calculated", calculation }),
    ];
    await renderSheet({ cells: [1171], steps });
    await pressButton("SD-1, Area measured: empty");
    await typeInInput("SD-1, Area measured", "0.46");

    await expectLabel("SD-1, Flow result: 538.66");
  });
});

describe("permissions", () => {
  test("a technician cannot edit a design value", async () => {
    await renderSheet({ cells: [null] });

    expect(screen.getByRole("img", { name: "SD-1, Airflow design: 500" })).toBeOnTheScreen();
  });

  test("an author edits a per-equipment design value", async () => {
    await renderSheet({ cells: [400], role: "author" });
    await pressButton("SD-1, Airflow design: 500");
    await typeInInput("SD-1, Airflow design", "400");

    await expectLabel("SD-1, Airflow % design: 100.0, Within tolerance");
  });

  test("a cell in conflict points to Sync instead of opening the editor", async () => {
    await renderSheet({ cells: [null], prepare: (seeded) => createConflict(seeded, 0) });
    await pressButton("SD-1, Airflow measured: 450, in conflict");

    expect(screen.getByRole("button", { name: "Open Sync" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("SD-1, Airflow measured")).toBeNull();
  });

  test("no cell is editable while a Submit is queued", async () => {
    await renderSheet({
      cells: [500],
      prepare: ({ database }) => queueSubmit(database, PROJECT_ID),
    });

    expect(screen.getByText("Read-only")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Airflow measured/ })).toBeNull();
  });
});

describe("Fill", () => {
  test("the preview names what is written and what is kept", async () => {
    await renderSheet({ cells: [300, null, 250, null] });
    await pressButton("Select column Airflow measured");

    expect(screen.getByText("Copy 300 to 2 empty cells")).toBeOnTheScreen();
    expect(screen.getByText("SD-3 keeps its 250")).toBeOnTheScreen();
    await expectLabel("SD-2, Airflow measured: empty, will be 300");
  });

  test("tapping a cell of the column ends the range there", async () => {
    await renderSheet({ cells: [null, 300, null, null] });
    await pressButton("SD-2, Airflow measured: 300");
    await pressButton("Fill");
    await pressButton(/^SD-3, Airflow measured/);
    await pressButton("Fill down");

    await expectLabel("SD-3, Airflow measured: 300");
    await expectLabel("SD-4, Airflow measured: empty");
  });

  test("Overwrite replaces a reading", async () => {
    await renderSheet({ cells: [300, 250] });
    await pressButton("Select column Airflow measured");
    fireEvent.press(screen.getByRole("switch", { name: "Overwrite" }));
    await pressButton("Fill down");

    await expectLabel("SD-2, Airflow measured: 300");
  });

  test("Fill down is disabled when the first cell is empty", async () => {
    await renderSheet({ cells: [null, 250] });
    await pressButton("Select column Airflow measured");

    expect(screen.getByText("SD-1 has no value")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Fill down" })).toBeDisabled();
  });

  test("Undo works once", async () => {
    await renderSheet({ cells: [300, null] });
    await pressButton("Select column Airflow measured");
    await pressButton("Fill down");
    await screen.findByText("Filled 1 cell");
    await pressButton("Undo fill");

    await screen.findByText("Restored 1 cell");
    expect(screen.getByRole("button", { name: "Undo fill" })).toBeDisabled();
  });

  test("Fill series adds the increment for each row", async () => {
    await renderSheet({ cells: [300, null, null] });
    await pressButton("Select column Airflow measured");
    await pressButton("Fill series");
    fireEvent.changeText(screen.getByLabelText("Change per row"), "25");
    await pressButton("Fill 2 cells");

    await expectLabel("SD-3, Airflow measured: 350");
  });

  test("a series that would turn negative names the row and cannot be applied", async () => {
    await renderSheet({ cells: [300, null, null] });
    await pressButton("Select column Airflow measured");
    await pressButton("Fill series");
    fireEvent.press(screen.getByRole("radio", { name: "Decrease" }));
    fireEvent.changeText(screen.getByLabelText("Change per row"), "200");

    expect(screen.getByText("SD-3 can’t be filled")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Fill cells" })).toBeDisabled();
  });
});
