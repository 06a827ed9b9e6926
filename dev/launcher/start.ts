// `npm run dev`: prepares the database, then runs every process until one exits or Ctrl-C.
import { mkdirSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";

import concurrently from "concurrently";
import getPort from "get-port";

import { DATA_DIRECTORY, DEV_PORTS, DEV_SETTINGS } from "./devSettings";
import { runCommand } from "./runCommand";
import {
  buildApiCommand,
  buildMailboxCommand,
  buildServerEnvironment,
  CELERY_WORKER_COMMAND,
  DEV_DIRECTORY,
  PREPARE_STORES_COMMAND,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  type Command,
} from "./serverCommands";

const { DEV_API_PORT, DEV_METRO_PORT, DEV_PREVIEW_PORT, DEV_MAILBOX_PORT, DEV_SMTP_PORT } =
  DEV_PORTS;

const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${DEV_API_PORT}`;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanAddress?.address ?? "localhost";
}

async function checkPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} is in use. Stop what uses it, or set ${name} in .env.`);
    }
  }
}

function formatShellCommand(command: Command): string {
  return ["exec", ...command.map((word) => JSON.stringify(word))].join(" ");
}

function listProcesses(serverEnvironment: NodeJS.ProcessEnv) {
  const serverOptions = { cwd: SERVER_DIRECTORY, env: serverEnvironment };
  const serverCommands: Record<string, Command> = {
    // Listens on every interface so that a phone on the LAN can connect.
    api: [...buildApiCommand(`0.0.0.0:${DEV_API_PORT}`, 1), "--reload"],
    worker: CELERY_WORKER_COMMAND,
    schedule: [
      "celery",
      "--app=plenum.worker",
      "--quiet",
      "beat",
      `--schedule=${path.join(DATA_DIRECTORY, "celerybeat-schedule")}`,
    ],
    mailbox: buildMailboxCommand(DEV_SMTP_PORT, DEV_MAILBOX_PORT),
  };
  return [
    ...Object.entries(serverCommands).map(([name, command]) => ({
      name,
      command: formatShellCommand(command),
      ...serverOptions,
    })),
    {
      name: "phone",
      command: `expo start --dev-client --port ${DEV_METRO_PORT}`,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: "preview",
      command: `expo start --web --port ${DEV_PREVIEW_PORT}`,
      cwd: DEV_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: `http://localhost:${DEV_API_PORT}` },
    },
  ];
}

async function startProcesses(): Promise<void> {
  await checkPortsAreFree();
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const environment = buildServerEnvironment(DEV_SETTINGS);
  runCommand(PREPARE_STORES_COMMAND, environment);
  runCommand(["python", "-m", "plenum_dev.sample_data"], environment);

  console.log(`
  Preview        http://localhost:${DEV_PREVIEW_PORT}  (the first load takes about a minute)
  Sign-in codes  http://localhost:${DEV_MAILBOX_PORT}
  Test logins    dev/README.md
  API for phones ${phoneApiUrl}
`);
  const { result } = concurrently(listProcesses(environment), {
    killOthersOn: ["success", "failure"],
    prefixColors: "auto",
  });
  // concurrently has already printed which process exited.
  await result.catch(() => (process.exitCode = 1));
}

startProcesses().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
