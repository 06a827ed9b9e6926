import type { Unsubscribe } from "@/lib/device/adapters";

import type { AppThunk } from "./types";

export function openSystemSettings(): AppThunk {
  return (_dispatch, _getState, { adapters }) => adapters.lifecycle.openSystemSettings();
}

/** The user may have changed a permission in the system settings while the app was in the background. */
export function subscribeToForeground(listener: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { adapters }) => adapters.lifecycle.subscribeToForeground(listener);
}
