import type { ScenarioDevice } from "./ScenarioDevice";
import { listServerResponses, setUpScenarios } from "./scenarioSetup";

const { shared, createProjectOnDevice } = setUpScenarios();

const LONG_NOTE = "風".repeat(2000);

/** SQLite reports SQLITE_FULL for a write that needs a further page. */
function fillDisk(device: ScenarioDevice) {
  return device.database.read((sql) => sql.execute("VACUUM; PRAGMA max_page_count = 1"));
}

test("scenario 4: a save that stops at any statement leaves both reading and item, or neither", async () => {
  const { item, device } = await createProjectOnDevice();
  const input = await device.focusInput(item);
  let isSaved = false;

  for (let stopIndex = 0; !isSaved; stopIndex += 1) {
    let statementIndex = 0;
    device.adapters.databases.setStatementHook(() => {
      if (statementIndex++ >= stopIndex) throw new Error("process stopped");
    });
    isSaved = await device.saveInput(input, { value_num: 450 }).then(
      () => true,
      () => false,
    );
    device.adapters.databases.setStatementHook(null);
    await device.restart();

    const count = isSaved ? 1 : 0;
    expect((await device.getResponse(item))?.value_num).toBe(isSaved ? 450 : undefined);
    expect(await device.listItems()).toHaveLength(count);
    expect(await device.getProject()).toMatchObject({
      unsynced_count: count,
      complete_count: count,
    });
  }
});

test("scenario 20: a save on a full disk fails, and no blank is pushed", async () => {
  const { project, item, device } = await createProjectOnDevice();
  await device.enterValue(item, 450);
  await fillDisk(device);

  const save = device.saveInput(await device.focusInput(item), { value_num: 460, note: LONG_NOTE });
  await expect(save).rejects.toMatchObject({ code: "SQLITE_FULL" });
  await device.restart();
  await device.sync();

  expect(await listServerResponses(project)).toMatchObject([{ value_num: 450 }]);
});

test("scenario 20: a pull on a full disk rolls back the page and its cursor", async () => {
  const { project, system, item, device } = await createProjectOnDevice();
  await project.addNode({ parent: system, name: "SD-2" });
  await project.saveResponse(shared.colleague, item, "Airflow", { note: LONG_NOTE });
  await fillDisk(device);

  await expect(device.pull()).rejects.toMatchObject({ code: "SQLITE_FULL" });
  expect((await device.getTree()).nodes).toHaveLength(2);
  await device.restart();
  await device.pull();

  expect(await device.getResponse(item)).toMatchObject({ note: LONG_NOTE });
});
