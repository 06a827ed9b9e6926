import { fireEvent, render, screen } from "@testing-library/react-native";

import { selectOption } from "@test/support/screens/selectOption";

import { SelectField } from "./SelectField";

const OPTIONS = [
  { value: "open", label: "Fully open" },
  { value: "closed", label: "Closed" },
];

function renderField(value) {
  const onChange = jest.fn();
  render(<SelectField label="Damper" options={OPTIONS} value={value} onChange={onChange} />);
  return onChange;
}

describe("SelectField", () => {
  test("reports an option as soon as it is picked", () => {
    const onChange = renderField("open");
    selectOption(/^Damper/, "Closed");
    expect(onChange.mock.calls).toEqual([["closed"]]);
  });

  test("reports the first option when the field is empty", () => {
    const onChange = renderField(null);
    selectOption(/^Damper/, "Fully open");
    expect(onChange.mock.calls).toEqual([["open"]]);
  });

  test("removes the picker when its dialog is cancelled, so that the field can reopen it", () => {
    renderField("open");
    fireEvent.press(screen.getByRole("button", { name: /^Damper/ }));
    fireEvent(screen.getByTestId("option-picker"), "blur");
    expect(screen.queryByTestId("option-picker")).toBeNull();
  });
});
