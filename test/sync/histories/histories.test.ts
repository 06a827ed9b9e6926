// SYNC_HISTORY_SEED is the first seed and SYNC_HISTORY_COUNT the number of consecutive seeds.
import { startTestServer, type TestServer } from "@test/support/server/TestServer";

import { WEIGHTED_ACTIONS } from "./actions";
import { checkConvergence, checkGuarantee, settleDevices } from "./checks";
import { History, type HistoryEnvironment } from "./History";

const FIRST_SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEEDS = Array.from({ length: HISTORY_COUNT }, (_, index) => FIRST_SEED + index);

const ACTIONS_PER_PHASE = 40;
// A restart takes seconds, so only the seeds that are a multiple of this have one.
const SERVER_RESTART_INTERVAL = 10;
// Every sync lists the organisation's projects, so an organisation is replaced before it grows.
const HISTORIES_PER_ORGANISATION = 25;
// Small, so that downloads and pulls have several pages.
const PAGE_RECORD_COUNT = 6;

let server: TestServer;
let environment: HistoryEnvironment;

beforeAll(async () => {
  const settings = { PLENUM_SYNC_PAGE_RECORD_COUNT: String(PAGE_RECORD_COUNT) };
  server = await startTestServer({ settings });
});

afterAll(() => server.stop());

async function createEnvironment(): Promise<HistoryEnvironment> {
  const organisation = await server.createOrganisation();
  const firstTechnician = await organisation.createUser();
  const secondTechnician = await organisation.createUser({ display_name: "Riley Chen" });
  return { server, organisation, technicians: [firstTechnician, secondTechnician] };
}

async function runHistory(history: History, seed: number): Promise<void> {
  for (const device of history.devices) {
    await device.restart();
    await device.sync();
  }
  history.network.isReliable = false;
  await history.runActions(ACTIONS_PER_PHASE);
  if (seed % SERVER_RESTART_INTERVAL === 0) await server.restart();
  await checkGuarantee(history);
  await history.runActions(ACTIONS_PER_PHASE);
  await checkGuarantee(history);

  await settleDevices(history);
  await checkGuarantee(history);
  await checkConvergence(history);
  expect(history.network.serverErrors).toEqual([]);
}

test.each(SEEDS)("the history of seed %i loses no value and converges", async (seed) => {
  if ((seed - FIRST_SEED) % HISTORIES_PER_ORGANISATION === 0) {
    environment = await createEnvironment();
  }
  const history = await History.create(seed, WEIGHTED_ACTIONS, environment);
  try {
    await runHistory(history, seed);
  } catch (cause) {
    const command = `SYNC_HISTORY_SEED=${seed} SYNC_HISTORY_COUNT=1 npx jest histories --selectProjects sync`;
    const log = HISTORY_COUNT === 1 ? history.events : [];
    throw new Error([`To repeat this history with its log: ${command}`, ...log].join("\n"), {
      cause,
    });
  } finally {
    history.devices.forEach((device) => device.adapters.dispose());
  }
});
