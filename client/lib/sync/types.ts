import type { Account } from "@/domain/entities";
import type { UserDatabase } from "@/lib/database/userDatabase";
import type { AppAdapters } from "@/lib/device/adapters";

export interface SyncProgress {
  phase: "push" | "photos" | "pull" | "download";
  /** Null for a push, whose batches span projects. */
  projectId: string | null;
  completedCount: number;
  totalCount: number;
}

export interface SyncNotice {
  kind: "assigned" | "returned" | "removed" | "submit_refused";
  projectId: string;
  projectName: string;
}

export interface SyncListener {
  onProgress(progress: SyncProgress): void;
  /**
   * Called after each commit that changes what the screens of that project show. With nodeIds, the
   * commit changed no node or template, and only the responses of those nodes.
   */
  onProjectChanged(projectId: string, nodeIds?: readonly string[]): void;
  onNotice(notice: SyncNotice): void;
  onAccount(account: Account): void;
  onTokenRenewed(token: string): void | Promise<void>;
}

/** Binds a sync to one user's token and database. */
export interface SyncContext {
  database: UserDatabase;
  adapters: Pick<AppAdapters, "apiUrl" | "fetch" | "files" | "getCurrentTime">;
  token: string;
  signal: AbortSignal;
  listener: Partial<SyncListener>;
}

export interface SyncOutcome {
  acceptedCount: number;
  conflictCount: number;
  refusedCount: number;
}
