import { randomUUID } from "node:crypto";

import { SAMPLE_JPEG } from "@test/support/device/nodeFileStorage";

import { describeContract, type ContractFixture } from "./describeContract";

async function referToNewPhoto({ device, node }: ContractFixture): Promise<string> {
  const photoId = randomUUID();
  await device.pushItem(device.buildResponseItem(node, { photo_ids: [photoId] }));
  return photoId;
}

describeContract((createFixture) => {
  test("a photo that no response refers to is refused", async () => {
    const { device } = await createFixture();

    expect((await device.pushPhoto(randomUUID(), SAMPLE_JPEG)).status).toBe(404);
  });

  test("a file that is not an image is refused", async () => {
    const fixture = await createFixture();

    const reply = await fixture.device.pushPhoto(await referToNewPhoto(fixture), Uint8Array.of(1));

    expect([reply.status, (await reply.json()).error.code]).toEqual([422, "invalid_photo"]);
  });

  test("a photo upload is idempotent", async () => {
    const fixture = await createFixture();
    const id = await referToNewPhoto(fixture);
    await fixture.device.pushPhoto(id, SAMPLE_JPEG);

    const reply = await fixture.device.pushPhoto(id, SAMPLE_JPEG);

    expect(await reply.json()).toEqual({ id });
  });

  test("a photo can be downloaded only after its upload", async () => {
    const fixture = await createFixture();
    const id = await referToNewPhoto(fixture);

    const earlier = await fixture.authorDevice.downloadPhoto(id);
    await fixture.device.pushPhoto(id, SAMPLE_JPEG);
    const later = await fixture.authorDevice.downloadPhoto(id);

    expect([earlier.status, later.headers.get("Content-Type")]).toEqual([404, "image/jpeg"]);
  });
});
