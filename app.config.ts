import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.plenum.field";
const BRAND_COLOR = "#0078D4";
const SPLASH_COLOR = "#0A1628";

const basePlugins: NonNullable<ExpoConfig["plugins"]> = [
  [
    "expo-camera",
    {
      cameraPermission: "Plenum uses the camera to attach photos to test steps.",
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    { image: "./assets/images/splash-icon.png", imageWidth: 160, backgroundColor: SPLASH_COLOR },
  ],
];

const baseConfig: ExpoConfig = {
  name: "Plenum",
  slug: "plenum",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A database restored on a second phone would share the first one's device id and sync queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.RECORD_AUDIO",
      "android.permission.VIBRATE",
    ],
  },
  experiments: { reactCompiler: true },
};

// A function, because Expo loads this module before it sets NODE_ENV and reads .env.
export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !apiUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
  }
  // The plugin uploads source maps during a release build, which fails without a Sentry account.
  const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ["@sentry/react-native/expo"] : [];
  return { ...baseConfig, plugins: [...basePlugins, ...sentryPlugins] };
}
