import type { AppStore } from "@/store/createAppStore";
import { selectUnsyncedCount } from "@/store/projects/projectsSlice";
import { selectIsSessionExpired, selectSessionStatus } from "@/store/session/sessionSlice";
import { requestSignInCode, signIn, signOut } from "@/store/session/sessionThunks";
import { syncNow } from "@/store/sync/syncThunks";
import { startTestStore } from "@test/support/device/startTestStore";
import { getSession, type TestUser } from "@test/support/seed/TestUser";

import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProjectOnDevice } = setUpScenarios();

/** A signed-in store of a new user, whose device holds that many unsynced readings. */
async function startWithReadings(itemCount: number) {
  const user = await shared.organisation.createUser();
  const { project, items, device } = await createProjectOnDevice({ itemCount, user });
  for (const item of items) await device.enterValue(item, 450);

  const store = await startTestStore({ adapters: device.adapters, session: getSession(user) });
  return { user, project, items, device, store };
}

async function signInAndSync(store: AppStore, { email }: TestUser) {
  await store.dispatch(requestSignInCode(email));
  await store.dispatch(signIn(email, await shared.server.mailbox.waitForSignInCode(email)));
  await store.dispatch(syncNow());
}

test("scenario 15: 20 pending items survive a secure store that throws at start-up", async () => {
  const { user, project, device } = await startWithReadings(20);
  device.adapters.databases.closeConnections();
  device.adapters.secureStorage.setFailing(true);

  const store = await startTestStore({ adapters: device.adapters });
  expect(selectSessionStatus(store.getState())).toBe("signed_out");
  await signInAndSync(store, user);

  expect(await listServerResponses(project)).toHaveLength(20);
});

test("scenario 16: with a token that is no longer valid, entry works and sync asks for sign-in", async () => {
  const { user, items, device, store } = await startWithReadings(1);
  device.adapters.connectivity.setOnline(false);
  await user.api.POST("/auth/sign-out");
  await device.enterValue(items[0]!, 460);

  device.adapters.connectivity.setOnline(true);
  await store.dispatch(syncNow());

  expect(selectIsSessionExpired(store.getState())).toBe(true);
  expect(await device.listItems()).toMatchObject([{ attempts: 0, payload: { value_num: 460 } }]);
});

test("scenario 17: one user's pending items are neither shown nor sent for the next user", async () => {
  const { user, project, store } = await startWithReadings(3);
  await store.dispatch(signOut());

  await signInAndSync(store, shared.colleague);
  expect(selectUnsyncedCount(store.getState())).toBe(0);
  expect(await listServerResponses(project)).toEqual([]);

  await store.dispatch(signOut());
  await signInAndSync(store, user);
  expect(await listServerResponses(project)).toMatchObject(Array(3).fill({ entered_by: user.id }));
});

test("scenario 19: six syncs answered by a captive portal count no attempt and keep the session", async () => {
  const { device, store } = await startWithReadings(1);
  device.interceptor = async () => new Response("<html>Accept the terms</html>");

  for (let index = 0; index < 6; index += 1) await store.dispatch(syncNow());

  expect(await device.listItems()).toMatchObject([{ attempts: 0, last_error: null }]);
  expect(selectSessionStatus(store.getState())).toBe("signed_in");
  expect(selectIsSessionExpired(store.getState())).toBe(false);
});
