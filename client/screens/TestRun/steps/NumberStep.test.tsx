import { fireEvent, screen } from "@testing-library/react-native";

import { FIXED_AIRFLOW_STEP, renderTestRun } from "@test/support/screens/renderTestRun";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

const SUPPLY_AIR_STEP = {
  label: "Supply air",
  unit: "°F",
  design_source: "fixed",
  design_fixed: 55,
  tolerance_kind: "absolute",
  tolerance_absolute: 2,
};

function failNextWrites(adapters) {
  adapters.databases.setStatementHook(() => {
    throw new Error("database or disk is full");
  });
}

describe("a number step", () => {
  test("shows the design value and the tolerance", async () => {
    await renderTestRun();
    expect(screen.getByText("Design 500 CFM · ±10%")).toBeOnTheScreen();
  });

  test.each([
    ["430", "86.0%", "Out of tolerance"],
    ["450", "90.0%", "At limit"],
    ["510", "102.0%", "Within tolerance"],
  ])("shows %s as %s and %s", async (text, percent, verdict) => {
    await renderTestRun();
    await typeInInput("Airflow", text);
    expect(screen.getByText(percent)).toBeOnTheScreen();
    expect(screen.getByText(verdict)).toBeOnTheScreen();
  });

  test("shows the difference from design under an absolute tolerance", async () => {
    await renderTestRun({ steps: [SUPPLY_AIR_STEP] });
    await typeInInput("Supply air", "57.5");
    expect(screen.getByText("+2.5 °F")).toBeOnTheScreen();
  });

  test("saves each keystroke without a blur event", async () => {
    const { getSyncedResponse } = await renderTestRun();
    await typeInInput("Airflow", "4", "45", "450");
    await screen.findByText("Saved");
    expect(await getSyncedResponse("Airflow")).toMatchObject({ value_num: 450 });
  });

  test.each([
    ["1.1234567", "Use at most 6 decimals."],
    ["-5", "This value can’t be negative."],
  ])("refuses %s with its reason and Not saved", async (text, message) => {
    await renderTestRun();
    await typeInInput("Airflow", text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
  });

  test("restores the value from before the focus when the text becomes invalid", async () => {
    const { getSyncedResponse } = await renderTestRun({
      responses: { Airflow: { value_num: 400 } },
    });
    await typeInInput("Airflow", "1", "1,2", "1,20", "1,200");
    expect(await getSyncedResponse("Airflow")).toMatchObject({ value_num: 400 });
  });

  test("saves the reading on Retry after a failed write", async () => {
    const { adapters, getSyncedResponse } = await renderTestRun();
    failNextWrites(adapters);
    await typeInInput("Airflow", "450");
    await screen.findByText("Not saved");
    adapters.databases.setStatementHook(null);

    await pressButton("Retry");

    expect(await getSyncedResponse("Airflow")).toMatchObject({ value_num: 450 });
  });

  test("scenario 23: typing after a pull under the focused input causes a conflict", async () => {
    const { project, author, node, runSync } = await renderTestRun({
      responses: { Airflow: { value_num: 400 } },
    });
    await typeInInput("Airflow");
    await project.saveResponse(author, node, "Airflow", { value_num: 480 });
    await runSync();
    expect(screen.getByLabelText("Airflow")).toHaveDisplayValue("400");

    fireEvent.changeText(screen.getByLabelText("Airflow"), "410");
    await runSync();

    expect(await screen.findByText("Conflict")).toBeOnTheScreen();
  });
});

describe("an initial reading", () => {
  const steps = [{ ...FIXED_AIRFLOW_STEP, records_initial: true }];

  test("is stored beside the final reading", async () => {
    const { getSyncedResponse } = await renderTestRun({ steps });
    await typeInInput("Airflow, initial", "380");
    await typeInInput("Airflow, final", "495");
    expect(await getSyncedResponse("Airflow")).toMatchObject({ initial_num: 380, value_num: 495 });
  });

  test("shows its percent of design without a verdict", async () => {
    await renderTestRun({ steps, responses: { Airflow: { initial_num: 380 } } });
    expect(screen.getByText("76.0%")).toBeOnTheScreen();
    expect(screen.queryByText("Out of tolerance")).toBeNull();
  });
});

describe("a calculated step", () => {
  const velocityKey = "00000000-0000-4000-8000-000000000001";
  const areaKey = "00000000-0000-4000-8000-000000000002";
  const steps = [
    { label: "Velocity", step_key: velocityKey },
    { label: "Area factor", step_key: areaKey },
    {
      label: "Airflow",
      input: "calculated",
      unit: "CFM",
      calculation: { operation: "product", input_keys: [velocityKey, areaKey], factor: 1 },
    },
  ];

  test("is blank while an input is missing", async () => {
    await renderTestRun({ steps, responses: { Velocity: { value_num: 1171 } } });
    expect(screen.getByText("No result yet")).toBeOnTheScreen();
  });

  test("shows its result once the last input is typed", async () => {
    await renderTestRun({ steps, responses: { Velocity: { value_num: 1171 } } });
    await typeInInput("Area factor", "0.46");
    expect(await screen.findByText("538.66 CFM")).toBeOnTheScreen();
  });
});
