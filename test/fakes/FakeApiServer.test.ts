import { FakeApiServer } from "./FakeApiServer";

async function createFixture() {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const technician = await organisation.createUser();
  const project = await organisation.createProject({ assignees: [technician] });
  const template = await organisation.createTemplate();
  const node = await project.addNode({ name: "Supply outlet", kind: "equipment", template });
  const saveReading = () => project.saveResponse(technician, node, "Airflow", { value_num: 450 });
  return { server, author: organisation.author, project, saveReading };
}

test("forceConflict makes the next pushed response conflict with the given content", async () => {
  const { server, author, saveReading } = await createFixture();

  server.forceConflict(author, { value_num: 480 });

  await expect(saveReading()).rejects.toThrow(/"status":"conflict".*"value_num":480/);
});

test("an interceptor can lose the reply of a request that the fake applied", async () => {
  const { server, project, saveReading } = await createFixture();
  server.intercept("POST /sync/push", async (_request, forward) => {
    await forward();
    throw new TypeError("Network request failed");
  });

  await expect(saveReading()).rejects.toThrow("Network request failed");

  expect((await project.getRecords()).responses).toMatchObject([{ value_num: 450 }]);
});

test("setPageRecordCount splits the bundle", async () => {
  const { server, project, saveReading } = await createFixture();
  await saveReading();

  server.setPageRecordCount(1);

  expect(await project.getRecords()).toMatchObject({ has_more: true, remaining_count: 1 });
});
