import { act, screen } from "@testing-library/react-native";

import type { ReviewReading, ReviewRevision } from "@/store/review/reviewApi";
import { buildStep } from "@test/support/builders/entityBuilders";
import {
  buildReading,
  buildReviewItem,
  buildRevision,
} from "@test/support/builders/reviewBuilders";
import { renderReview, REVIEW_ROUTE } from "@test/support/screens/renderReview";
import { pressButton, pressControl } from "@test/support/screens/screenActions";

const HISTORY_ROUTE = "GET /projects/:id/nodes/:id/steps/:id/history";

function renderReading(overrides: Partial<ReviewReading>) {
  const items = [buildReviewItem("SD-1", { readings: [buildReading(overrides)] })];
  return renderReview(() => ({ items }));
}

function findRow(name: RegExp) {
  return screen.findByRole("button", { name });
}

describe("a reading in Review", () => {
  test("has its value, percent, verdict and technician", async () => {
    await renderReading({});
    const name = /^SD-1, Airflow, 430 of 500 CFM, 86\.0%, Out of tolerance, Sam Okafor/;
    expect(await findRow(name)).toBeOnTheScreen();
  });

  test.each<[string, Partial<ReviewRevision>]>([
    ["Filled", { entry_method: "filled" }],
    ["After Submit", { arrived_after_submit: true }],
    ["After unassignment", { arrived_after_unassignment: true }],
    ["Version 1", { other_version: { template_name: "Air outlet", number: 1 } }],
    ["1 photo awaited", { photos: [{ id: "photo", uploaded: false }] }],
    ["Deficiency #3", { deficiency_status: "open", deficiency_number: 3 }],
    ["Initial 310 CFM", { initial_num: 310 }],
    ["Damper fully open", { note: "Damper fully open" }],
  ])("shows %s", async (text, revision) => {
    await renderReading({ response: buildRevision(revision) });
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("shows N/A with its reason in place of the stored value", async () => {
    const response = buildRevision({ na: true, na_reason: "Blanked off" });
    await renderReading({ evaluation: null, response });
    expect(await findRow(/^SD-1, Airflow, N\/A, Blanked off/)).toBeOnTheScreen();
  });

  test("shows the value of a removed step without a percent", async () => {
    await renderReading({ evaluation: null, is_step_removed: true });
    expect(await findRow(/^SD-1, Airflow, 430 CFM, Removed step/)).toBeOnTheScreen();
  });

  test("says that a required step is missing", async () => {
    const step = buildStep({ label: "Nameplate", input: "photo" });
    await renderReading({ step, evaluation: null, response: null, is_missing: true });
    expect(await findRow(/^SD-1, Nameplate, Missing$/)).toBeOnTheScreen();
  });

  test("opens with its earlier values", async () => {
    const { stubRoute } = await renderReading({});
    const revisions = [buildRevision({ server_rev: 2 }), buildRevision({ value_num: 395 })];
    stubRoute(HISTORY_ROUTE, { revisions });
    await pressButton(/^SD-1/);
    expect(await screen.findByText("395 CFM")).toBeOnTheScreen();
  });

  test("offers to try again when its history fails to load", async () => {
    const { stubRoute } = await renderReading({});
    stubRoute(HISTORY_ROUTE, {}, 503);
    await pressButton(/^SD-1/);
    await screen.findByText("The history didn’t load");
    stubRoute(HISTORY_ROUTE, { revisions: [buildRevision({ value_num: 395 })] });
    await pressButton("Try again");
    expect(await screen.findByText("395 CFM")).toBeOnTheScreen();
  });
});

describe("the list of Review", () => {
  test("says what to do when the project has no items", async () => {
    await renderReview(() => ({}));
    expect(await screen.findByText("Nothing to review yet")).toBeOnTheScreen();
  });

  test("shows only what the server returns for the selected filter", async () => {
    await renderReview((query) => ({
      counts: { flagged_count: 1 },
      items: [buildReviewItem(query.get("filter") === "out_of_tolerance" ? "SD-2" : "SD-1")],
    }));
    await pressControl("checkbox", "Out of tolerance · 1");
    expect(await findRow(/^SD-2/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^SD-1/ })).toBeNull();
  });

  test("has no pill for deleted equipment when there is none", async () => {
    await renderReview(() => ({}));
    await screen.findByRole("checkbox", { name: "All" });
    expect(screen.queryByRole("checkbox", { name: /Deleted equipment/ })).toBeNull();
  });

  test("loads the next page when its end is in view", async () => {
    await renderReview((query) =>
      query.has("cursor")
        ? { items: [buildReviewItem("SD-2")] }
        : { items: [buildReviewItem("SD-1")], next_cursor: "sd-1" },
    );
    expect(await findRow(/^SD-2/)).toBeOnTheScreen();
  });

  test("mounts only about a screenful of a long page", async () => {
    const items = Array.from({ length: 200 }, (_, index) => buildReviewItem(`SD-${index}`));
    await renderReview(() => ({ items }));
    expect((await screen.findAllByText(/^SD-\d+ · Airflow$/)).length).toBeLessThan(30);
  });

  test("reloads when the server reports a change to the project", async () => {
    const items = [buildReviewItem("SD-1")];
    const { adapters, projectId } = await renderReview(() => ({ items }));
    await findRow(/^SD-1/);
    items.push(buildReviewItem("SD-2"));
    await act(async () => adapters.liveUpdates.emitProjectChanged(projectId));
    expect(await findRow(/^SD-2/)).toBeOnTheScreen();
  });

  test("keeps its readings and warns when a reload fails", async () => {
    const { adapters, projectId, stubRoute } = await renderReading({});
    await findRow(/^SD-1/);
    stubRoute(REVIEW_ROUTE, {}, 503);
    await act(async () => adapters.liveUpdates.emitProjectChanged(projectId));
    expect(await screen.findByText("These readings may be out of date.")).toBeOnTheScreen();
    expect(await findRow(/^SD-1/)).toBeOnTheScreen();
  });

  test("loads on Try again after its first request fails", async () => {
    let isReachable = false;
    await renderReview(() => {
      if (!isReachable) throw new TypeError("Network request failed");
      return { items: [buildReviewItem("SD-1")] };
    });
    await screen.findByText("The readings didn’t load");
    isReachable = true;
    await pressButton("Try again");
    expect(await findRow(/^SD-1/)).toBeOnTheScreen();
  });
});
