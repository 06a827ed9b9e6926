import { ApiError } from "./apiError";

export const REQUEST_TIMEOUT_MS = 30_000;

/** restartTimeout lets a transfer that makes progress run for longer than REQUEST_TIMEOUT_MS. */
type NetworkOperation<Result> = (
  signal: AbortSignal,
  restartTimeout: () => void,
) => Promise<Result>;

/** Runs operation under the timeout and parentSignal. It rejects only with ApiError. */
export async function runWithTimeout<Result>(
  operation: NetworkOperation<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  if (parentSignal?.aborted) throw new ApiError("aborted");
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  function restartTimeout() {
    clearTimeout(timer);
    timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  }
  parentSignal?.addEventListener("abort", abort);

  try {
    return await operation(controller.signal, restartTimeout);
  } catch (error) {
    if (parentSignal?.aborted) throw new ApiError("aborted");
    if (controller.signal.aborted) throw new ApiError("timeout");
    if (error instanceof ApiError) throw error;
    throw new ApiError(isJsonSyntaxError(error) ? "unexpected_reply" : "offline");
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener("abort", abort);
  }
}

function isJsonSyntaxError(error: unknown): boolean {
  // Compared by name, because instanceof is false for an error from another realm.
  return (error as Partial<Error> | null)?.name === "SyntaxError";
}
