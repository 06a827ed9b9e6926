import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { AppAdapters, LiveUpdateListener, PickedDocument } from "@/lib/device/adapters";

import { createNodeFileStorage } from "./nodeFileStorage";
import { createSqliteStorage } from "./sqliteStorage";

function createListenerSet<Listener>() {
  const listeners = new Set<Listener>();
  function subscribe(listener: Listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }
  return { listeners, subscribe };
}

function createClock() {
  let fixedTime: Date | null = null;
  return {
    getTime: () => fixedTime ?? new Date(),
    setTime(time: Date) {
      fixedTime = time;
    },
  };
}

function createConnectivity() {
  const { listeners, subscribe } = createListenerSet<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe,
    isOnline: async () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createSecureStorage() {
  const values = new Map<string, string>();
  let isFailing = false;
  function getValues() {
    if (isFailing) throw new Error("secure storage is unavailable");
    return values;
  }
  return {
    getItem: async (key: string) => getValues().get(key) ?? null,
    setItem: async (key: string, value: string) => void getValues().set(key, value),
    removeItem: async (key: string) => void getValues().delete(key),
    setFailing(value: boolean) {
      isFailing = value;
    },
  };
}

function createDocuments() {
  const sharedFiles: { path: string; mimeType: string }[] = [];
  let nextPick: PickedDocument | null = null;
  return {
    sharedFiles,
    pickSpreadsheet: async () => nextPick,
    share: async (path: string, mimeType: string) => void sharedFiles.push({ path, mimeType }),
    setNextPick(document: PickedDocument | null) {
      nextPick = document;
    },
  };
}

function createLifecycle() {
  const { listeners, subscribe } = createListenerSet<() => void>();
  return {
    subscribeToForeground: subscribe,
    async openSystemSettings() {},
    emitForeground: () => listeners.forEach((listener) => listener()),
  };
}

function createLiveUpdates() {
  const { listeners, subscribe } = createListenerSet<LiveUpdateListener>();
  return {
    subscribe: (_token: string, listener: LiveUpdateListener) => subscribe(listener),
    getSubscriberCount: () => listeners.size,
    emitProjectChanged: (projectId: string) =>
      listeners.forEach((listener) => listener.onProjectChanged(projectId)),
  };
}

function createCrashReporter() {
  const errors: unknown[] = [];
  const breadcrumbs: { outcome: string; counts: Record<string, number> }[] = [];
  return {
    errors,
    breadcrumbs,
    reportError: (error: unknown) => void errors.push(error),
    addSyncBreadcrumb: (outcome: string, counts: Record<string, number>) =>
      void breadcrumbs.push({ outcome, counts }),
  };
}

type TestAdapterOptions = Partial<Pick<AppAdapters, "apiUrl" | "fetch" | "numberLocale">>;

const rejectRequest: typeof fetch = () =>
  Promise.reject(new TypeError("createTestAdapters received neither apiUrl nor fetch"));

/** The adapters of one device, on a temporary directory that dispose() removes. */
export function createTestAdapters(options: TestAdapterOptions = {}) {
  const directory = mkdtempSync(join(tmpdir(), "plenum-device-"));
  const clock = createClock();
  const connectivity = createConnectivity();
  const databases = createSqliteStorage(join(directory, "databases"));
  const send = options.fetch ?? (options.apiUrl ? fetch : rejectRequest);
  const sendIfOnline: typeof fetch = async (input, init) => {
    if (!(await connectivity.isOnline())) throw new TypeError("Network request failed");
    return send(input, init);
  };

  const adapters = {
    apiUrl: options.apiUrl ?? "http://api.plenum.test",
    appVersion: "1.0.0",
    numberLocale: options.numberLocale ?? { decimalSeparator: ".", groupingSeparator: "," },
    fetch: sendIfOnline,
    getCurrentTime: clock.getTime,
    createUuid: (): string => randomUUID(),
    databases,
    secureStorage: createSecureStorage(),
    files: createNodeFileStorage(directory, sendIfOnline),
    documents: createDocuments(),
    connectivity,
    lifecycle: createLifecycle(),
    liveUpdates: createLiveUpdates(),
    crashReporter: createCrashReporter(),
  } satisfies AppAdapters;

  function dispose() {
    databases.closeConnections();
    rmSync(directory, { recursive: true, force: true });
  }

  return { ...adapters, clock, dispose };
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
