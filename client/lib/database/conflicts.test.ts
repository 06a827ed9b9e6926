import type { ResponseContent } from "@/domain/entities";
import {
  buildServerResponse,
  openSeededDatabase,
  type SeededDatabase,
} from "@test/support/device/seededDatabase";

import { getSyncQueue, resolveConflict } from ".";

let seeded: SeededDatabase;

beforeEach(async () => {
  seeded = await openSeededDatabase();
});
afterEach(() => seeded.adapters.dispose());

/** The device holds 490, and the server holds 465 at revision 2. */
async function createConflict(serverContent: Partial<ResponseContent> = {}) {
  await seeded.saveResponse("sd-1", { value_num: 490 });
  await seeded.receiveRecords({
    responses: [buildServerResponse("sd-1", 2, { value_num: 465, ...serverContent })],
  });
  await seeded.setItemState(0, "conflict");
  const [queue] = await getSyncQueue(seeded.database);
  return queue!.conflicts[0]!;
}

test("an unpicked conflict marks its node", async () => {
  await createConflict();
  expect(await seeded.getNode("sd-1")).toMatchObject({ has_conflict: true });
});

test("picking the device's version queues it on the revision that was shown", async () => {
  const conflict = await createConflict();
  await seeded.receiveRecords({ responses: [buildServerResponse("sd-1", 3, { value_num: 470 })] });
  await resolveConflict(seeded.database, { conflict, side: "device" });
  expect(await seeded.listItems()).toMatchObject([
    { state: "pending", payload: { value_num: 490, base_rev: 2 } },
  ]);
});

test("picking the server's version leaves nothing to send", async () => {
  await resolveConflict(seeded.database, { conflict: await createConflict(), side: "server" });
  expect(await seeded.getResponse("sd-1")).toMatchObject({ value_num: 465, sync_state: null });
});

test("a pick keeps the photos of both sides", async () => {
  const { responses } = await seeded.addPhoto("sd-1");
  const conflict = await createConflict({ photo_ids: ["server-photo"] });
  await resolveConflict(seeded.database, { conflict, side: "server" });
  expect(await seeded.getResponse("sd-1")).toMatchObject({
    photo_ids: ["server-photo", ...responses[0]!.photo_ids],
  });
});

test("a pick keeps the deficiency of the other side", async () => {
  const deficiency = { deficiency_status: "open", deficiency_description: "Kinked duct" } as const;
  await resolveConflict(seeded.database, {
    conflict: await createConflict(deficiency),
    side: "device",
  });
  expect(await seeded.getResponse("sd-1")).toMatchObject({ value_num: 490, ...deficiency });
});

describe("with more than 10 photos on both sides together", () => {
  const photoIds = Array.from({ length: 10 }, (_, index) => `server-photo-${index}`);

  beforeEach(() => seeded.addPhoto("sd-1"));

  test("a pick without a photo choice is refused", async () => {
    const conflict = await createConflict({ photo_ids: photoIds });
    await expect(
      resolveConflict(seeded.database, { conflict, side: "device" }),
    ).rejects.toMatchObject({ code: "too_many_photos" });
  });

  test("a pick cancels the upload of a photo that was not chosen", async () => {
    const conflict = await createConflict({ photo_ids: photoIds });
    await resolveConflict(seeded.database, { conflict, side: "device", photoIds });
    expect(await seeded.listItems()).toMatchObject([{ payload: { photo_ids: photoIds } }]);
  });
});

test("a pick does nothing if the response was edited after the conflict was shown", async () => {
  const conflict = await createConflict();
  await seeded.saveResponse("sd-1", { value_num: 495 });
  await resolveConflict(seeded.database, { conflict, side: "server" });
  expect(await seeded.getResponse("sd-1")).toMatchObject({
    value_num: 495,
    sync_state: "conflict",
  });
});
