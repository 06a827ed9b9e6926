import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../../dev/launcher/serverCommands";

export interface CaptureOptions {
  /** Also captures a small phone and a tablet. */
  allSizes?: boolean;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
};

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
/** Reanimated animates from JavaScript, which Playwright cannot detect or finish. */
const ANIMATION_DURATION_MS = 400;

/** Writes screenshots/<name>.<variant>.png, and fails the test on a serious axe violation. */
export async function captureScreen(
  page: Page,
  name: string,
  { allSizes = false }: CaptureOptions = {},
): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
    expect.soft(await findSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
  if (!allSizes) return;
  for (const [sizeName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${sizeName}`);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and legacy mode avoids opening a second page for each analysis.
    .setLegacyMode()
    // This rule is about keyboard scrolling in a browser; a phone scrolls by touch.
    .disableRules(["scrollable-region-focusable"])
    // The browser build of expo-checkbox adds a focusable input that the phone build lacks.
    .exclude("[data-testid=checkbox-mark]")
    // react-native-web removes the role of a modal that another one covers, but keeps aria-modal.
    .exclude("[aria-modal]:not([role])")
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
