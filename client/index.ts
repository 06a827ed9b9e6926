import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import type { AppAdapters } from "@/lib/device/adapters";
import { appLifecycle } from "@/lib/device/appLifecycle";
import { documentExchange } from "@/lib/device/documentExchange";
import { fileStorage } from "@/lib/device/fileStorage";
import { createPortableAdapters } from "@/lib/device/portableAdapters";
import { secureStorage } from "@/lib/device/secureStorage";

const adapters: AppAdapters = {
  ...createPortableAdapters(process.env.EXPO_PUBLIC_API_URL),
  secureStorage,
  files: fileStorage,
  documents: documentExchange,
  lifecycle: appLifecycle,
};

registerRootComponent(() => createElement(App, { adapters }));
