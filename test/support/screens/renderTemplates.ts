import { FakeApiServer } from "@test/fakes/FakeApiServer";

import { renderSignedIn } from "./renderSignedIn";
import type { TestOrganisation } from "../seed/TestOrganisation";

type TemplateOptions = Parameters<TestOrganisation["createTemplate"]>[0];

/** Mounts an author's app on the Templates tab, with these templates synced. */
export async function renderTemplates(...templateOptions: TemplateOptions[]) {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const templates = await Promise.all(
    templateOptions.map((options) => organisation.createTemplate(options)),
  );
  const app = await renderSignedIn(server, organisation.author);
  await app.navigate("Tabs", { screen: "Templates" });
  return { ...app, server, organisation, templates };
}
