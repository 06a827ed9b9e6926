import { screen } from "@testing-library/react-native";

import { renderOutletProject } from "@test/support/screens/renderOutletProject";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

async function renderWithMissingReading() {
  const app = await renderOutletProject("technician", ({ saveAirflows }) => saveAirflows(500, 500));
  await app.navigate("Submit", app.params);
  await screen.findByText("1 required step still open");
}

test("a missing required step disables Submit", async () => {
  await renderWithMissingReading();
  expect(screen.getByRole("button", { name: "Submit project" })).toBeDisabled();
});

test("answering the last missing step enables Submit without a sync", async () => {
  await renderWithMissingReading();
  await pressButton(/^SD-3 · Airflow/);
  await screen.findByLabelText("Airflow");
  await typeInInput("Airflow", "500");
  await pressButton("Back");

  expect(await screen.findByText("Ready to submit")).toBeOnTheScreen();
});
