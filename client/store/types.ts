import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { AppState } from "./rootReducer";
import type { AppServices } from "./services";

export type { AppState };
export type AppDispatch = ThunkDispatch<AppState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  AppServices,
  UnknownAction
>;
