import { AppState, Linking } from "react-native";

import type { AppLifecycle } from "./adapters";

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
