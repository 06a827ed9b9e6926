import { act, screen } from "@testing-library/react-native";

import { buildReviewItem } from "@test/support/builders/reviewBuilders";
import { renderReview } from "@test/support/screens/renderReview";
import { confirmDialog, pressButton, typeInInput } from "@test/support/screens/screenActions";

describe("Mark complete", () => {
  test("is not offered before the project is submitted", async () => {
    await renderReview(() => ({ project: { status: "in_progress" }, counts: { item_count: 2 } }));
    await screen.findByText("You can mark it complete once it is submitted.");
    expect(screen.queryByRole("button", { name: "Mark complete" })).toBeNull();
  });

  test("lists what is still open in its confirmation", async () => {
    await renderReview(() => ({ counts: { open_deficiency_count: 2 } }));
    await pressButton("Mark complete");
    expect(await screen.findByText(/2 open deficiencies/)).toBeOnTheScreen();
  });

  test("sends the version that is on screen", async () => {
    const { stubRoute } = await renderReview(() => ({ project: { version: 7 } }));
    const bodies = stubRoute("POST /projects/:id/complete", {});
    await pressButton("Mark complete");
    await confirmDialog("Mark complete");
    await screen.findByText("Project marked complete");
    expect(bodies).toEqual([{ reviewed_version: 7 }]);
  });

  test("says so when new results have arrived", async () => {
    const { stubRoute } = await renderReview(() => ({}));
    const error = { code: "project_changed", details: {} };
    stubRoute("POST /projects/:id/complete", { error }, 409);
    await pressButton("Mark complete");
    await confirmDialog("Mark complete");
    expect(await screen.findByText(/New results have arrived/)).toBeOnTheScreen();
  });
});

describe("Return", () => {
  test("needs a comment", async () => {
    await renderReview(() => ({}));
    await pressButton("Return");
    await pressButton("Return project");
    expect(await screen.findByText("Say what the technicians need to do.")).toBeOnTheScreen();
  });

  test("sends the comment", async () => {
    const { stubRoute } = await renderReview(() => ({}));
    const bodies = stubRoute("POST /projects/:id/return", {});
    await pressButton("Return");
    await typeInInput("Comment", "Read SD-1 again. ");
    await pressButton("Return project");
    await screen.findByText("Returned to the technicians");
    expect(bodies).toEqual([{ comment: "Read SD-1 again." }]);
  });

  test("keeps the comment when the device is offline", async () => {
    const { adapters } = await renderReview(() => ({}));
    await pressButton("Return");
    await typeInInput("Comment", "Read SD-1 again.");
    await act(async () => adapters.connectivity.setOnline(false));
    await pressButton("Return project");
    await screen.findByText("Not returned");
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Read SD-1 again.");
  });
});

describe("a complete project", () => {
  test("can be reopened", async () => {
    const { stubRoute } = await renderReview(() => ({ project: { status: "complete" } }));
    stubRoute("POST /projects/:id/reopen", {});
    await pressButton("Reopen");
    await confirmDialog("Reopen");
    expect(await screen.findByText("Project reopened")).toBeOnTheScreen();
  });

  test("does not offer to restore deleted equipment", async () => {
    const items = [buildReviewItem("SD-1")];
    const counts = { deleted_subtree_count: 1, deleted_response_count: 1 };
    await renderReview(() => ({ project: { status: "complete" }, counts, items }));
    await pressButton("Show deleted equipment");
    await screen.findByRole("button", { name: /^SD-1/ });
    expect(screen.queryByRole("button", { name: /^Restore/ })).toBeNull();
  });
});
