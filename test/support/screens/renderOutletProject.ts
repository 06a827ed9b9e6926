import { act } from "@testing-library/react-native";

import type { Role } from "@/domain/entities";
import { startDownload, syncNow } from "@/store/sync/syncThunks";

import { renderApp } from "./renderApp";
import { createOutletScenario } from "../device/outletScenario";

type OutletScenario = Awaited<ReturnType<typeof createOutletScenario>>;

/** Mounts the app with the three-outlet project downloaded. prepare seeds the server first. */
export async function renderOutletProject(
  role: Role,
  prepare?: (scenario: OutletScenario) => Promise<unknown>,
) {
  const scenario = await createOutletScenario(role);
  await prepare?.(scenario);
  const app = await renderApp(scenario);
  await act(() => app.store.dispatch(syncNow()));
  await act(() => app.store.dispatch(startDownload(scenario.project.id)));
  return { ...scenario, ...app, params: { projectId: scenario.project.id } };
}
