import { configureStore } from "@reduxjs/toolkit";

import type { AppAdapters } from "@/lib/device/adapters";

import { authorApi } from "./authorApi";
import { rootReducer } from "./rootReducer";
import { AppServices } from "./services";

export function createAppStore(adapters: AppAdapters) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: new AppServices(adapters) },
        // These development checks walk the whole open project on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(authorApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
