import { expect, type Browser, type Page } from "@playwright/test";

import { captureScreen, type CaptureOptions } from "./captureScreen";
import { NetworkLink } from "./NetworkLink";
import { PREVIEW_STORAGE_KEYS } from "../../../dev/previewStorageKeys";
import type { TestServer } from "../server/TestServer";

export interface DeviceOptions {
  /** Defaults to true. */
  automaticSync?: boolean;
  /** Defaults to true. */
  cameraPermission?: boolean;
  locale?: string;
}

const OFFLINE_STORAGE_KEY = "test.isOffline";

/** One phone: a browser context with its own storage and its own link to the API. */
export class TestDevice {
  /** Uncaught exceptions of the app. Any entry fails the test. */
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly server: TestServer,
    private readonly link: NetworkLink,
  ) {
    page.on("pageerror", (error) => this.pageErrors.push(error));
  }

  static async open(
    browser: Browser,
    server: TestServer,
    { cameraPermission = true, locale = "en-US" }: DeviceOptions,
  ): Promise<TestDevice> {
    const link = new NetworkLink(new URL(server.apiUrl));
    const context = await browser.newContext({
      locale,
      permissions: cameraPermission ? ["camera"] : [],
    });
    await context.addInitScript(
      ({ apiUrl, apiUrlKey, offlineKey }) => {
        if (location.protocol !== "http:") return;
        localStorage.setItem(apiUrlKey, apiUrl);
        // expo-network reads navigator.onLine.
        Object.defineProperty(navigator, "onLine", {
          get: () => localStorage.getItem(offlineKey) !== "true",
        });
      },
      {
        apiUrl: await link.listen(),
        apiUrlKey: PREVIEW_STORAGE_KEYS.apiUrl,
        offlineKey: OFFLINE_STORAGE_KEY,
      },
    );
    const device = new TestDevice(await context.newPage(), server, link);
    await device.page.goto(process.env.PLENUM_PREVIEW_URL!);
    return device;
  }

  /** Signs in on the sign-in screen, with the code from the mailbox. */
  async signIn(email: string): Promise<void> {
    await this.page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await this.page.getByRole("button", { name: "Send code" }).click();
    const code = await this.server.mailbox.waitForSignInCode(email);
    await this.page.getByRole("textbox", { name: "Code" }).fill(code);
    await expect(this.getTab("Projects")).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  /** Starts and ends on the Projects tab. */
  async turnAutomaticSyncOff(): Promise<void> {
    await this.openTab("Settings");
    const toggle = this.page.getByRole("switch", { name: /automatic/i });
    await toggle.click();
    await expect(toggle).not.toBeChecked();
    await this.openTab("Projects");
  }

  /** Like airplane mode: requests fail, and the device reports no connection. */
  async goOffline(): Promise<void> {
    this.link.disconnect();
    await this.reportConnectivity("offline");
  }

  /** Requests fail, although the device still reports a connection. */
  disconnectFromServer(): void {
    this.link.disconnect();
  }

  async goOnline(): Promise<void> {
    this.link.connect();
    await this.reportConnectivity("online");
  }

  /** Discards everything in memory. The database, files and session remain. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async setFreeByteCount(byteCount: number): Promise<void> {
    await this.setStorageItem(PREVIEW_STORAGE_KEYS.freeByteCount, String(byteCount));
  }

  captureScreen(name: string, options?: CaptureOptions): Promise<void> {
    return captureScreen(this.page, name, options);
  }

  /** Captures the screen while the first request of sendRequest that matches urlPattern is held. */
  async captureScreenDuringRequest(
    urlPattern: string,
    name: string,
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    await this.page.route(
      urlPattern,
      (route) => this.captureScreen(name).then(() => route.fallback()),
      { times: 1 },
    );
    await Promise.all([this.page.waitForResponse(urlPattern), sendRequest()]);
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.link.close();
  }

  private getTab(name: string) {
    return this.page.getByRole("tab", { name });
  }

  private async reportConnectivity(eventName: "online" | "offline"): Promise<void> {
    await this.setStorageItem(OFFLINE_STORAGE_KEY, String(eventName === "offline"));
    await this.page.evaluate((name) => window.dispatchEvent(new Event(name)), eventName);
  }

  private async setStorageItem(key: string, value: string): Promise<void> {
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}
