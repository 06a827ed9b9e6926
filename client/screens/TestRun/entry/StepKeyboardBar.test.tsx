import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { renderTestRun } from "@test/support/screens/renderTestRun";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

const STEPS = [
  { label: "Airflow", unit: "CFM" },
  { label: "Damper moves", input: "check" },
  { label: "Velocity", unit: "FPM" },
  { label: "Suction pressure", unit: "in. w.g." },
];

function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props.accessibilityLabel;
}

beforeEach(() => useKeyboardState.mockImplementation((selector) => selector({ isVisible: true })));

describe("the keyboard bar", () => {
  test("Next skips a step that has no text input", async () => {
    await renderTestRun({ steps: STEPS });
    await typeInInput("Airflow");
    await pressButton("Next field");
    expect(getLastFocusedLabel()).toBe("Velocity");
  });

  test("Previous skips an N/A step", async () => {
    await renderTestRun({ steps: STEPS, responses: { Velocity: { na: true, na_reason: "Hood" } } });
    await typeInInput("Suction pressure");
    await pressButton("Previous field");
    expect(getLastFocusedLabel()).toBe("Airflow");
  });

  test("Next goes from the initial reading to the final one", async () => {
    await renderTestRun({ steps: [{ label: "Airflow", records_initial: true }] });
    await typeInInput("Airflow, initial");
    await pressButton("Next field");
    expect(getLastFocusedLabel()).toBe("Airflow, final");
  });

  test("Next is disabled on the last input", async () => {
    await renderTestRun({ steps: STEPS });
    await typeInInput("Suction pressure");
    expect(screen.getByRole("button", { name: "Next field" })).toBeDisabled();
  });

  test("± makes a pressure negative", async () => {
    const { getSyncedResponse } = await renderTestRun({ steps: STEPS });
    await typeInInput("Suction pressure", "0.45");
    await pressButton("Change sign");
    expect(await getSyncedResponse("Suction pressure")).toMatchObject({ value_num: -0.45 });
  });

  test("has no ± for a unit that allows no negatives", async () => {
    await renderTestRun({ steps: STEPS });
    await typeInInput("Airflow");
    expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Change sign" })).toBeNull();
  });
});
