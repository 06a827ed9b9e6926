import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";

import { ConfirmationProvider, useConfirmation } from "./ConfirmationProvider";

const OPTIONS = { title: "Remove photo?", message: "It is deleted.", confirmLabel: "Remove" };

function renderProvider() {
  const { result } = renderHook(useConfirmation, { wrapper: ConfirmationProvider });
  return function requestConfirmation() {
    let answer;
    act(() => {
      answer = result.current(OPTIONS);
    });
    return answer;
  };
}

describe("useConfirmation", () => {
  test("resolves to true when the confirm button is pressed", async () => {
    const answer = renderProvider()();
    fireEvent.press(screen.getByRole("button", { name: "Remove" }));
    await expect(answer).resolves.toBe(true);
  });

  test("resolves to false when Cancel is pressed", async () => {
    const answer = renderProvider()();
    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
    await expect(answer).resolves.toBe(false);
  });

  test("resolves a request to false when a second request replaces it", async () => {
    const requestConfirmation = renderProvider();
    const firstAnswer = requestConfirmation();
    requestConfirmation();
    await expect(firstAnswer).resolves.toBe(false);
  });
});
