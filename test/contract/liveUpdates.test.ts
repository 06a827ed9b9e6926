import getPort from "get-port";
import { io, type Socket } from "socket.io-client";

import type { TestOrganisation } from "@test/support/seed/TestOrganisation";
import { ServerProcess } from "@test/support/server/ServerProcess";
import { startTestServer, type TestServer } from "@test/support/server/TestServer";

import { buildApiCommand, buildServerEnvironment } from "../../dev/launcher/serverCommands";

// Sockets connect to a second gunicorn on its own port. On a shared port, the kernel could give a
// socket and a request to the same worker, and the event would not need to cross Redis.
let server: TestServer;
let socketWorker: ServerProcess;
let socketWorkerUrl: string;
let organisation: TestOrganisation;
const sockets: Socket[] = [];

beforeAll(async () => {
  server = await startTestServer();
  const address = `127.0.0.1:${await getPort({ host: "127.0.0.1" })}`;
  socketWorkerUrl = `http://${address}`;
  socketWorker = new ServerProcess(
    buildApiCommand(address, 1),
    buildServerEnvironment(server.settings),
  );
  organisation = await server.createOrganisation();
  await socketWorker.waitForReply(`${socketWorkerUrl}/health`);
});

afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

afterAll(async () => {
  await socketWorker.stop("SIGINT");
  await server.stop();
});

function connectSocket(token: unknown, transport = "websocket"): Promise<Socket> {
  const socket = io(socketWorkerUrl, { transports: [transport], auth: { token }, forceNew: true });
  sockets.push(socket);
  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket));
    socket.once("connect_error", reject);
  });
}

function waitForEvent(socket: Socket): Promise<{ project_id: string }> {
  return new Promise((resolve) => socket.once("project_changed", resolve));
}

test.each([["not a token"], [undefined], [7]])(
  "a socket with the token %p is refused",
  async (token) => {
    await expect(connectSocket(token)).rejects.toThrow("unauthenticated");
  },
);

test("long polling is refused", async () => {
  await expect(connectSocket(organisation.author.token, "polling")).rejects.toThrow("poll error");
});

test("a technician's push on one worker reaches the author's socket on another", async () => {
  const technician = await organisation.createUser();
  const template = await organisation.createTemplate();
  const project = await organisation.createProject({ assignees: [technician] });
  const system = await project.addNode({ name: "AHU-1" });
  const outlet = await project.addNode({ parent: system, name: "Diffuser", template });
  const event = waitForEvent(await connectSocket(organisation.author.token));

  await project.saveResponse(technician, outlet, "Airflow", { value_num: 450 });

  expect(await event).toEqual({ project_id: project.id });
});

test("an open socket receives nothing about a project that its user may not read", async () => {
  const technician = await organisation.createUser();
  const firstEvent = waitForEvent(await connectSocket(technician.token));

  await organisation.createProject({ name: "Someone else's project" });
  const ownProject = await organisation.createProject({ assignees: [technician] });

  expect(await firstEvent).toEqual({ project_id: ownProject.id });
});
