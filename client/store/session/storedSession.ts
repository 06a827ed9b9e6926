// A failing secure store must not stop the app or cost data: the user only has to sign in again.

import type { Account } from "@/domain/entities";
import type { AppAdapters } from "@/lib/device/adapters";

const SESSION_KEY = "session";

export interface StoredSession {
  token: string;
  account: Account;
}

export async function readStoredSession(adapters: AppAdapters): Promise<StoredSession | null> {
  try {
    const text = await adapters.secureStorage.getItem(SESSION_KEY);
    return text === null ? null : (JSON.parse(text) as StoredSession);
  } catch (error) {
    adapters.crashReporter.reportError(error);
    return null;
  }
}

export function writeStoredSession(adapters: AppAdapters, session: StoredSession): Promise<void> {
  return adapters.secureStorage
    .setItem(SESSION_KEY, JSON.stringify(session))
    .catch((error: unknown) => adapters.crashReporter.reportError(error));
}

export function removeStoredSession(adapters: AppAdapters): Promise<void> {
  return adapters.secureStorage
    .removeItem(SESSION_KEY)
    .catch((error: unknown) => adapters.crashReporter.reportError(error));
}
