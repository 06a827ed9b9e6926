import { act, screen, within } from "@testing-library/react-native";

import { FIXED_AIRFLOW_STEP, renderTestRun } from "@test/support/screens/renderTestRun";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";
import { selectOption } from "@test/support/screens/selectOption";

const BLOCKED_SUBMIT_MESSAGE = "Answer this step or mark it N/A before you submit.";

describe("moving between items", () => {
  test("Next skips a node without a template", async () => {
    await renderTestRun();
    await pressButton("Next: SD-2");
    expect(await screen.findByRole("heading", { name: "SD-2" })).toBeOnTheScreen();
  });

  test("Next carries no typed text to the next item", async () => {
    await renderTestRun();
    await typeInInput("Airflow", "450");
    await pressButton("Next: SD-2");
    expect(await screen.findByLabelText("Airflow")).toHaveDisplayValue("");
  });

  test("Next reports a reading that is invalid", async () => {
    await renderTestRun();
    await typeInInput("Airflow", "-5");
    await pressButton("Next: SD-2");
    expect(await screen.findByText(/^Airflow was not saved. This value/)).toBeOnTheScreen();
  });

  test("Next reports a reading whose save fails afterwards", async () => {
    const { adapters, store } = await renderTestRun();
    const database = store.dispatch((_dispatch, _state, services) => services.session.database);
    let resumeDatabase;
    void database.read(() => new Promise((resolve) => (resumeDatabase = resolve)));
    await typeInInput("Airflow", "450");
    await pressButton("Next: SD-2");

    adapters.databases.setStatementHook((sql) => {
      if (sql === "COMMIT") throw new Error("database or disk is full");
    });
    await act(async () => resumeDatabase());

    expect(await screen.findByText(/^Airflow was not saved/)).toBeOnTheScreen();
  });

  test("Previous shows the reading that was typed before Next", async () => {
    await renderTestRun();
    await typeInInput("Airflow", "450");
    await pressButton("Next: SD-2");
    await pressButton("Previous");
    expect(await screen.findByLabelText("Airflow")).toHaveDisplayValue("450");
  });

  test("Previous is disabled on the first item", async () => {
    await renderTestRun();
    expect(screen.getByRole("button", { name: "Previous" })).toBeDisabled();
  });
});

describe("the highlighted step", () => {
  const steps = [FIXED_AIRFLOW_STEP, { label: "Amps", required: true }];

  test("says that it blocks Submit while it is unanswered", async () => {
    await renderTestRun({ steps, highlightedStepLabel: "Amps" });
    expect(
      within(screen.getByTestId("step-Amps")).getByText(BLOCKED_SUBMIT_MESSAGE),
    ).toBeOnTheScreen();
  });

  test("drops that message once it is answered", async () => {
    const { runSync } = await renderTestRun({ steps, highlightedStepLabel: "Amps" });
    await typeInInput("Amps", "12");
    await runSync();
    expect(screen.queryByText(BLOCKED_SUBMIT_MESSAGE)).toBeNull();
  });
});

describe("an item that cannot be edited", () => {
  test("is read-only once the project is submitted", async () => {
    const { server, project, runSync } = await renderTestRun();
    server.updateProject(project.id, { status: "submitted" });
    await runSync();
    expect(screen.getByLabelText("Airflow")).toHaveProp("editable", false);
    expect(screen.queryByRole("button", { name: "More actions for Airflow" })).toBeNull();
  });

  test("says so when a pull deletes it", async () => {
    const { project, node, runSync } = await renderTestRun();
    await project.deleteNode(node);
    await runSync();
    expect(await screen.findByText("This item was deleted")).toBeOnTheScreen();
  });
});

describe("a node without a template", () => {
  async function openNodeWithoutTemplate(role) {
    const { navigate, project, nodeWithoutTemplate } = await renderTestRun({ role });
    await navigate("TestRun", { projectId: project.id, nodeId: nodeWithoutTemplate.id });
    await screen.findByText("No template attached");
  }

  test("offers a technician no way to attach one", async () => {
    await openNodeWithoutTemplate("technician");
    expect(screen.queryByRole("button", { name: "Attach template" })).toBeNull();
  });

  test("shows the steps after an author attaches one", async () => {
    await openNodeWithoutTemplate("author");
    await pressButton("Attach template");
    await screen.findByRole("button", { name: /^Template/ });
    selectOption(/^Template/, "Supply outlet");
    await pressButton("Apply to 1 item");
    expect(await screen.findByTestId("step-Airflow")).toBeOnTheScreen();
  });
});
