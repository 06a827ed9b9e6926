import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 90_000;

/** Polls getValue until it resolves to a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined | false>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
