import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AppThunk } from "./types";

export const LOW_STORAGE_BYTE_COUNT = 200_000_000;

interface DeviceState {
  isOnline: boolean;
  freeByteCount: number | null;
}

const initialState: DeviceState = { isOnline: true, freeByteCount: null };

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    freeStorageMeasured(state, action: PayloadAction<number>) {
      state.freeByteCount = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectFreeByteCount: (state) => state.freeByteCount,
    selectIsStorageLow: (state) =>
      state.freeByteCount !== null && state.freeByteCount < LOW_STORAGE_BYTE_COUNT,
  },
});

export const { connectivityChanged, freeStorageMeasured } = deviceSlice.actions;
export const { selectIsOnline, selectFreeByteCount, selectIsStorageLow } = deviceSlice.selectors;

export function refreshFreeStorage(): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    try {
      dispatch(freeStorageMeasured(await adapters.files.getFreeByteCount()));
    } catch (error) {
      adapters.crashReporter.reportError(error);
    }
  };
}
