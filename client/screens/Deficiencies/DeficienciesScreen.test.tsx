import { fireEvent, screen } from "@testing-library/react-native";

import { renderTestRun } from "@test/support/screens/renderTestRun";
import { pressButton } from "@test/support/screens/screenActions";

const STEPS = [{ label: "Airflow" }, { label: "Amps" }];
const RESPONSES = {
  Amps: { deficiency_status: "corrected", deficiency_description: "Belt is loose" },
  Airflow: { deficiency_status: "open", deficiency_description: "Duct is kinked" },
};

async function renderDeficiencies(responses) {
  const { navigate, project } = await renderTestRun({ steps: STEPS, responses });
  await navigate("Deficiencies", { projectId: project.id });
}

describe("Deficiencies", () => {
  test("says how to report one when there are none", async () => {
    await renderDeficiencies({});
    expect(await screen.findByText(/choose Report deficiency/)).toBeOnTheScreen();
  });

  test("lists them in the order of their numbers", async () => {
    await renderDeficiencies(RESPONSES);
    const descriptions = await screen.findAllByText(/Belt is loose|Duct is kinked/);
    expect(descriptions.map((text) => text.props.children)).toEqual([
      "Belt is loose",
      "Duct is kinked",
    ]);
  });

  test("the Open filter hides a corrected one", async () => {
    await renderDeficiencies(RESPONSES);
    fireEvent.press(await screen.findByRole("checkbox", { name: "Open · 1" }));
    expect(await screen.findByText("Duct is kinked")).toBeOnTheScreen();
    expect(screen.queryByText("Belt is loose")).toBeNull();
  });

  test("shows a correction made in Test Run after going back", async () => {
    await renderDeficiencies(RESPONSES);
    await pressButton("Open SD-1, Airflow");
    await pressButton("Mark corrected");
    await pressButton("Back");
    expect(await screen.findByRole("checkbox", { name: "Corrected · 2" })).toBeOnTheScreen();
  });
});
