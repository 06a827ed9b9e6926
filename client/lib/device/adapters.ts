import type { NumberLocale } from "@/domain/entities";

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseStorage {
  open(name: string): Promise<SqlConnection>;
  remove(name: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

interface FileUpload extends FileTransfer {
  /** Sent as the multipart part named "file". */
  uri: string;
  fields: Record<string, string>;
  onProgress?(sentByteCount: number): void;
}

interface FileDownload extends FileTransfer {
  /** Receives the whole body before it is stored, and throws to refuse it. */
  validateBody?(bytes: Uint8Array): void;
}

/** Each path is relative to the document directory, whose location changes when iOS updates the app. */
export interface FileStorage {
  /** Stores the captured image at sourceUri as a resized JPEG at path. It may delete the source. */
  storePhoto(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null if no file exists at path. */
  getUri(path: string): Promise<string | null>;
  /** Size of a file, or of a directory's contents; 0 if path does not exist. */
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Removes a file or directory, if it exists. */
  remove(path: string): Promise<void>;
  /** Resolves for any HTTP status, and rejects if no reply arrives. */
  upload(upload: FileUpload): Promise<{ status: number; body: string }>;
  /** Rejects, leaving no file at path, unless the HTTP status is 2xx and the body is valid. */
  download(download: FileDownload, path: string): Promise<void>;
  clearImageCache(): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number | null;
}

export interface DocumentExchange {
  /** Resolves to null if the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Opens the share sheet for a FileStorage path. */
  share(path: string, mimeType: string): Promise<void>;
}

export type Unsubscribe = () => void;

/** A hint only: a connected device may still be unable to reach the server. */
export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface LiveUpdateListener {
  /** Called after each connection, because events sent while disconnected are not replayed. */
  onConnect(): void;
  onProjectChanged(projectId: string): void;
}

export interface LiveUpdates {
  subscribe(token: string, listener: LiveUpdateListener): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  addSyncBreadcrumb(outcome: string, counts: Record<string, number>): void;
}

/** Everything that the app takes from its environment. Each entry point supplies its own. */
export interface AppAdapters {
  apiUrl: string;
  appVersion: string;
  numberLocale: NumberLocale;
  fetch: typeof fetch;
  getCurrentTime(): Date;
  createUuid(): string;
  databases: DatabaseStorage;
  secureStorage: SecureStorage;
  files: FileStorage;
  documents: DocumentExchange;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  liveUpdates: LiveUpdates;
  crashReporter: CrashReporter;
}
