import { AIRFLOW, PROJECT_ID } from "@test/support/device/seededDatabase";
import { seedSheet } from "@test/support/device/seedSheet";
import { startTestStore } from "@test/support/device/startTestStore";

import { detachPhoto, saveResponses } from "./editThunks";
import { openProject, retainResponses } from "./loadThunks";
import { selectResponse } from "./selectors";

test("a slow removal of a photo's file does not hide a reading that was saved after it", async () => {
  const seeded = await seedSheet({ cells: [{ photo_ids: ["photo"] }] });
  const { dispatch, getState } = await startTestStore(seeded);
  await dispatch(openProject(PROJECT_ID));
  await dispatch(retainResponses("screen", ["SD-1"]));
  seeded.adapters.files.remove = () => new Promise(setImmediate);
  const target = { nodeId: "SD-1", step: AIRFLOW, baseRev: 1 };

  await Promise.all([
    dispatch(detachPhoto(target, "photo")),
    dispatch(saveResponses([{ ...target, changes: { value_num: 450 }, entryMethod: "typed" }])),
  ]);

  expect(selectResponse(getState(), "SD-1", AIRFLOW.step_key)).toMatchObject({ value_num: 450 });
});
