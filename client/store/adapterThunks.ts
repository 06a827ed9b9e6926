// Thunks that give screens access to the adapters, and change no state.
import type { NumberLocale } from "@/domain/entities";
import type { Unsubscribe } from "@/lib/device/adapters";

import type { AppThunk } from "./types";

export function getNumberLocale(): AppThunk<NumberLocale> {
  return (_dispatch, _getState, { adapters }) => adapters.numberLocale;
}

export function getAppVersion(): AppThunk<string> {
  return (_dispatch, _getState, { adapters }) => adapters.appVersion;
}

export function createUuid(): AppThunk<string> {
  return (_dispatch, _getState, { adapters }) => adapters.createUuid();
}

export function openSystemSettings(): AppThunk {
  return (_dispatch, _getState, { adapters }) => adapters.lifecycle.openSystemSettings();
}

/** The user may have changed a permission in the system settings while the app was in the background. */
export function subscribeToForeground(listener: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { adapters }) => adapters.lifecycle.subscribeToForeground(listener);
}
