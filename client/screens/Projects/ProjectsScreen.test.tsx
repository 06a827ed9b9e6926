import { act, fireEvent, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync/syncThunks";
import { createOutletScenario } from "@test/support/device/outletScenario";
import { renderApp } from "@test/support/screens/renderApp";
import { pressButton } from "@test/support/screens/screenActions";
import { selectOption } from "@test/support/screens/selectOption";

async function renderProjects(scenario) {
  const app = await renderApp(scenario);
  await act(() => app.store.dispatch(syncNow()));
  return app;
}

async function renderTwoProjects() {
  const scenario = await createOutletScenario();
  await scenario.organisation.createProject({
    name: "Eastgate Clinic",
    site: "14 Alder Road",
    work_type: "startup",
    assignees: [scenario.technician],
  });
  await renderProjects(scenario);
}

function getProjectCardIds() {
  return screen.queryAllByTestId(/^project-/).map((card) => card.props.testID);
}

test("a technician without assignments sees the empty state", async () => {
  const scenario = await createOutletScenario();
  await scenario.project.assign([]);

  await renderProjects(scenario);

  expect(screen.getByText("No projects assigned yet.")).toBeOnTheScreen();
});

test("a technician has no New project button", async () => {
  await renderProjects(await createOutletScenario());

  expect(screen.queryByRole("button", { name: "New project" })).toBeNull();
});

test("the search matches a project's site in any letter case", async () => {
  await renderTwoProjects();

  fireEvent.changeText(screen.getByPlaceholderText("Search name or site"), "ALDER");

  expect(getProjectCardIds()).toEqual(["project-Eastgate Clinic"]);
});

test("the work type filter hides projects of other types", async () => {
  await renderTwoProjects();

  await selectOption(/^Work type/, "Startup");

  expect(getProjectCardIds()).toEqual(["project-Eastgate Clinic"]);
});

test("an interrupted download resumes without requesting the bundle again", async () => {
  const scenario = await createOutletScenario();
  const { server } = scenario;
  server.setPageRecordCount(2);
  await renderProjects(scenario);
  const restorePull = server.intercept("GET /sync/pull", () =>
    Promise.reject(new TypeError("offline")),
  );
  await pressButton("Download Harbor Point Offices");
  await screen.findByText("The download stopped");
  restorePull();

  await pressButton("Resume download Harbor Point Offices");

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
  expect(server.requestedRoutes.filter((route) => route.endsWith("/bundle"))).toHaveLength(1);
});

test("a sync that brings a new assignment announces it", async () => {
  const scenario = await createOutletScenario();
  const { store } = await renderProjects(scenario);
  await scenario.organisation.createProject({
    name: "Eastgate Clinic",
    assignees: [scenario.technician],
  });

  await act(() => store.dispatch(syncNow()));

  expect(screen.getByText("Eastgate Clinic was assigned to you.")).toBeOnTheScreen();
});

describe("after the server refuses the token", () => {
  beforeEach(async () => {
    const scenario = await createOutletScenario();
    const { store } = await renderProjects(scenario);
    scenario.server.expireToken(scenario.session.token);
    await act(() => store.dispatch(syncNow()));
  });

  test("the screen asks for a new sign-in", () => {
    expect(screen.getByText("Sign in again to sync")).toBeOnTheScreen();
  });

  test("the projects stay listed", () => {
    expect(getProjectCardIds()).toEqual(["project-Harbor Point Offices"]);
  });
});

test("the search matches words of the name and the site in any order", async () => {
  await renderTwoProjects();
  fireEvent.changeText(screen.getByPlaceholderText("Search name or site"), "alder clinic");
  expect(getProjectCardIds()).toEqual(["project-Eastgate Clinic"]);
});
