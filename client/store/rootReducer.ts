import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";

import { authorApi } from "./authorApi";
import { deviceSlice } from "./device";
import { openProjectReducer } from "./openProject/reducer";
import { preferencesSlice } from "./preferences";
import { projectsSlice } from "./projects/projectsSlice";
import { sessionEnded, sessionSlice } from "./session/sessionSlice";
import { syncSlice } from "./sync/syncSlice";

const combinedReducer = combineReducers({
  device: deviceSlice.reducer,
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  projects: projectsSlice.reducer,
  openProject: openProjectReducer,
  sync: syncSlice.reducer,
  authorApi: authorApi.reducer,
});

export type AppState = ReturnType<typeof combinedReducer>;

/** sessionEnded resets every slice except device, and authorApi, which has its own reset. */
export function rootReducer(state: AppState | undefined, action: UnknownAction): AppState {
  if (state && sessionEnded.match(action)) {
    return combinedReducer({ device: state.device, authorApi: state.authorApi }, action);
  }
  return combinedReducer(state, action);
}
