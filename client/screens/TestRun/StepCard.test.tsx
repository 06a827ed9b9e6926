import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderTestRun, selectStepMenuAction } from "@test/support/screens/renderTestRun";
import { pressButton, typeInInput } from "@test/support/screens/screenActions";
import { selectOption } from "@test/support/screens/selectOption";

const CHECK_STEP = { label: "Damper moves", input: "check" };
const CHOICE_STEP = { label: "Position", input: "choice", choices: ["Open", "Closed"] };
const TEXT_STEP = { label: "Remarks", input: "text" };
const OPEN_DEFICIENCY = { deficiency_status: "open", deficiency_description: "Duct is kinked" };

async function toggleCheckbox() {
  await act(async () => fireEvent.press(screen.getByRole("checkbox", { name: "Damper moves" })));
}

describe("answers", () => {
  test("a ticked checkbox is stored as 1", async () => {
    const { getSyncedResponse } = await renderTestRun({ steps: [CHECK_STEP] });
    await toggleCheckbox();
    expect(await getSyncedResponse("Damper moves")).toMatchObject({ value_num: 1 });
  });

  test("a checkbox stays unticked and shows Not saved when the write fails", async () => {
    const { adapters } = await renderTestRun({ steps: [CHECK_STEP] });
    adapters.databases.setStatementHook(() => {
      throw new Error("database or disk is full");
    });
    await toggleCheckbox();
    expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Damper moves" })).not.toBeChecked();
  });

  test("a picked choice is stored", async () => {
    const { getSyncedResponse } = await renderTestRun({ steps: [CHOICE_STEP] });
    selectOption(/^Position/, "Closed");
    expect(await getSyncedResponse("Position")).toMatchObject({ value_text: "Closed" });
  });

  test("Clear answer empties a choice", async () => {
    await renderTestRun({ steps: [CHOICE_STEP], responses: { Position: { value_text: "Open" } } });
    await selectStepMenuAction("Position", "Clear answer");
    expect(await screen.findByRole("button", { name: "Position: Choose" })).toBeOnTheScreen();
  });

  test("typed text is stored", async () => {
    const { getSyncedResponse } = await renderTestRun({ steps: [TEXT_STEP] });
    await typeInInput("Remarks", "Belt is worn");
    expect(await getSyncedResponse("Remarks")).toMatchObject({ value_text: "Belt is worn" });
  });

  test("text of 2,001 characters is refused with the limit", async () => {
    await renderTestRun({ steps: [TEXT_STEP] });
    await typeInInput("Remarks", "x".repeat(2001));
    expect(screen.getByText("Use at most 2,000 characters.")).toBeOnTheScreen();
  });
});

describe("a note", () => {
  test("is stored with the reading", async () => {
    const { getSyncedResponse } = await renderTestRun({
      responses: { Airflow: { value_num: 430 } },
    });
    await pressButton("Add note to Airflow");
    await typeInInput("Note for Airflow", "Damper fully open");
    expect(await getSyncedResponse("Airflow")).toMatchObject({
      value_num: 430,
      note: "Damper fully open",
    });
  });

  test("keeps its input when the text is cleared", async () => {
    const { runSync } = await renderTestRun({ responses: { Airflow: { note: "Old note" } } });
    await typeInInput("Note for Airflow", "");
    await runSync();
    expect(screen.getByLabelText("Note for Airflow")).toHaveDisplayValue("");
  });
});

describe("Mark N/A", () => {
  test("requires a reason", async () => {
    await renderTestRun();
    await pressButton("Mark N/A: Airflow");
    await typeInInput("Reason", "  ");
    await pressButton("Save as N/A");
    expect(screen.getByText("Enter a reason.")).toBeOnTheScreen();
  });

  test("counts the step as answered", async () => {
    await renderTestRun();
    await pressButton("Mark N/A: Airflow");
    await typeInInput("Reason", "Outlet is blanked off");
    await pressButton("Save as N/A");
    expect(await screen.findByText("AHU-1 · 1 of 1 step")).toBeOnTheScreen();
  });

  test("asks before it discards a typed reason", async () => {
    await renderTestRun();
    await pressButton("Mark N/A: Airflow");
    await typeInInput("Reason", "Outlet is blanked off");
    await pressButton("Close");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Outlet is blanked off");
  });

  test("Undo brings the reading back", async () => {
    await renderTestRun({
      responses: { Airflow: { value_num: 430, na: true, na_reason: "Blocked" } },
    });
    await pressButton("Undo N/A for Airflow");
    expect(await screen.findByLabelText("Airflow")).toHaveDisplayValue("430");
  });
});

describe("a deficiency", () => {
  test("shows its number after it is reported and synced", async () => {
    const { runSync } = await renderTestRun();
    await selectStepMenuAction("Airflow", "Report deficiency");
    await typeInInput("Description", "Duct is kinked");
    await pressButton("Save deficiency");
    await runSync();
    expect(await screen.findByText("Deficiency #1")).toBeOnTheScreen();
  });

  test("can be marked corrected", async () => {
    const { getSyncedResponse } = await renderTestRun({ responses: { Airflow: OPEN_DEFICIENCY } });
    await pressButton("Mark corrected");
    expect(await getSyncedResponse("Airflow")).toMatchObject({ deficiency_status: "corrected" });
  });

  test("is removed after confirmation", async () => {
    const { getSyncedResponse } = await renderTestRun({ responses: { Airflow: OPEN_DEFICIENCY } });
    await selectStepMenuAction("Airflow", "Remove deficiency");
    await pressButton("Remove");
    expect((await getSyncedResponse("Airflow")).deficiency_status).toBeFalsy();
  });
});
