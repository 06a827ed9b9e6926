import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getSetting, saveSetting } from "@/lib/database";

import type { AppThunk } from "./types";

export const PREFERENCES_KEY = "preferences";

export interface Preferences {
  appearance: "system" | "light" | "dark";
  isAutomaticSyncEnabled: boolean;
}

const initialState: Preferences = { appearance: "system", isAutomaticSyncEnabled: true };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, services) => {
    const stored = await getSetting<Preferences>(services.getSession().database, PREFERENCES_KEY);
    if (stored) dispatch(preferencesChanged(stored));
  };
}

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, services) => {
    const preferences = { ...selectPreferences(getState()), ...changes };
    await saveSetting(services.getSession().database, PREFERENCES_KEY, preferences);
    dispatch(preferencesChanged(changes));
  };
}
