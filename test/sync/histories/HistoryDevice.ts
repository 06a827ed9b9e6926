import { ApiError } from "@/lib/api/apiError";
import {
  getProject,
  openUserDatabase,
  type ResponseTarget,
  type UserDatabase,
} from "@/lib/database";
import { downloadProject, runSync, type SyncContext } from "@/lib/sync";
import { createTestAdapters, type TestAdapters } from "@test/support/device/testAdapters";
import type { TestUser } from "@test/support/seed/TestUser";

import type { UniqueValue } from "./ValueLedger";

/** An input keeps what it displayed when it gained focus, whatever a pull brings. */
export interface FocusedInput {
  target: ResponseTarget;
  field: "value_num" | "note";
  displayedValue: UniqueValue | null | undefined;
}

class ProcessKilledError extends Error {}

/** The app's real database and sync engine, on SQLite. */
export class HistoryDevice {
  readonly adapters: TestAdapters;
  database!: UserDatabase;
  focusedInput: FocusedInput | null = null;
  isSyncing = false;
  /** True while a crash is scheduled, which must interrupt only the sync. */
  isCrashing = false;
  private readonly requests: Promise<Response>[] = [];

  constructor(
    readonly name: string,
    readonly user: TestUser,
    readonly projectId: string,
    connection: { apiUrl: string; fetch: typeof fetch },
  ) {
    const recordingFetch: typeof fetch = (input, init) => {
      const request = connection.fetch(input, init);
      this.requests.push(request);
      return request;
    };
    this.adapters = createTestAdapters({ ...connection, fetch: recordingFetch });
  }

  /** Kills the process, if there is one, and starts the app. */
  async restart(): Promise<void> {
    this.adapters.databases.closeConnections();
    this.focusedInput = null;
    this.database = await openUserDatabase(this.adapters, this.user.id);
  }

  getProject() {
    return getProject(this.database, this.projectId);
  }

  /** Syncs, and downloads the project if it is listed. Resolves to the API error that stopped it. */
  async sync(): Promise<ApiError | null> {
    const { database, adapters, user } = this;
    const { signal } = new AbortController();
    const context: SyncContext = { database, adapters, token: user.token, signal, listener: {} };
    this.isSyncing = true;
    try {
      await runSync(context);
      const project = await this.getProject();
      if (project?.download_state === "not_downloaded") await downloadProject(context, project.id);
      return null;
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    } finally {
      // A sync that stops can leave an overlapped request open. A slow reply runs further actions,
      // which must finish before the history continues or is checked.
      await new Promise(setImmediate);
      await Promise.allSettled(this.requests.splice(0));
      this.isSyncing = false;
    }
  }

  /** Kills the process at the given SQL statement of a sync, or after the sync if it has fewer. */
  async crashDuringSync(statementIndex: number): Promise<void> {
    let statementCount = 0;
    this.isCrashing = true;
    this.adapters.databases.setStatementHook(() => {
      if (statementCount++ >= statementIndex) throw new ProcessKilledError();
    });
    await this.sync().catch((error) => {
      if (!(error instanceof ProcessKilledError)) throw error;
    });
    this.adapters.databases.setStatementHook(null);
    this.isCrashing = false;
    await this.restart();
  }
}
