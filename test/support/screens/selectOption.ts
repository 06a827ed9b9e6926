import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Opens the SelectField or SelectPill named fieldName and picks the option labelled optionLabel. */
export function selectOption(fieldName: string | RegExp, optionLabel: string): void {
  fireEvent.press(screen.getByRole("button", { name: fieldName }));
  const picker = screen.getByTestId("option-picker");
  const items: { label: string; value: string }[] = picker.props.items;
  const index = items.findIndex((item) => item.label === optionLabel);
  if (index === -1) throw new Error(`The picker has no option with label "${optionLabel}"`);
  fireEvent(picker, "valueChange", items[index]?.value, index);
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));
}
