import { useIsFocused } from "@react-navigation/native";

import type { AppThunk } from "@/store/types";

import { useDeviceQuery } from "./useDeviceQuery";

/**
 * Pauses while another screen covers this one, and reads again when the focus returns. An edit
 * reloads no query, which keeps a keystroke cheap, so a screen that shows edits needs this hook.
 */
export function useFocusedDeviceQuery<Data>(query: AppThunk<Promise<Data>>) {
  return useDeviceQuery(query, { isPaused: !useIsFocused() });
}
