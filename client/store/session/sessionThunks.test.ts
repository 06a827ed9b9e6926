import { getProject, openUserDatabase } from "@/lib/database";
import { createOutletScenario } from "@test/support/device/outletScenario";
import { AIRFLOW, PROJECT_ID } from "@test/support/device/seededDatabase";
import { seedSheet } from "@test/support/device/seedSheet";
import { startTestStore } from "@test/support/device/startTestStore";

import { selectIsSessionExpired, selectSessionStatus } from "./sessionSlice";
import { requestSignInCode, signIn, signOut } from "./sessionThunks";
import { saveResponses } from "../openProject/editThunks";
import { openProject } from "../openProject/loadThunks";
import { syncNow } from "../sync/syncThunks";

describe("signOut", () => {
  test("deletes no reading that was saved while it ran", async () => {
    const { adapters, session } = await seedSheet({ cells: [null] });
    const { dispatch } = await startTestStore({ adapters, session });
    await dispatch(openProject(PROJECT_ID));
    const changes = { value_num: 450 };
    const edit = { nodeId: "SD-1", step: AIRFLOW, baseRev: null, changes, entryMethod: "typed" };
    adapters.secureStorage.removeItem = () => dispatch(saveResponses([edit]));

    await dispatch(signOut());

    const database = await openUserDatabase(adapters, session.account.id);
    expect(await getProject(database, PROJECT_ID)).toMatchObject({ unsynced_count: 1 });
  });

  test("ends the session and keeps the data when the database cannot be read", async () => {
    const { adapters, session } = await seedSheet({ cells: [450] });
    const { dispatch, getState } = await startTestStore({ adapters, session });
    adapters.databases.setStatementHook(() => {
      throw new Error("disk I/O error");
    });

    await Promise.allSettled([dispatch(signOut())]);

    adapters.databases.setStatementHook(null);
    const database = await openUserDatabase(adapters, session.account.id);
    expect(selectSessionStatus(getState())).toBe("signed_out");
    expect(await getProject(database, PROJECT_ID)).not.toBeNull();
  });
});

test("a late 401 for the previous token does not expire a new sign-in", async () => {
  const scenario = await createOutletScenario();
  const { server, session } = scenario;
  const { email } = session.account;
  const { dispatch, getState } = await startTestStore(scenario);
  server.expireToken(session.token);
  await dispatch(requestSignInCode(email));
  const code = await server.mailbox.waitForSignInCode(email);
  const restore = server.intercept("GET /projects", async (_request, forward) => {
    restore();
    await dispatch(signIn(email, code));
    return forward();
  });

  await dispatch(syncNow());
  await dispatch(syncNow());

  expect(selectIsSessionExpired(getState())).toBe(false);
});
