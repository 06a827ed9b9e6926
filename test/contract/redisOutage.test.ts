import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";

import { SAMPLE_JPEG } from "@test/support/device/nodeFileStorage";
import { startTestServer, type TestServer } from "@test/support/server/TestServer";

import { createContractFixture, type ContractFixture } from "./describeContract";

let server: TestServer;
let fixture: ContractFixture;
let handleRedisConnection: (socket: Socket) => void = (socket) => socket.destroy();
const failingRedis = createServer((socket) => handleRedisConnection(socket));

beforeAll(async () => {
  server = await startTestServer();
  const organisation = await server.createOrganisation();
  fixture = await createContractFixture(server, organisation, await organisation.createUser());
  await once(failingRedis.listen(0, "127.0.0.1"), "listening");
  const { port } = failingRedis.address() as AddressInfo;
  await server.restart({ PLENUM_REDIS_URL: `redis://127.0.0.1:${port}` });
});

afterAll(async () => {
  await server.stop();
  failingRedis.close();
});

test.each([
  ["drops each connection", (socket: Socket) => socket.destroy()],
  ["never answers", (socket: Socket) => socket.resume()],
])("a response and its photo sync while Redis %s", async (_description, handleConnection) => {
  handleRedisConnection = handleConnection;
  const { device, project, template } = fixture;
  const node = await project.addNode({ name: "Fan", kind: "equipment", template });
  const { cursor } = (await device.fetchBundle()).data!;
  const photoId = randomUUID();

  await device.pushItem(device.buildResponseItem(node, { photo_ids: [photoId] }));
  await device.pushPhoto(photoId, SAMPLE_JPEG);

  const { data } = await device.fetchChanges(cursor);
  expect(data?.responses).toMatchObject([{ photo_ids: [photoId] }]);
  expect((await device.downloadPhoto(photoId)).status).toBe(200);
});
