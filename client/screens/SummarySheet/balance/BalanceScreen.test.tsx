import { screen } from "@testing-library/react-native";

import { AIRFLOW } from "@test/support/device/seededDatabase";
import { renderSheet } from "@test/support/screens/renderSheet";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";

async function renderBalance(options) {
  await renderSheet(options);
  await pressButton("Balance");
  await screen.findByRole("heading", { name: "Balance" });
}

test("the lowest outlet is the key", async () => {
  await renderBalance({ cells: [550, 400] });

  expect(screen.getByLabelText("SD-2, 400 of 500 CFM, 80.0%, key outlet")).toBeOnTheScreen();
});

test("an outlet other than the key shows its target", async () => {
  await renderBalance({ cells: [550, 400] });
  expect(screen.getByLabelText("SD-1, 550 of 500 CFM, 110.0%, target 400")).toBeOnTheScreen();
});

test("targets follow a new reading of the key outlet", async () => {
  await renderBalance({ cells: [550, 400] });
  await pressButton(/^SD-2, .*key outlet/);
  await typeInInput("SD-2, Airflow measured", "440");

  expect(await screen.findByLabelText(/^SD-1, .*target 440/)).toBeOnTheScreen();
});

test("Next follows the order that the rows had when the editor opened", async () => {
  await renderBalance({ cells: [550, 400, 450] });
  await pressButton(/^SD-2, .*key outlet/);
  await typeInInput("SD-2, Airflow measured", "600");
  await pressButton("Next row");

  expect(screen.getByLabelText("SD-3, Airflow measured")).toBeOnTheScreen();
});

test("an initial reading stands in until there is a final one", async () => {
  const steps = [{ ...AIRFLOW, records_initial: true }];
  await renderBalance({
    cells: [{ initial_num: 300 }, { initial_num: 200, value_num: 450 }],
    steps,
  });

  expect(screen.getByText("Key outlet: SD-1 at 60.0%")).toBeOnTheScreen();
});

test("a sheet with one outlet offers no Balance", async () => {
  await renderSheet({ cells: [500] });

  expect(screen.queryByRole("button", { name: "Balance" })).toBeNull();
});
