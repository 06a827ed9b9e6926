import { Platform } from "react-native";

import { PickerDialog } from "./PickerDialog";
import { PickerSheet } from "./PickerSheet";

/** Open while mounted. Android's picker has a dialog of its own; the iOS wheel needs a sheet. */
export const OptionPicker = Platform.OS === "android" ? PickerDialog : PickerSheet;
