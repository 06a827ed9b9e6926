import { act, fireEvent, screen, within } from "@testing-library/react-native";

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

/** Focuses the input, since a test renderer sends no focus event, and enters each text in turn. */
export async function typeInInput(label: string, ...texts: string[]): Promise<void> {
  fireEvent(screen.getByLabelText(label), "focus");
  for (const text of texts) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export async function confirmDialog(buttonName: string): Promise<void> {
  const dialog = within(await screen.findByTestId("confirmation-dialog"));
  await act(async () => fireEvent.press(dialog.getByRole("button", { name: buttonName })));
}

/** Lists the mounted elements whose testID starts with prefix, by the rest of the testID. */
export function listTestIdSuffixes(prefix: string): string[] {
  return screen
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .map((element) => element.props.testID.slice(prefix.length));
}
