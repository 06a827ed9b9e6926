import { randomBytes, randomInt } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import getPort from "get-port";

import { Mailbox } from "./Mailbox";
import { ServerProcess } from "./ServerProcess";
import {
  buildApiCommand,
  buildLocalSettings,
  buildMailboxCommand,
  buildServerEnvironment,
  CELERY_WORKER_COMMAND,
  PREPARE_STORES_COMMAND,
  REMOVE_STORES_COMMAND,
  type Command,
  type ServerSettings,
} from "../../../dev/launcher/serverCommands";
import type { FirstAuthor, SeedServer } from "../seed/SeedServer";
import { TestOrganisation } from "../seed/TestOrganisation";

interface TestServerOptions {
  workerCount?: number;
  /** PLENUM_* variables that replace the defaults. */
  settings?: ServerSettings;
}

interface Ports {
  api: number;
  smtp: number;
  mailbox: number;
}

/** gunicorn, Celery and a mailbox on free ports, with their own database and Redis key prefix. */
export class TestServer implements SeedServer {
  readonly apiUrl: string;
  readonly fetch = globalThis.fetch;
  readonly mailbox: Mailbox;
  private readonly environment: NodeJS.ProcessEnv;
  private readonly processes: { api?: ServerProcess; celery?: ServerProcess; mail?: ServerProcess } =
    {};

  constructor(
    private readonly ports: Ports,
    private readonly workerCount: number,
    readonly settings: ServerSettings,
  ) {
    this.apiUrl = `http://127.0.0.1:${ports.api}`;
    this.mailbox = new Mailbox(`http://127.0.0.1:${ports.mailbox}`);
    this.environment = buildServerEnvironment(settings);
  }

  async start(): Promise<void> {
    const mail = this.spawn(buildMailboxCommand(this.ports.smtp, this.ports.mailbox));
    this.processes.mail = mail;
    await this.runCommand(PREPARE_STORES_COMMAND);
    this.processes.celery = this.spawn(CELERY_WORKER_COMMAND);
    await Promise.all([this.startApi(), mail.waitForReply(`${this.mailbox.url}/healthz`)]);
  }

  async startApi(changedSettings: ServerSettings = {}): Promise<void> {
    const command = buildApiCommand(`127.0.0.1:${this.ports.api}`, this.workerCount);
    const api = new ServerProcess(command, { ...this.environment, ...changedSettings });
    this.processes.api = api;
    await api.waitForReply(`${this.apiUrl}/health`);
  }

  async stopApi(): Promise<void> {
    await this.processes.api?.stop("SIGINT");
  }

  /** Restarts gunicorn on the same port, without waiting for open requests. */
  async restart(changedSettings?: ServerSettings): Promise<void> {
    await this.stopApi();
    await this.startApi(changedSettings);
  }

  async stop(): Promise<void> {
    const { celery, mail } = this.processes;
    await Promise.all([this.stopApi(), celery?.stop("SIGKILL"), mail?.stop("SIGKILL")]);
    await rm(this.settings.PLENUM_STORAGE_DIRECTORY!, { recursive: true, force: true });
    await this.runCommand(REMOVE_STORES_COMMAND);
  }

  /** Runs a command in the server's environment, and resolves to its output. */
  async runCommand(command: Command): Promise<string> {
    const commandProcess = this.spawn(command);
    await commandProcess.waitForSuccess();
    return commandProcess.output;
  }

  createOrganisation(name?: string): Promise<TestOrganisation> {
    return TestOrganisation.create(this, name);
  }

  async createFirstAuthor({ org_name, email, display_name }: FirstAuthor): Promise<void> {
    const author = [`--author-email=${email}`, `--author-name=${display_name}`];
    await this.runCommand(["flask", "create-organisation", `--name=${org_name}`, ...author]);
  }

  getLog(): string {
    return [this.processes.api?.output, this.processes.celery?.output].join("\n");
  }

  private spawn(command: Command): ServerProcess {
    return new ServerProcess(command, this.environment);
  }
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const ports = { api: await findPort(), smtp: await findPort(), mailbox: await findPort() };
  const settings = { ...(await createSettings(ports.smtp)), ...options.settings };
  const server = new TestServer(ports, options.workerCount ?? 1, settings);
  try {
    await server.start();
  } catch (error) {
    // If PostgreSQL or Redis is down the cleanup fails too, and the first error explains both.
    await server.stop().catch(() => undefined);
    throw error;
  }
  return server;
}

/** Ports below the ephemeral range cannot be taken by an outgoing connection before they are bound. */
function findPort(): Promise<number> {
  return getPort({ host: "127.0.0.1", port: randomInt(20_000, 32_000) });
}

async function createSettings(smtpPort: number): Promise<ServerSettings> {
  const name = `plenum_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = new URL(process.env.PLENUM_TEST_DATABASE_URL ?? "postgresql:///postgres");
  databaseUrl.pathname = `/${name}`;
  return {
    ...buildLocalSettings(smtpPort),
    PLENUM_SECRET_KEY: randomBytes(32).toString("hex"),
    PLENUM_DATABASE_URL: databaseUrl.href,
    PLENUM_REDIS_URL: process.env.PLENUM_TEST_REDIS_URL ?? "redis://localhost:6379/0",
    PLENUM_REDIS_KEY_PREFIX: name,
    PLENUM_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), "plenum-storage-")),
  };
}
