import { createApiClient } from "./apiClient";
import { ApiError, toFailure } from "./apiError";
import { describeError } from "./errorMessages";
import { REQUEST_TIMEOUT_MS, runWithTimeout } from "./requestTimeout";

const HTML = "<html>Accept the terms</html>";

function buildErrorBody(code: string) {
  return JSON.stringify({ error: { code, message: "", details: {} } });
}

function requestTeam(send: typeof fetch, signal?: AbortSignal) {
  const api = createApiClient({ apiUrl: "http://api.plenum.test", fetch: send, token: "token" });
  return api.request((client) => client.GET("/team"), signal);
}

function waitForAbort(signal?: AbortSignal | null) {
  return new Promise<never>((_resolve, reject) => signal?.addEventListener("abort", reject));
}

afterEach(() => jest.useRealTimers());

test("request sends the token as a bearer header", async () => {
  const echoAuthorization: typeof fetch = async (request) =>
    Response.json((request as Request).headers.get("Authorization"));
  expect(await requestTeam(echoAuthorization)).toBe("Bearer token");
});

test.each([
  [200, HTML, "unexpected_reply"],
  [200, "", "unexpected_reply"],
  [401, HTML, "unexpected_reply"],
  [401, buildErrorBody("unauthenticated"), "unauthorized"],
  [403, buildErrorBody("forbidden"), "refused"],
  [413, HTML, "refused"],
  [429, buildErrorBody("rate_limited"), "unavailable"],
  [500, buildErrorBody("internal_error"), "refused"],
  [502, HTML, "unavailable"],
])("status %d with body %s is %s", async (status, body, kind) => {
  await expect(requestTeam(async () => new Response(body, { status }))).rejects.toMatchObject({
    kind,
  });
});

test("a rejected fetch is offline", async () => {
  await expect(requestTeam(() => Promise.reject(new TypeError()))).rejects.toMatchObject({
    kind: "offline",
  });
});

test("a request without a reply times out after 30 s", async () => {
  jest.useFakeTimers();
  const failure = requestTeam((_request, init) => waitForAbort(init?.signal)).catch(toFailure);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await failure).toMatchObject({ kind: "timeout" });
});

test("the caller's signal aborts a request", async () => {
  const controller = new AbortController();
  const request = requestTeam((_request, init) => waitForAbort(init?.signal), controller.signal);
  controller.abort();
  await expect(request).rejects.toMatchObject({ kind: "aborted" });
});

test("a transfer that reports progress outlasts the timeout", async () => {
  jest.useFakeTimers();
  const isAborted = await runWithTimeout(async (signal, restartTimeout) => {
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    restartTimeout();
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    return signal.aborted;
  });
  expect(isAborted).toBe(false);
});

test.each([
  [new ApiError("refused", { code: "invalid_photo" }), "The server could not read this photo."],
  [new ApiError("refused", { code: "code_of_a_newer_server" }), "The server did not accept this."],
  [new Error("SQLITE_FULL"), expect.stringContaining("free storage")],
])("describeError puts %s in the user's words", (error, expected) => {
  expect(describeError(error)).toEqual(expected);
});
