import type { Role } from "@/domain/entities";
import { FakeApiServer } from "@test/fakes/FakeApiServer";

import { createTestAdapters } from "./testAdapters";
import { seedThreeOutlets } from "../seed/seedThreeOutlets";
import { getSession } from "../seed/TestUser";

/** A fake server with the three-outlet project, and a new device of a user with that role. */
export async function createOutletScenario(role: Role = "technician") {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const technician = await organisation.createUser();
  const seed = await seedThreeOutlets(organisation, technician);
  const session = getSession(role === "author" ? organisation.author : technician);
  const adapters = createTestAdapters({ fetch: server.fetch });
  return { ...seed, server, organisation, technician, adapters, session };
}
