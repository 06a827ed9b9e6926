import * as deviceDatabase from "@/lib/database";
import { selectProjectSyncItems } from "@/lib/database/repositories/syncItemRepository";
import {
  downloadProject,
  pullChanges,
  runSync,
  type SyncContext,
  type SyncNotice,
} from "@/lib/sync";
import { createTestAdapters, type TestAdapters } from "@test/support/device/testAdapters";
import { getStep, type TestNode } from "@test/support/seed/TestProject";
import type { TestUser } from "@test/support/seed/TestUser";

interface SentRequest {
  path: string;
  /** The items of a push; empty for any other request. */
  items: { id: string; payload: Record<string, unknown> }[];
}

/** forward sends the request to the server, with any change made to its items. */
type Interceptor = (request: SentRequest, forward: () => Promise<Response>) => Promise<Response>;

/** The app's database and sync code for one user and project, with a controllable network. */
export class ScenarioDevice {
  readonly adapters: TestAdapters;
  readonly notices: SyncNotice[] = [];
  readonly abortController = new AbortController();
  requests: SentRequest[] = [];
  interceptor: Interceptor | null = null;
  database!: deviceDatabase.UserDatabase;

  constructor(
    apiUrl: string,
    private readonly user: TestUser,
    readonly projectId: string,
  ) {
    this.adapters = createTestAdapters({
      apiUrl,
      fetch: (input, init) => this.sendRequest(input, init),
    });
  }

  get context(): SyncContext {
    const { database, adapters } = this;
    const listener = { onNotice: (notice: SyncNotice) => this.notices.push(notice) };
    return {
      database,
      adapters,
      token: this.user.token,
      signal: this.abortController.signal,
      listener,
    };
  }

  /** Also the first start. Open transactions roll back, as when the process is killed. */
  async restart() {
    this.adapters.databases.closeConnections();
    this.database = await deviceDatabase.openUserDatabase(this.adapters, this.user.id);
  }

  download = () => downloadProject(this.context, this.projectId);
  pull = () => pullChanges(this.context);
  sync = () => runSync(this.context);

  async repeatSync(syncCount: number) {
    for (let index = 0; index < syncCount; index += 1) await this.sync();
  }

  /** The input that a screen shows for the step at this moment. */
  async focusInput(node: TestNode, label = "Airflow"): Promise<deviceDatabase.ResponseTarget> {
    const baseRev = (await this.getResponse(node, label))?.base_rev ?? null;
    return { nodeId: node.id, step: getStep(node.template, label), baseRev };
  }

  saveInput(input: deviceDatabase.ResponseTarget, changes: deviceDatabase.ResponseEdit["changes"]) {
    return deviceDatabase.saveResponseEdits(this.database, this.projectId, [
      { ...input, changes, entryMethod: "typed" },
    ]);
  }

  async enterValue(node: TestNode, value_num: number) {
    return this.saveInput(await this.focusInput(node), { value_num });
  }

  async takePhoto(node: TestNode, bytes?: Uint8Array): Promise<string> {
    const sourceUri = this.adapters.files.createCapturedPhoto(bytes);
    const saved = await deviceDatabase.addPhoto(
      this.database,
      this.projectId,
      await this.focusInput(node),
      sourceUri,
    );
    return saved.responses[0]!.photo_ids.at(-1)!;
  }

  editTree(...edits: deviceDatabase.TreeEdit[]) {
    return deviceDatabase.saveTreeEdits(this.database, this.projectId, edits);
  }

  async getResponse(node: TestNode, label = "Airflow") {
    const responses = await deviceDatabase.getResponses(this.database, this.projectId, [node.id]);
    return responses[node.id]?.[getStep(node.template, label).step_key];
  }

  getProject = () => deviceDatabase.getProject(this.database, this.projectId);
  getTree = () => deviceDatabase.getProjectTree(this.database, this.projectId);
  listItems = () => this.database.read((sql) => selectProjectSyncItems(sql, this.projectId));
  listPushSizes = () => this.requests.map(({ items }) => items.length).filter((size) => size > 0);

  private async sendRequest(...[input, init]: Parameters<typeof fetch>): Promise<Response> {
    const request = new Request(input, init);
    const path = new URL(request.url).pathname;
    const body = path === "/sync/push" ? await request.clone().json() : null;
    const sentRequest: SentRequest = { path, items: body?.items ?? [] };
    this.requests.push(sentRequest);
    const forward = () => fetch(request, body ? { body: JSON.stringify(body) } : {});
    return this.interceptor ? this.interceptor(sentRequest, forward) : forward();
  }
}

export const dropConnection = () => Promise.reject(new TypeError("Network request failed"));

/** Makes the server refuse the pushed items that match, by invalidating them in transit. */
export function invalidateItems(
  matches: (payload: Record<string, unknown>) => boolean,
): Interceptor {
  return ({ items }, forward) => {
    for (const { payload } of items.filter((item) => matches(item.payload))) {
      Object.assign(payload, "action" in payload ? { name: "" } : { value_num: -1 });
    }
    return forward();
  };
}
