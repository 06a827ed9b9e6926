import { existsSync } from "node:fs";
import path from "node:path";

import { buildLocalSettings, ROOT_DIRECTORY, type ServerSettings } from "./serverCommands";

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, ".env");
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".data");

/** Keyed by the variable that overrides each. */
export const DEV_PORTS = {
  DEV_API_PORT: Number(process.env.DEV_API_PORT ?? 8000),
  DEV_METRO_PORT: Number(process.env.DEV_METRO_PORT ?? 8081),
  DEV_PREVIEW_PORT: Number(process.env.DEV_PREVIEW_PORT ?? 8082),
  DEV_MAILBOX_PORT: Number(process.env.DEV_MAILBOX_PORT ?? 1080),
  DEV_SMTP_PORT: Number(process.env.DEV_SMTP_PORT ?? 1025),
};

const DEFAULT_SETTINGS: ServerSettings = {
  ...buildLocalSettings(DEV_PORTS.DEV_SMTP_PORT),
  PLENUM_SECRET_KEY: "development-only-secret-key-0123456789",
  // Without a host, libpq uses the local socket, where a stock PostgreSQL needs no password.
  PLENUM_DATABASE_URL: "postgresql:///plenum_dev",
  PLENUM_REDIS_URL: "redis://localhost:6379/0",
  PLENUM_REDIS_KEY_PREFIX: "plenum_dev",
  PLENUM_STORAGE_DIRECTORY: path.join(DATA_DIRECTORY, "storage"),
};

export const DEV_SETTINGS: ServerSettings = Object.fromEntries(
  Object.entries(DEFAULT_SETTINGS).map(([name, value]) => [name, process.env[name] ?? value]),
);
