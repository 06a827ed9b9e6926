import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";

import { SERVER_DIRECTORY, type Command } from "../../../dev/launcher/serverCommands";
import { waitUntil } from "../waitUntil";

export class ServerProcess {
  /** Standard output and standard error, interleaved. */
  output = "";
  private readonly child: ChildProcess;

  constructor(
    private readonly command: Command,
    environment: NodeJS.ProcessEnv,
  ) {
    const [program, ...parameters] = command;
    this.child = spawn(program, parameters, { cwd: SERVER_DIRECTORY, env: environment });
    this.child.stdout?.on("data", (chunk) => (this.output += chunk));
    this.child.stderr?.on("data", (chunk) => (this.output += chunk));
  }

  async waitForSuccess(): Promise<void> {
    const [exitCode] = await once(this.child, "close");
    if (exitCode !== 0) throw this.createExitError();
  }

  async waitForReply(url: string): Promise<void> {
    await waitUntil(url, async () => {
      if (this.hasExited()) throw this.createExitError();
      return fetch(url, { method: "HEAD" }).catch(() => undefined);
    });
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    if (this.hasExited()) return;
    this.child.kill(signal);
    await once(this.child, "exit");
  }

  private hasExited(): boolean {
    return this.child.exitCode !== null || this.child.signalCode !== null;
  }

  private createExitError(): Error {
    const command = this.command.join(" ");
    return new Error(`${command} exited with code ${this.child.exitCode}:\n${this.output}`);
  }
}
