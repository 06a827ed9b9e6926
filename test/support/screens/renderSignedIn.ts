import { act } from "@testing-library/react-native";

import { startDownload, syncNow } from "@/store/sync/syncThunks";
import type { FakeApiServer } from "@test/fakes/FakeApiServer";

import { renderApp } from "./renderApp";
import { createTestAdapters } from "../device/testAdapters";
import { getSession, type TestUser } from "../seed/TestUser";

/** Mounts the app on a new device of user, syncs, and downloads the project if one is given. */
export async function renderSignedIn(server: FakeApiServer, user: TestUser, projectId?: string) {
  const adapters = createTestAdapters({ fetch: server.fetch });
  const app = await renderApp({ adapters, session: getSession(user) });
  const runSync = () => act(() => app.store.dispatch(syncNow()));
  await runSync();
  if (projectId) await act(() => app.store.dispatch(startDownload(projectId)));
  return { ...app, runSync };
}
