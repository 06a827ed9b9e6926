import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { CrashBoundary } from "./CrashBoundary";

const RENDER_ERROR = new Error("render failed");

function Child({ getText }) {
  return <Text>{getText()}</Text>;
}

function renderCrashingChild() {
  const onError = jest.fn();
  const getText = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <CrashBoundary onError={onError}>
      <Child getText={getText} />
    </CrashBoundary>,
  );
  return { onError, getText };
}

describe("CrashBoundary", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test("reports a render error", () => {
    expect(renderCrashingChild().onError).toHaveBeenCalledWith(RENDER_ERROR);
  });

  test("mounts its children again when Reopen Plenum is pressed", () => {
    renderCrashingChild().getText.mockImplementation(() => "Projects");
    fireEvent.press(screen.getByRole("button", { name: "Reopen Plenum" }));
    expect(screen.getByText("Projects")).toBeOnTheScreen();
  });
});
