// The server's processes, as `npm run dev` and the test harness both start them.
import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

export type Command = [program: string, ...parameters: string[]];
export type ServerSettings = Record<string, string>;

export const PREPARE_STORES_COMMAND: Command = ["python", "-m", "plenum_dev.stores", "prepare"];
export const REMOVE_STORES_COMMAND: Command = ["python", "-m", "plenum_dev.stores", "remove"];

export const CELERY_WORKER_COMMAND: Command = [
  "celery",
  "--app=plenum.worker",
  "--quiet",
  "worker",
  // The default prefork pool does not work on macOS.
  "--pool=threads",
  "--concurrency=2",
  "--without-gossip",
  "--without-mingle",
];

export function buildApiCommand(address: string, workerCount: number): Command {
  return [
    "gunicorn",
    `--workers=${workerCount}`,
    `--bind=${address}`,
    // Open sockets would otherwise delay each stop by 30 s.
    "--graceful-timeout=1",
    // Its default path would be shared by servers that run side by side.
    "--no-control-socket",
    "plenum_dev.preview_app:app",
  ];
}

export function buildMailboxCommand(smtpPort: number, webPort: number): Command {
  return ["maildev", "--ip=127.0.0.1", `--smtp=${smtpPort}`, `--web=${webPort}`, "--silent"];
}

/** The settings that development and tests share. */
export function buildLocalSettings(smtpPort: number): ServerSettings {
  return {
    PLENUM_SMTP_HOST: "127.0.0.1",
    PLENUM_SMTP_PORT: String(smtpPort),
    PLENUM_SMTP_USE_TLS: "false",
    PLENUM_MAIL_SENDER: "Plenum <plenum@example.com>",
    PLENUM_SIGN_IN_ADDRESS_LIMIT: "10000/minute",
    PLENUM_SIGN_IN_CLIENT_LIMIT: "10000/minute",
    PLENUM_LOG_EXCEPTION_MESSAGES: "true",
  };
}

function findVirtualEnvironment(): string {
  try {
    const options = { cwd: SERVER_DIRECTORY, encoding: "utf8" } as const;
    return execFileSync("poetry", ["env", "info", "--path"], options).trim();
  } catch {
    throw new Error('The server\'s packages are missing. Run "poetry -C server install".');
  }
}

/** Builds the environment in which each Command of this module runs, from SERVER_DIRECTORY. */
export function buildServerEnvironment(settings: ServerSettings): NodeJS.ProcessEnv {
  const programDirectories = [
    path.join(findVirtualEnvironment(), "bin"),
    path.join(ROOT_DIRECTORY, "node_modules/.bin"),
  ];
  return {
    ...process.env,
    ...settings,
    PATH: [...programDirectories, process.env.PATH].join(path.delimiter),
    PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: "1",
    FLASK_APP: "plenum.app",
  };
}
