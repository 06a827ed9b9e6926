import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import { createLiveUpdates } from "@/lib/api/liveUpdates";

import type { AppAdapters } from "./adapters";
import { connectivity } from "./connectivity";
import { createCrashReporter } from "./crashReporter";
import { databaseStorage } from "./databaseStorage";

type PortableAdapters = Omit<AppAdapters, "secureStorage" | "files" | "documents" | "lifecycle">;

/** Creates the adapters that every entry point shares. */
export function createPortableAdapters(apiUrl: string | undefined): PortableAdapters {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");
  const [locale] = getLocales();
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? "",
    numberLocale: {
      decimalSeparator: locale.decimalSeparator ?? ".",
      groupingSeparator: locale.digitGroupingSeparator ?? ",",
    },
    fetch: (input, options) => fetch(input, options),
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    databases: databaseStorage,
    connectivity,
    liveUpdates: createLiveUpdates(apiUrl),
    crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
  };
}
