import type { UserDatabase } from "@/lib/database";
import type { AppAdapters, Unsubscribe } from "@/lib/device/adapters";

import type { SerialTaskQueue } from "./sync/SerialTaskQueue";

/** The resources of the signed-in user. They are not serialisable, so they stay out of the state. */
interface UserSession {
  database: UserDatabase;
  token: string;
  syncTasks: SerialTaskQueue;
  /** Aborted at sign-out, so that no request outlives its user. */
  abortController: AbortController;
  unsubscribeFromLiveUpdates: Unsubscribe;
}

/** The extra argument of every thunk. */
export class AppServices {
  session: UserSession | null = null;

  constructor(readonly adapters: AppAdapters) {}

  getSession(): UserSession {
    if (!this.session) throw new Error("session is null: no user is signed in");
    return this.session;
  }
}
