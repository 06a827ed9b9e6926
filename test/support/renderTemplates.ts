import { act } from "@testing-library/react-native";

import { syncNow } from "@/store/sync/syncThunks";
import { FakeApiServer } from "@test/fakes/FakeApiServer";

import { renderApp } from "./renderApp";
import type { TestOrganisation } from "./seed/TestOrganisation";
import { createTestAdapters } from "./testAdapters";

type TemplateOptions = Parameters<TestOrganisation["createTemplate"]>[0];

/** Mounts an author's app on the Templates tab, with these templates synced. */
export async function renderTemplates(...templateOptions: TemplateOptions[]) {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const templates = await Promise.all(
    templateOptions.map((options) => organisation.createTemplate(options)),
  );
  const { token, api: _api, ...account } = organisation.author;
  const adapters = createTestAdapters({ fetch: server.fetch });
  const app = await renderApp({ adapters, session: { token, account } });
  await act(() => app.store.dispatch(syncNow()));
  await app.navigate("Tabs", { screen: "Templates" });
  return { ...app, server, organisation, templates };
}
