import { PROJECT_ROLLUP_ID } from "@/domain/treeRollups";
import { createOutletScenario } from "@test/support/device/outletScenario";
import { startTestStore } from "@test/support/device/startTestStore";
import { getStep } from "@test/support/seed/TestProject";

import { startDownload, syncNow } from "./syncThunks";
import { saveResponses } from "../openProject/editThunks";
import { openProject, retainResponses } from "../openProject/loadThunks";
import { selectNode, selectResponse, selectRollup, selectTree } from "../openProject/selectors";

async function openOutlet() {
  const scenario = await createOutletScenario();
  const { project, organisation, template } = scenario;
  const [outlet] = scenario.outlets;
  const step = getStep(template, "Airflow");
  const { dispatch, getState } = await startTestStore(scenario);
  await dispatch(syncNow());
  await dispatch(startDownload(project.id));
  await dispatch(openProject(project.id));
  await dispatch(retainResponses("screen", [outlet.id]));
  const edit = { nodeId: outlet.id, step, baseRev: null, entryMethod: "typed" };
  return {
    ...scenario,
    getState,
    enterValue: (value_num) => dispatch(saveResponses([{ ...edit, changes: { value_num } }])),
    saveAuthorValue: (value_num) =>
      project.saveResponse(organisation.author, outlet, "Airflow", { value_num }),
    getNode: () => selectNode(getState(), outlet.id),
    getResponse: () => selectResponse(getState(), outlet.id, step.step_key),
    async sync() {
      await dispatch(syncNow());
      // The reloads that the sync started are not part of its promise.
      await new Promise(setImmediate);
    },
  };
}

describe("a sync of responses alone", () => {
  test("keeps the tree of the open project", async () => {
    const { getState, enterValue, sync } = await openOutlet();
    const tree = selectTree(getState());
    await enterValue(450);
    await sync();
    expect(selectTree(getState())).toBe(tree);
  });

  test("shows an accepted reading as synced", async () => {
    const { enterValue, sync, getResponse } = await openOutlet();
    await enterValue(450);
    await sync();
    expect(getResponse()).toMatchObject({ value_num: 450, base_rev: 1, sync_state: null });
  });

  test("marks the node of a conflict", async () => {
    const { enterValue, saveAuthorValue, sync, getNode } = await openOutlet();
    await saveAuthorValue(480);
    await enterValue(450);
    await sync();
    expect(getNode()).toMatchObject({ has_conflict: true });
  });

  test("counts a pulled reading in the rollups", async () => {
    const { getState, saveAuthorValue, sync } = await openOutlet();
    await saveAuthorValue(480);
    await sync();
    expect(selectRollup(getState(), PROJECT_ROLLUP_ID)).toMatchObject({ completeCount: 1 });
  });
});

test("a sync that pulls a new node shows it in the open tree", async () => {
  const { project, system, getState, sync } = await openOutlet();
  const node = await project.addNode({ parent: system, name: "SD-4" });
  await sync();
  expect(selectTree(getState()).entriesById.has(node.id)).toBe(true);
});
