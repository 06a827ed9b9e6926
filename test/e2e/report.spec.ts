import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { pressButton, selectOption } from "@test/support/playwright/controlActions";
import { expect, test } from "@test/support/playwright/fixtures";
import {
  downloadProject,
  openProject,
  selectProjectMenuAction,
} from "@test/support/playwright/projectActions";
import { getReadingRow } from "@test/support/playwright/reviewActions";
import { chooseScheduleFile } from "@test/support/playwright/scheduleImportActions";
import { syncNow } from "@test/support/playwright/syncActions";
import { enterAirflow } from "@test/support/playwright/testRunActions";
import type { TestServer } from "@test/support/server/TestServer";

const SCHEDULE = ["AHU,Tag,Airflow (CFM)", "AHU-1,SD-1,400", "AHU-1,SD-2,1000", "AHU-1,SD-3,500"];
// 52.25% and 110.05% are ties, which floating point or rounding to even would get wrong.
const READINGS = { "SD-1": "209", "SD-2": "1100.5", "SD-3": "480" };
const REPORT_TIMEOUT_MS = 60_000;

async function importSchedule(page: Page, templateName: string) {
  await selectProjectMenuAction(page, "Import schedule");
  await chooseScheduleFile(page, SCHEDULE);
  await selectOption(page, /^Template:/, templateName);
  await expect(page.getByRole("button", { name: /^Airflow.*: .*Airflow/ })).toBeVisible();
  await pressButton(page, "Preview");
  await pressButton(page, "Import 3 items");
  await expect(page.getByTestId("tree-row-SD-3")).toBeVisible();
}

/** Resolves to the numbers of an item's row in Review, as they are written there. */
async function readReviewRow(page: Page, tag: string) {
  const text = await getReadingRow(page, tag).innerText();
  const [, measured, design] = text.match(/([\d,.]+) of ([\d,.]+) CFM/)!;
  const [, percent] = text.match(/([\d.]+)%/)!;
  return { tag, design: design!, measured: measured!, percent: percent! };
}

/** Shares a file from Review, and resolves to its content as report_files.py reads it. */
async function shareFile<Content>(page: Page, server: TestServer, title: RegExp): Promise<Content> {
  const pendingDownload = page.waitForEvent("download", { timeout: REPORT_TIMEOUT_MS });
  await pressButton(page, "Share");
  await pressButton(page, title);
  const download = await pendingDownload;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  await server.runCommand(["python", "-m", "tests.support.report_files", path]);
  return JSON.parse(await readFile(`${path}.json`, "utf8"));
}

function parseNumber(text: string): number {
  return Number(text.replaceAll(",", ""));
}

test("a schedule and offline readings become a PDF and a workbook with the numbers on screen", async ({
  organisation,
  author,
  technician,
  openDevice,
  server,
}) => {
  test.slow();
  const template = await organisation.createTemplate();
  const project = await organisation.createProject({ assignees: [technician] });
  const { page } = await openDevice(author);
  await downloadProject(page, project.name);
  await openProject(page, project.name);
  await importSchedule(page, template.name);

  const fieldDevice = await openDevice(technician, { automaticSync: false });
  await downloadProject(fieldDevice.page, project.name);
  await fieldDevice.goOffline();
  await enterAirflow(fieldDevice.page, project.name, READINGS);
  await fieldDevice.goOnline();
  await syncNow(fieldDevice);

  await selectProjectMenuAction(page, "Review");
  await expect(getReadingRow(page, "SD-3")).toContainText("480");
  const rows = await Promise.all(Object.keys(READINGS).map((tag) => readReviewRow(page, tag)));
  expect(rows).toEqual([
    { tag: "SD-1", design: "400", measured: "209", percent: "52.3" },
    { tag: "SD-2", design: "1,000", measured: "1,100.5", percent: "110.1" },
    { tag: "SD-3", design: "500", measured: "480", percent: "96.0" },
  ]);

  const pdfPages = await shareFile<string[]>(page, server, /^PDF report/);
  const pdfText = pdfPages.join(" ").replaceAll("⚑ ", "");
  for (const { tag, design, measured, percent } of rows) {
    expect(pdfText).toContain(`${tag} ${design} ${measured} ${percent}%`);
  }
  expect(pdfText).toContain("Total 1,900 1,789.5 94.2%");

  const sheets = await shareFile<Record<string, object[]>>(page, server, /^Excel workbook/);
  expect(sheets[template.name]!.slice(0, rows.length)).toMatchObject(
    rows.map(({ tag, design, measured, percent }) => ({
      Tag: tag,
      "Airflow, design (CFM)": parseNumber(design),
      "Airflow (CFM)": parseNumber(measured),
      "Airflow, % of design": parseNumber(percent),
    })),
  );
});
