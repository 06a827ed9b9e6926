// Entry point of the browser preview: the phone app, with browser adapters for what a browser lacks.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import type { AppAdapters } from "@/lib/device/adapters";
import { appLifecycle } from "@/lib/device/appLifecycle";
import { createPortableAdapters } from "@/lib/device/portableAdapters";

import { browserDocumentExchange } from "./adapters/browserDocumentExchange";
import { browserFileStorage } from "./adapters/browserFileStorage";
import { browserSecureStorage } from "./adapters/browserSecureStorage";
import { PREVIEW_STORAGE_KEYS } from "./previewStorageKeys";

const apiUrl = localStorage.getItem(PREVIEW_STORAGE_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL;

const adapters: AppAdapters = {
  ...createPortableAdapters(apiUrl),
  secureStorage: browserSecureStorage,
  files: browserFileStorage,
  documents: browserDocumentExchange,
  lifecycle: {
    ...appLifecycle,
    openSystemSettings: async () => alert("Allow the camera in your browser's site settings."),
  },
};

registerRootComponent(() => createElement(App, { adapters }));
