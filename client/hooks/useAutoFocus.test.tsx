import { renderHook } from "@testing-library/react-native";

import { AUTO_FOCUS_DELAY_MS, useAutoFocus } from "./useAutoFocus";

function renderAutoFocus(isEnabled) {
  const inputRef = { current: { focus: jest.fn() } };
  const { rerender } = renderHook((props) => useAutoFocus(inputRef, props.isEnabled), {
    initialProps: { isEnabled },
  });
  return { focus: inputRef.current.focus, rerender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("focuses the input after the delay, not during the commit", () => {
  const { focus } = renderAutoFocus(true);
  expect(focus).not.toHaveBeenCalled();
  jest.advanceTimersByTime(AUTO_FOCUS_DELAY_MS);
  expect(focus).toHaveBeenCalledTimes(1);
});

test("does not take the focus when isEnabled becomes true after the mount", () => {
  const { focus, rerender } = renderAutoFocus(false);
  rerender({ isEnabled: true });
  jest.advanceTimersByTime(AUTO_FOCUS_DELAY_MS);
  expect(focus).not.toHaveBeenCalled();
});
