import {
  deleteSetting,
  selectSetting,
  selectSettings,
  upsertSetting,
} from "./repositories/settingsRepository";
import type { UserDatabase } from "./userDatabase";

export const LAST_SYNC_TIME_KEY = "sync.lastSyncTime";
const DEVICE_ID_KEY = "sync.deviceId";

export function getSetting<Value>(database: UserDatabase, key: string): Promise<Value | null> {
  return database.read((sql) => selectSetting<Value>(sql, key));
}

export function listSettings<Value>(database: UserDatabase, keyPrefix: string) {
  return database.read((sql) => selectSettings<Value>(sql, keyPrefix));
}

/** value is stored as JSON. */
export function saveSetting(database: UserDatabase, key: string, value: unknown): Promise<void> {
  return database.transaction((sql) => upsertSetting(sql, key, value));
}

export function removeSetting(database: UserDatabase, key: string): Promise<void> {
  return database.transaction((sql) => deleteSetting(sql, key));
}

export function getLastSyncTime(database: UserDatabase): Promise<string | null> {
  return getSetting<string>(database, LAST_SYNC_TIME_KEY);
}

/** Identifies this database to the server. It is created on first use. */
export function getDeviceId(database: UserDatabase): Promise<string> {
  return database.transaction(async (sql) => {
    const storedId = await selectSetting<string>(sql, DEVICE_ID_KEY);
    if (storedId !== null) return storedId;
    const deviceId = database.adapters.createUuid();
    await upsertSetting(sql, DEVICE_ID_KEY, deviceId);
    return deviceId;
  });
}
