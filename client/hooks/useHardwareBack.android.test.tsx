import { useIsFocused } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { useHardwareBack } from "./useHardwareBack";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

function pressBack({ isEnabled, isFocused }) {
  const onBack = jest.fn();
  useIsFocused.mockReturnValue(isFocused);
  renderHook(() => useHardwareBack(isEnabled, onBack));
  DeviceEventEmitter.emit("hardwareBackPress");
  return onBack;
}

test("the back button calls onBack while isEnabled", () => {
  expect(pressBack({ isEnabled: true, isFocused: true })).toHaveBeenCalledTimes(1);
});

test("the back button does not call onBack unless isEnabled", () => {
  expect(pressBack({ isEnabled: false, isFocused: true })).not.toHaveBeenCalled();
});

test("the back button does not call the onBack of a covered screen", () => {
  expect(pressBack({ isEnabled: true, isFocused: false })).not.toHaveBeenCalled();
});
