import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import type { ProjectReport } from "@/store/review/reportThunks";
import { renderReview } from "@test/support/screens/renderReview";
import { pressButton } from "@test/support/screens/screenActions";

const POLL_TIMEOUT = { timeout: 10_000 };
const REPORT: ProjectReport = {
  id: randomUUID(),
  format: "pdf",
  status: "ready",
  progress_percent: 100,
  file_name: "Harbor-report.pdf",
  has_unprintable_text: false,
};

/** The server queues the report, and then reports it in polledState. */
async function requestPdf(polledState: Partial<ProjectReport>) {
  const review = await renderReview(() => ({}));
  review.stubRoute("POST /projects/:id/reports", { ...REPORT, status: "queued" }, 202);
  review.stubRoute("GET /projects/:id/reports/:id", { ...REPORT, ...polledState });
  review.stubRoute("GET /projects/:id/reports/:id/file", {});
  await pressButton("Share");
  await pressButton(/^PDF report/);
  return review;
}

describe("sharing a report", () => {
  test("opens the system's share sheet with the file once it is ready", async () => {
    const { adapters } = await requestPdf({});
    const file = {
      path: expect.stringMatching(/Harbor-report\.pdf$/),
      mimeType: "application/pdf",
    };
    await waitFor(() => expect(adapters.documents.sharedFiles).toEqual([file]), POLL_TIMEOUT);
  });

  test("shows the server's progress", async () => {
    await requestPdf({ status: "running", progress_percent: 62 });
    expect(await screen.findByText("62%", {}, POLL_TIMEOUT)).toBeOnTheScreen();
  });

  test("returns to the choice of format on Cancel", async () => {
    await requestPdf({ status: "running" });
    await pressButton("Cancel");
    expect(screen.getByRole("button", { name: /^Excel workbook/ })).toBeOnTheScreen();
  });

  test("can be tried again after the server fails to build it", async () => {
    const { adapters, stubRoute } = await requestPdf({ status: "failed" });
    await screen.findByText("The server could not finish building it.", {}, POLL_TIMEOUT);
    stubRoute("GET /projects/:id/reports/:id", REPORT);
    await pressButton("Try again");
    await waitFor(() => expect(adapters.documents.sharedFiles).toHaveLength(1), POLL_TIMEOUT);
  });

  test("asks first when the PDF could not print some characters", async () => {
    const { adapters } = await requestPdf({ has_unprintable_text: true });
    await screen.findByText("Some characters can’t be printed", {}, POLL_TIMEOUT);
    expect(adapters.documents.sharedFiles).toEqual([]);
  });
});
