import * as Sentry from "@sentry/react-native";

import { createCrashReporter } from "./crashReporter";

const DSN = "https://key@sentry.invalid/1";
const USER_DATA = ["412.375", "Damper seized", "secret-session-token", "sam@example.com"];
const USER_TEXT = USER_DATA.join(" ");

const send = jest.fn();

function createReporter(dsn) {
  return createCrashReporter({ dsn, transport: () => ({ send, flush: async () => true }) });
}

async function getSentEvents() {
  await Sentry.flush();
  return send.mock.calls.flatMap(([[, items]]) => items.map(([, payload]) => payload));
}

async function expectOneEventWithoutUserData() {
  const events = await getSentEvents();
  expect(events).toHaveLength(1);
  for (const text of USER_DATA) expect(JSON.stringify(events)).not.toContain(text);
}

beforeEach(() => {
  send.mockReset().mockResolvedValue({});
  // The development symbolicator would request stack frames from Metro.
  jest.replaceProperty(globalThis, "__DEV__", false);
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getGlobalScope().clearBreadcrumbs();
  jest.restoreAllMocks();
});

test("sends nothing without a DSN", async () => {
  createReporter(undefined).reportError(new Error("failure"));

  expect(await getSentEvents()).toEqual([]);
});

test("sends the type and stack trace of an error", async () => {
  createReporter(DSN).reportError(new RangeError("failure"));

  const [event] = await getSentEvents();
  expect(event.exception.values[0].type).toBe("RangeError");
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test("attaches sync outcomes as breadcrumbs", async () => {
  const reporter = createReporter(DSN);
  reporter.addSyncBreadcrumb("completed", { pushedCount: 3 });
  reporter.reportError(new Error("failure"));

  const [event] = await getSentEvents();
  expect(event.breadcrumbs).toMatchObject([{ message: "completed", data: { pushedCount: 3 } }]);
});

test.each([
  ["an error message", new Error(USER_TEXT)],
  ["the cause of an error", new Error("failure", { cause: new Error(USER_TEXT) })],
  ["a thrown string", USER_TEXT],
  ["a thrown object", { status: 422, body: USER_TEXT }],
])("removes user data from %s", async (_description, error) => {
  createReporter(DSN).reportError(error);

  await expectOneEventWithoutUserData();
});

test.each(["console", "xhr", "touch", "navigation"])(
  "drops an automatic %s breadcrumb",
  async (category) => {
    const reporter = createReporter(DSN);
    Sentry.addBreadcrumb({ category, message: USER_TEXT, data: { url: USER_TEXT } });
    reporter.reportError(new Error("failure"));

    await expectOneEventWithoutUserData();
  },
);

test("drops a breadcrumb that is merged into the event, as native ones are", async () => {
  createReporter(DSN);
  Sentry.captureEvent({ message: "failure", breadcrumbs: [{ message: USER_TEXT }] });

  await expectOneEventWithoutUserData();
});

test("drops the report silently when Sentry is unreachable", async () => {
  const logError = jest.spyOn(console, "error");
  send.mockRejectedValue(new TypeError("Network request failed"));
  createReporter(DSN).reportError(new Error("failure"));

  expect(await getSentEvents()).toHaveLength(1);
  expect(logError).not.toHaveBeenCalled();
});
