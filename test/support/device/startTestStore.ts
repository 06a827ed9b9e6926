import { openUserDatabase, saveSetting } from "@/lib/database";
import type { AppAdapters } from "@/lib/device/adapters";
import { createAppStore } from "@/store/createAppStore";
import { PREFERENCES_KEY } from "@/store/preferences";
import { restoreSession } from "@/store/session/sessionThunks";
import { writeStoredSession, type StoredSession } from "@/store/session/storedSession";
import { subscribeToDeviceEvents } from "@/store/sync/syncTriggers";

export interface TestStoreOptions {
  adapters: AppAdapters;
  /** Omit it to start with whatever session the adapters already hold. */
  session?: StoredSession;
  automaticSync?: boolean;
}

/** Leaves the device as it is after an earlier sign-in. */
export async function storeTestSession({
  adapters,
  session,
  automaticSync = false,
}: TestStoreOptions) {
  if (!session) return;
  await writeStoredSession(adapters, session);
  const database = await openUserDatabase(adapters, session.account.id);
  await saveSetting(database, PREFERENCES_KEY, { isAutomaticSyncEnabled: automaticSync });
  await database.close();
}

/** Starts the app's store as App does, without React. */
export async function startTestStore(options: TestStoreOptions) {
  await storeTestSession(options);
  const store = createAppStore(options.adapters);
  store.dispatch(subscribeToDeviceEvents());
  await store.dispatch(restoreSession());
  return store;
}
