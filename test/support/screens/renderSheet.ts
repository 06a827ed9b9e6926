import { screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import { PROJECT_ID } from "../device/seededDatabase";
import { seedSheet, SYSTEM_ID, type SheetOptions } from "../device/seedSheet";

export async function renderSheet(options: SheetOptions) {
  const app = await renderApp(await seedSheet(options));
  await app.navigate("SummarySheet", { projectId: PROJECT_ID, nodeId: SYSTEM_ID });
  await screen.findByRole("button", { name: "Open SD-1" }, { timeout: 10_000 });
  return app;
}
