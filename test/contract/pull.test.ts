import { randomUUID } from "node:crypto";

import { ContractDevice, ENTERED_AT } from "./ContractDevice";
import { describeContract, PAGE_RECORD_COUNT } from "./describeContract";

describeContract((createFixture) => {
  test("an unknown token gets 401", async () => {
    const { server, project } = await createFixture();

    const { response, error } = await new ContractDevice(server, "none", project.id).fetchBundle();

    expect([response.status, error?.error.code]).toEqual([401, "unauthenticated"]);
  });

  test("a technician cannot write a template", async () => {
    const { device } = await createFixture();
    const steps = [{ step_key: randomUUID(), label: "Belt tension", input: "check" } as const];

    const { response } = await device.api.POST("/templates", {
      body: { name: "Fan", work_type: "tab", steps },
    });

    expect(response.status).toBe(403);
  });

  test("a technician's list holds only assigned projects", async () => {
    const { device, organisation, project } = await createFixture();
    const otherProject = await organisation.createProject();

    const { data } = await device.api.GET("/projects");

    const ids = data?.projects.map(({ id }) => id);
    expect([ids?.includes(project.id), ids?.includes(otherProject.id)]).toEqual([true, false]);
  });

  test("an unassigned technician cannot download", async () => {
    const { device, project } = await createFixture();
    await project.assign([]);

    expect((await device.fetchBundle()).response.status).toBe(403);
  });

  test("a bundle holds the versions, nodes and responses, without default fields", async () => {
    const { device, technician, project, template, system, node } = await createFixture();
    await device.pushItem(device.buildResponseItem(node, { value_num: 450 }));

    const { data } = await device.fetchBundle();

    const { id: step_id, step_key } = template.latest_version.steps[0]!;
    const nodeFields = { tag: "", design_values: {}, deleted: false, server_rev: 1 };
    const systemFields = { kind: "system", parent_id: null, sort: 0, template_id: null };
    const itemFields = { kind: "equipment", parent_id: system.id, sort: 1 };
    const entry = { entered_by: technician.id, entered_at: ENTERED_AT, server_rev: 1 };
    expect(data).toEqual({
      project: expect.objectContaining({ id: project.id, is_assigned: true }),
      template_versions: [template.latest_version],
      users: [{ id: technician.id, display_name: technician.display_name }],
      nodes: [
        { ...nodeFields, ...systemFields, id: system.id, name: system.name },
        { ...nodeFields, ...itemFields, id: node.id, name: node.name, template_id: template.id },
      ],
      responses: [{ ...entry, node_id: node.id, step_key, step_id, value_num: 450 }],
      cursor: data?.project.updated_at,
      has_more: false,
      remaining_count: 0,
    });
  });

  test("a larger project continues by pull", async () => {
    const { device, project } = await createFixture();
    await project.addNodes(Array(PAGE_RECORD_COUNT).fill({ name: "Exhaust" }));

    const firstPage = (await device.fetchBundle()).data!;
    const lastPage = (await device.fetchChanges(firstPage.cursor)).data!;

    expect([firstPage, lastPage]).toMatchObject([
      { nodes: { length: PAGE_RECORD_COUNT }, has_more: true, remaining_count: 2 },
      { nodes: { length: 2 }, has_more: false, remaining_count: null },
    ]);
  });

  test("a pull holds only the changes after since, with deletions as tombstones", async () => {
    const { device, project, node } = await createFixture();
    const { cursor } = (await device.fetchBundle()).data!;
    await project.deleteNode(node);

    const { data } = await device.fetchChanges(cursor);

    expect(data).toMatchObject({ template_versions: [], nodes: [{ id: node.id, deleted: true }] });
  });
});
