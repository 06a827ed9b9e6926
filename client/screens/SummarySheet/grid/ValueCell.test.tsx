import { screen } from "@testing-library/react-native";

import { renderSheet } from "@test/support/screens/renderSheet";

test.each([
  ["open", "SD-1, Airflow measured: 430, open deficiency"],
  ["corrected", "SD-1, Airflow measured: 430"],
])("a reading whose deficiency is %s has the label %s", async (deficiency_status, name) => {
  await renderSheet({ cells: [{ value_num: 430, deficiency_status }] });
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});
