import { createOutletScenario } from "@test/support/device/outletScenario";
import { startTestStore } from "@test/support/device/startTestStore";

import { signOut } from "../session/sessionThunks";

const waitForSyncTasks = async (_dispatch, _getState, services) => {
  await new Promise(setImmediate);
  await services.getSession().syncTasks.waitUntilIdle();
};

/** Resolves to the number of project list requests that emitEvent causes. */
async function countSyncs(emitEvent, { automaticSync }) {
  const scenario = await createOutletScenario();
  const store = await startTestStore({ ...scenario, automaticSync });
  await store.dispatch(waitForSyncTasks);
  const { requestedRoutes } = scenario.server;
  const earlierRequestCount = requestedRoutes.length;

  emitEvent(scenario);
  await store.dispatch(waitForSyncTasks);

  return requestedRoutes.slice(earlierRequestCount).filter((route) => route === "GET /projects")
    .length;
}

const EVENTS = {
  "a reconnect": ({ adapters }) => {
    adapters.connectivity.setOnline(false);
    adapters.connectivity.setOnline(true);
  },
  "returning to the foreground": ({ adapters }) => adapters.lifecycle.emitForeground(),
  "a socket event": ({ adapters, project }) => adapters.liveUpdates.emitProjectChanged(project.id),
};

test.each(Object.entries(EVENTS))("%s contacts the server once", async (_name, emitEvent) => {
  expect(await countSyncs(emitEvent, { automaticSync: true })).toBe(1);
});

test.each(Object.entries(EVENTS))(
  "%s does nothing when automatic sync is off",
  async (_name, emitEvent) => {
    expect(await countSyncs(emitEvent, { automaticSync: false })).toBe(0);
  },
);

test("sign-out closes the socket", async () => {
  const scenario = await createOutletScenario();
  const store = await startTestStore(scenario);

  await store.dispatch(signOut());

  expect(scenario.adapters.liveUpdates.getSubscriberCount()).toBe(0);
});
