import { act, renderHook } from "@testing-library/react-native";

import { useFieldEntry } from "./useFieldEntry";

jest.mock("./useUnsavedReport", () => ({ useUnsavedReport: () => () => {} }));

function renderFocusedEntry(save = jest.fn(async () => {})) {
  const hook = renderHook(
    (field) =>
      useFieldEntry({
        ...field,
        label: "Airflow",
        save,
        format: String,
        parse: (text) =>
          /^\d+$/.test(text)
            ? { isValid: true, value: Number(text) }
            : { isValid: false, message: "Enter digits." },
        revertsWhenInvalid: true,
      }),
    { initialProps: { value: 400, baseRev: 1 } },
  );
  act(() => hook.result.current.handleFocus());
  const typeText = (text) => act(async () => hook.result.current.handleChangeText(text));
  return { ...hook, save, typeText };
}

test("saveState is not saved until the save resolves", async () => {
  const { result, typeText } = renderFocusedEntry(jest.fn(() => new Promise(() => {})));

  await typeText("410");

  expect(result.current.saveState).toBe("saving");
});

test("a failed save keeps the typed text after blur, marked as not saved", async () => {
  const { result, typeText } = renderFocusedEntry(
    jest.fn(() => Promise.reject(new Error("disk full"))),
  );

  await typeText("410");
  act(() => result.current.handleBlur());

  expect(result.current).toMatchObject({ text: "410", saveState: "not_saved" });
});

test("invalid text restores the value from before the focus, not its valid prefix", async () => {
  const { save, typeText } = renderFocusedEntry();

  await typeText("45");
  await typeText("45x");

  expect(save).toHaveBeenLastCalledWith(400, 1);
});

test("a pulled value does not change the text of a focused input", () => {
  const { result, rerender } = renderFocusedEntry();

  rerender({ value: 480, baseRev: 2 });

  expect(result.current.text).toBe("400");
});

test("a save after a pull carries the baseRev from when the input gained focus", async () => {
  const { save, rerender, typeText } = renderFocusedEntry();
  rerender({ value: 480, baseRev: 2 });

  await typeText("410");

  expect(save).toHaveBeenCalledWith(410, 1);
});

test("text that is corrected after a blur carries the baseRev that it was typed over", async () => {
  const { result, save, rerender, typeText } = renderFocusedEntry();
  await typeText("41x");
  rerender({ value: 480, baseRev: 2 });
  act(() => result.current.handleBlur());

  act(() => result.current.handleFocus());
  await typeText("410");

  expect(save).toHaveBeenLastCalledWith(410, 1);
});

test("retrySave after a blur carries the baseRev that the text was typed over", async () => {
  const { result, save, rerender, typeText } = renderFocusedEntry(
    jest.fn(() => Promise.reject(new Error("disk full"))),
  );
  await typeText("410");
  rerender({ value: 480, baseRev: 2 });
  act(() => result.current.handleBlur());

  await act(async () => result.current.retrySave());

  expect(save).toHaveBeenLastCalledWith(410, 1);
});

test("invalid text stays marked when the saves of its prefix commit after the blur", async () => {
  const { result, rerender, typeText } = renderFocusedEntry(jest.fn(() => new Promise(() => {})));
  await typeText("45");
  await typeText("45x");
  act(() => result.current.handleBlur());

  rerender({ value: 45, baseRev: 1 });

  expect(result.current).toMatchObject({ text: "45x", saveState: "not_saved" });
});

test("a value that is stored after the blur replaces text that was not saved", async () => {
  const { result, rerender, typeText } = renderFocusedEntry();
  await typeText("45x");
  act(() => result.current.handleBlur());

  rerender({ value: 480, baseRev: 2 });

  expect(result.current.text).toBe("480");
});
