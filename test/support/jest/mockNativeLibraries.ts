// Mocks for the native libraries that components import directly. Everything in AppAdapters is
// injected instead.

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// jest-expo's mock of the native module lacks the function behind this one.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(),
}));

// Picker's focus() reads the commands of its Android view manager, and does nothing without any.
const { UIManager } = jest.requireActual("react-native");
const getViewManagerConfig = UIManager.getViewManagerConfig;
UIManager.getViewManagerConfig = (name: string) =>
  name.startsWith("RNCAndroid") ? {} : getViewManagerConfig(name);

// The dimensions follow @shopify/flash-list/jestSetup, which cannot be used: in version 2.0.2 it
// replaces FlashList with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

jest.requireActual("react-native-reanimated").setUpTests();
