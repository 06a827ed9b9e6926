import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import type { ResponseContent } from "@/domain/entities";
import { submitProject } from "@/store/projects/statusThunks";
import { renderSyncScreen } from "@test/support/screens/renderSyncScreen";
import { confirmDialog, pressButton, pressControl } from "@test/support/screens/screenActions";

let app: Awaited<ReturnType<typeof renderSyncScreen>>;

beforeEach(async () => {
  app = await renderSyncScreen();
});
afterEach(() => app.adapters.dispose());

const listServerResponses = async () => (await app.project.getRecords()).responses;

describe("states", () => {
  test("lists unsynced changes by project with counts", async () => {
    await app.takePhoto(app.firstItem);
    await app.saveResponse(app.secondItem, { value_num: 450 });
    expect(await screen.findByText("2 readings · 1 photo")).toBeOnTheScreen();
    expect(screen.getByLabelText("3 Pending")).toBeOnTheScreen();
  });

  test("Sync now empties the queue", async () => {
    await app.saveResponse(app.firstItem, { value_num: 450 });
    await pressButton("Sync now");
    expect(await screen.findByRole("heading", { name: "Up to date" })).toBeOnTheScreen();
  });

  test("shows progress while a push is in flight", async () => {
    await app.saveResponse(app.firstItem, { value_num: 450 });
    let releaseRequest = () => {};
    app.server.intercept("POST /sync/push", (_request, forward) =>
      new Promise<void>((resolve) => (releaseRequest = resolve)).then(forward),
    );
    await pressButton("Sync now");
    expect(await screen.findByRole("progressbar", { name: "Sending changes" })).toBeOnTheScreen();
    await act(async () => releaseRequest());
    await screen.findByRole("heading", { name: "Up to date" });
  });

  test("does not claim to be up to date while offline", async () => {
    await act(async () => app.adapters.connectivity.setOnline(false));
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Nothing to send" })).toBeOnTheScreen();
  });

  test("says why a sync stopped", async () => {
    app.server.intercept("GET /projects", () => new Response("<html></html>"));
    await pressButton("Sync now");
    expect(await screen.findByText(/may need a Wi-Fi sign-in/)).toBeOnTheScreen();
  });

  test("asks for sign-in when the token has expired", async () => {
    app.server.expireToken(app.technician.token);
    await pressButton("Sync now");
    expect(await screen.findByText("Sign in again to sync")).toBeOnTheScreen();
  });

  test("offers to load again when the queue cannot be read", async () => {
    app.adapters.databases.setStatementHook((sql) => {
      if (sql.includes("GROUP BY entity")) throw new Error("disk I/O error");
    });
    await app.saveResponse(app.firstItem, { value_num: 450 });
    await screen.findByText("Your changes didn’t load");
    app.adapters.databases.setStatementHook(null);
    await pressButton("Try again");
    expect(await screen.findByText("1 reading")).toBeOnTheScreen();
  });
});

describe("a conflict", () => {
  async function createConflict(serverContent: Partial<ResponseContent> = {}) {
    await app.saveResponse(app.firstItem, { value_num: 490 });
    app.server.forceConflict(app.organisation.author, { value_num: 465, ...serverContent });
    await app.runSync();
  }

  test("shows both versions whole, with who entered them", async () => {
    await createConflict({ note: "Damper half open" });
    expect(
      await screen.findByRole("radio", { name: /^This device, 490 CFM, You, \w{3} \d/ }),
    ).toBeChecked();
    const serverVersion =
      /^On the server, 465 CFM, Note: Damper half open, Dana Whitfield, \w{3} \d/;
    expect(screen.getByRole("radio", { name: serverVersion })).not.toBeChecked();
  });

  test("is resolved by keeping the server's version", async () => {
    await createConflict();
    await pressControl("radio", /^On the server/);
    await pressButton("Keep 465 CFM");
    expect(await screen.findByRole("heading", { name: "Up to date" })).toBeOnTheScreen();
  });

  test("sends the device's version once it is kept", async () => {
    await createConflict();
    await pressButton("Keep 490 CFM");
    await app.runSync();
    expect(await listServerResponses()).toMatchObject([{ value_num: 490 }]);
  });

  describe("with 11 photos on both sides together", () => {
    const photo_ids = Array.from({ length: 10 }, () => randomUUID());

    beforeEach(async () => {
      await app.takePhoto(app.firstItem);
      await createConflict({ photo_ids });
      await pressButton("Keep 490 CFM");
      await pressControl("checkbox", "Photo 11");
    });

    test("refuses a choice of more than 10", () => {
      expect(screen.getByRole("button", { name: "Keep 11 photos" })).toBeDisabled();
    });

    test("keeps the chosen photos", async () => {
      await pressControl("checkbox", "Photo 1");
      await pressButton("Keep 10 photos");
      await app.runSync();
      expect(await listServerResponses()).toMatchObject([{ value_num: 490, photo_ids }]);
    });
  });
});

describe("refused items", () => {
  async function refuseReadings(syncCount: number) {
    await app.saveResponse(app.firstItem, { value_num: 450 });
    await app.takePhoto(app.firstItem);
    await app.saveResponse(app.secondItem, { value_num: 460 });
    app.server.updateProject(app.project.id, { status: "complete" });
    for (let index = 0; index < syncCount; index += 1) await app.runSync();
  }

  test("show their reason before they fail", async () => {
    await refuseReadings(1);
    expect(
      await screen.findAllByText(/The project is complete.+The next sync tries again/),
    ).toHaveLength(2);
  });

  test("count as failed together with their dependants after 5 syncs", async () => {
    await refuseReadings(5);
    expect(await screen.findByLabelText("3 Failed")).toBeOnTheScreen();
  });

  test.each([
    ["Retry SD-2 · Airflow", 1],
    ["Retry all in Harbor Point Offices", 2],
  ])("%s sends %d once the project is reopened", async (buttonName, expectedCount) => {
    await refuseReadings(5);
    app.server.updateProject(app.project.id, { status: "in_progress" });
    await pressButton(buttonName);
    await app.runSync();
    expect(await listServerResponses()).toHaveLength(expectedCount);
  });

  test("Discard lists the dependants", async () => {
    await refuseReadings(5);
    await pressButton("Discard SD-1 · Airflow");
    expect(await screen.findByText("SD-1 · Airflow: photo")).toBeOnTheScreen();
  });

  test("cancelling Discard keeps every item", async () => {
    await refuseReadings(5);
    await pressButton("Discard SD-1 · Airflow");
    await pressButton("Cancel");
    expect(screen.getByLabelText("3 Failed")).toBeOnTheScreen();
  });

  test("a confirmed Discard removes the item and its dependants", async () => {
    await refuseReadings(5);
    await pressButton("Discard SD-1 · Airflow");
    await confirmDialog("Discard");
    expect(await screen.findByLabelText("1 Failed")).toBeOnTheScreen();
  });
});

describe("Submit", () => {
  const submit = () => act(() => app.store.dispatch(submitProject(app.project.id)));

  test("can be cancelled while it is queued", async () => {
    await act(async () => app.adapters.connectivity.setOnline(false));
    await submit();
    await pressButton("Cancel Submit of Harbor Point Offices");
    expect(await screen.findByLabelText("0 Pending")).toBeOnTheScreen();
  });

  test("shows the server's reason for refusing it", async () => {
    await submit();
    await app.runSync();
    expect(await screen.findByText("Some required steps have no answer yet.")).toBeOnTheScreen();
  });
});
