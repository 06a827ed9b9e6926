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
  test("reports the picked option after Done", () => {
    const onChange = renderField("open");
    selectOption(/^Damper/, "Closed");
    expect(onChange.mock.calls).toEqual([["closed"]]);
  });

  test("reports the first option when Done is pressed without moving the picker", () => {
    const onChange = renderField(null);
    fireEvent.press(screen.getByRole("button", { name: "Damper: Choose" }));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    expect(onChange.mock.calls).toEqual([["open"]]);
  });

  test("reports nothing when the sheet is closed without Done", () => {
    const onChange = renderField("open");
    fireEvent.press(screen.getByRole("button", { name: /^Damper/ }));
    fireEvent(screen.getByTestId("option-picker"), "valueChange", "1", 1);
    fireEvent.press(screen.getByRole("button", { name: "Close" }));
    expect(onChange).not.toHaveBeenCalled();
  });
});
