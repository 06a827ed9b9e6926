import {
  openSeededDatabase,
  PROJECT_ID,
  type SeededDatabase,
} from "@test/support/device/seededDatabase";

import {
  deleteUserData,
  getDeviceId,
  getSetting,
  getStorageUsage,
  listProjects,
  listSettings,
  openUserDatabase,
  removeProjectDownload,
  removeSetting,
  saveSetting,
} from ".";
import { getUserDirectory } from "./filePaths";
import { upsertSetting } from "./repositories/settingsRepository";

let seeded: SeededDatabase;

beforeEach(async () => {
  seeded = await openSeededDatabase();
});
afterEach(() => seeded.adapters.dispose());

describe("openUserDatabase", () => {
  test.each([
    ["journal_mode", "wal"],
    ["synchronous", 2],
    ["foreign_keys", 1],
  ])("sets %s to %s", async (name, expected) => {
    const rows = await seeded.database.read((sql) => sql.getAll(`PRAGMA ${name}`, []));
    expect(rows).toEqual([{ [name]: expected }]);
  });

  test("keeps the device id when the database is opened again", async () => {
    const deviceId = await getDeviceId(seeded.database);
    await seeded.database.close();
    expect(await getDeviceId(await openUserDatabase(seeded.adapters, "sam"))).toBe(deviceId);
  });

  test("writes nothing to a current database, so that it opens on a full disk", async () => {
    const readDataVersion = () =>
      seeded.database.read((sql) => sql.getAll("PRAGMA data_version", []));
    const expected = await readDataVersion();
    await openUserDatabase(seeded.adapters, "sam");
    expect(await readDataVersion()).toEqual(expected);
  });

  test("gives another user an empty database", async () => {
    expect(await listProjects(await openUserDatabase(seeded.adapters, "alex"))).toEqual([]);
  });

  test("refuses a database from a newer app version", async () => {
    await seeded.database.read((sql) => sql.execute("PRAGMA user_version = 99"));
    await expect(openUserDatabase(seeded.adapters, "sam")).rejects.toThrow("got 99");
  });
});

test("a failed transaction rolls back only its own writes", async () => {
  const { database } = seeded;
  await Promise.allSettled([
    database.transaction(async (sql) => {
      await upsertSetting(sql, "key.failed", 1);
      throw new Error("task failed");
    }),
    saveSetting(database, "key.concurrent", 2),
  ]);
  expect(await listSettings(database, "key.")).toEqual({ "key.concurrent": 2 });
});

test("getSetting returns null after removeSetting", async () => {
  await saveSetting(seeded.database, "draft", { name: "Fan" });
  await removeSetting(seeded.database, "draft");
  expect(await getSetting(seeded.database, "draft")).toBeNull();
});

test("deleteUserData removes the user's records and photos", async () => {
  await seeded.addPhoto("sd-1");
  await deleteUserData(seeded.database);
  expect(await listProjects(await openUserDatabase(seeded.adapters, "sam"))).toEqual([]);
  expect(await seeded.adapters.files.getByteCount(getUserDirectory("sam"))).toBe(0);
});

test("getStorageUsage includes a project's photos", async () => {
  await seeded.addPhoto("sd-1");
  const photoByteCount = await seeded.adapters.files.getByteCount(getUserDirectory("sam"));
  const [usage] = await getStorageUsage(seeded.database);
  expect(usage!.byteCount).toBeGreaterThan(photoByteCount);
});

describe("removeProjectDownload", () => {
  test("keeps the project in the list, without its content", async () => {
    await removeProjectDownload(seeded.database, PROJECT_ID);
    expect(await seeded.getProject()).toMatchObject({
      download_state: "not_downloaded",
      item_count: 0,
    });
  });

  test("is refused while an item is unsynced", async () => {
    await seeded.saveResponse("sd-1", { value_num: 450 });
    await expect(removeProjectDownload(seeded.database, PROJECT_ID)).rejects.toMatchObject({
      code: "unsynced_changes",
    });
  });

  test("makes a later save fail instead of queueing it out of sight", async () => {
    await removeProjectDownload(seeded.database, PROJECT_ID);
    await expect(seeded.saveResponse("sd-1", { value_num: 450 })).rejects.toMatchObject({
      code: "project_not_on_device",
    });
  });
});
