import { screen } from "@testing-library/react-native";

import { renderTestRun } from "@test/support/screens/renderTestRun";
import { typeInInput } from "@test/support/screens/screenActions";

const mockRenderedLabels = new Set();

jest.mock("./StepCard", () => {
  const { createElement, Profiler } = jest.requireActual("react");
  const { StepCard } = jest.requireActual("./StepCard");
  return {
    StepCard: (props) =>
      createElement(
        Profiler,
        { id: props.step.label, onRender: (label) => mockRenderedLabels.add(label) },
        createElement(StepCard, props),
      ),
  };
});

function buildSteps(stepCount) {
  return Array.from({ length: stepCount }, (_, index) => ({
    label: `Reading ${index + 1}`,
    step_key: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
  }));
}

function buildSumStep(label, inputSteps) {
  const input_keys = inputSteps.map((step) => step.step_key);
  return { label, input: "calculated", calculation: { operation: "sum", input_keys, factor: 1 } };
}

/** Resolves to the labels of the steps that rendered between the keystroke and its commit. */
async function recordKeystrokeRenders(label) {
  await typeInInput(label);
  mockRenderedLabels.clear();
  await typeInInput(label, "4");
  await screen.findByText("Saved");
  return [...mockRenderedLabels].sort();
}

describe("Test Run rendering", () => {
  test("a keystroke re-renders only its own step and the totals", async () => {
    await renderTestRun({ steps: buildSteps(200) });
    expect(await recordKeystrokeRenders("Reading 2")).toEqual(["Reading 2"]);
    expect(screen.getByText("AHU-1 · 1 of 200 steps")).toBeOnTheScreen();
  });

  test("a keystroke re-renders only the calculated steps whose result it changes", async () => {
    const readings = buildSteps(3);
    await renderTestRun({
      steps: [
        ...readings,
        buildSumStep("Sum of 1 and 2", readings.slice(0, 2)),
        buildSumStep("Sum of 2 and 3", readings.slice(1)),
      ],
      responses: { "Reading 2": { value_num: 1 }, "Reading 3": { value_num: 1 } },
    });
    expect(await recordKeystrokeRenders("Reading 1")).toEqual(["Reading 1", "Sum of 1 and 2"]);
  });

  test("a template of 200 steps mounts at most 25 of them", async () => {
    await renderTestRun({ steps: buildSteps(200) });
    expect(screen.getAllByTestId(/^step-/).length).toBeLessThanOrEqual(25);
  });
});
