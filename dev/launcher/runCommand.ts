import { spawnSync } from "node:child_process";

import { SERVER_DIRECTORY, type Command } from "./serverCommands";

/** Runs command in the foreground, and exits this process if it fails. */
export function runCommand(
  [program, ...parameters]: Command,
  environment: NodeJS.ProcessEnv,
): void {
  const options = { cwd: SERVER_DIRECTORY, env: environment, stdio: "inherit" } as const;
  const { status, error } = spawnSync(program, parameters, options);
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
