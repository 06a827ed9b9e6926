import { render } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { OverlayWindow } from "./OverlayWindow";

test("opening an overlay dismisses the keyboard of the screen behind it", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  render(
    <OverlayWindow accessibilityLabel="Invite someone" onRequestClose={jest.fn()}>
      {null}
    </OverlayWindow>,
  );
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
