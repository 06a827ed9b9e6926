import { EMPTY_RESPONSE_CONTENT } from "@/domain/entities";
import { MAX_PUSH_BATCH_SIZE } from "@/domain/limits";
import { AIRFLOW_STEP } from "@test/support/seed/TestOrganisation";

import { ENTERED_AT } from "./ContractDevice";
import { describeContract } from "./describeContract";

function buildRefusal(code: string, details = {}) {
  return { status: "error", error: { code, details } };
}

describeContract((createFixture) => {
  test("a new response is accepted as revision 1", async () => {
    const { device, node } = await createFixture();
    const item = device.buildResponseItem(node, { value_num: 450 });

    const result = await device.pushItem(item);

    expect(result).toEqual({ id: item.id, status: "ok", server_rev: 1, deficiency_number: null });
  });

  test("a replayed item gets its first result", async () => {
    const { device, node } = await createFixture();
    const item = device.buildResponseItem(node, { value_num: 450 });
    const firstResult = await device.pushItem(item);
    await device.pushItem(device.buildResponseItem(node, { value_num: 460, base_rev: 1 }));

    expect(await device.pushItem(item)).toEqual(firstResult);
  });

  test("a stale base_rev is a conflict with the server's value and its user", async () => {
    const { device, author, project, node, template } = await createFixture();
    await project.saveResponse(author, node, "Airflow", { value_num: 480 });
    const item = device.buildResponseItem(node, { value_num: 410 });

    const { data } = await device.sendPush([item]);

    const [step] = template.latest_version.steps;
    const server_value = {
      ...EMPTY_RESPONSE_CONTENT,
      value_num: 480,
      node_id: node.id,
      step_key: step!.step_key,
      step_id: step!.id,
      server_rev: 1,
      entry_method: "typed",
      entered_by: author.id,
      entered_at: expect.any(String),
      deficiency_number: null,
    };
    expect(data).toEqual({
      results: [{ id: item.id, status: "conflict", server_value }],
      users: [{ id: author.id, display_name: author.display_name }],
    });
  });

  test("identical content is accepted without a new revision", async () => {
    const { device, author, project, node } = await createFixture();
    await project.saveResponse(author, node, "Airflow", { value_num: 480 });

    const result = await device.pushItem(device.buildResponseItem(node, { value_num: 480 }));

    expect(result).toMatchObject({ status: "ok", server_rev: 1 });
  });

  test("an invalid item does not fail its batch", async () => {
    const { device, node } = await createFixture();
    const items = [-1, 450].map((value_num) => device.buildResponseItem(node, { value_num }));

    const { data } = await device.sendPush(items);

    const refusal = buildRefusal("invalid_response", { field: "value_num", reason: "negative" });
    expect(data?.results).toMatchObject([refusal, { status: "ok" }]);
  });

  test("a batch over the item limit is refused", async () => {
    const { device, node } = await createFixture();
    const item = device.buildResponseItem(node, { value_num: 450 });

    const { response } = await device.sendPush(Array(MAX_PUSH_BATCH_SIZE + 1).fill(item));

    expect(response.status).toBe(422);
  });

  test("text is stored without U+0000 and lone surrogates", async () => {
    const { device, project, node } = await createFixture();

    await device.pushItem(device.buildResponseItem(node, { note: "Belt\u0000 worn\ud83d" }));

    const { responses } = await project.getRecords();
    expect(responses).toMatchObject([{ note: "Belt worn", entered_at: ENTERED_AT }]);
  });

  test("a deficiency gets its number", async () => {
    const { device, node } = await createFixture();
    const item = device.buildResponseItem(node, { deficiency_status: "open" });

    expect(await device.pushItem(item)).toMatchObject({ deficiency_number: 1 });
  });

  test("the first response starts the project", async () => {
    const { device, project, node } = await createFixture();

    await device.pushItem(device.buildResponseItem(node, { value_num: 450 }));

    expect((await project.getRecords()).project.status).toBe("in_progress");
  });

  test("a response under a deleted node is accepted", async () => {
    const { device, project, system, node } = await createFixture();
    await project.deleteNode(system);

    const result = await device.pushItem(device.buildResponseItem(node, { value_num: 450 }));

    expect(result?.status).toBe("ok");
  });

  test("an unassigned device may write until it releases its download", async () => {
    const { device, project, node } = await createFixture();
    await device.fetchBundle();
    await project.assign([]);

    const earlier = await device.pushItem(device.buildResponseItem(node, { value_num: 450 }));
    await device.releaseDownload();
    const later = await device.pushItem(device.buildResponseItem(node, { base_rev: 1 }));

    expect([earlier, later]).toMatchObject([{ status: "ok" }, buildRefusal("forbidden")]);
  });

  test("a technician's tree edit is refused", async () => {
    const { device, node } = await createFixture();

    const result = await device.pushItem(device.buildNodeItem(node, { action: "patch", tag: "A" }));

    expect(result).toMatchObject(buildRefusal("forbidden"));
  });

  test("a patch changes only the fields that it names", async () => {
    const { authorDevice, project, node, template } = await createFixture();

    await authorDevice.pushItem(authorDevice.buildNodeItem(node, { action: "patch", tag: "SD-1" }));

    const expected = { name: node.name, tag: "SD-1", template_id: template.id, server_rev: 2 };
    expect((await project.getRecords()).nodes.at(-1)).toMatchObject(expected);
  });

  test("a move into the node's own subtree is refused", async () => {
    const { authorDevice, system, node } = await createFixture();
    const move = { action: "move", parent_id: node.id, sort: 0 } as const;

    const result = await authorDevice.pushItem(authorDevice.buildNodeItem(system, move));

    expect(result).toMatchObject(buildRefusal("invalid_parent", { reason: "cycle" }));
  });

  test("a move out of a deleted subtree leaves the node deleted", async () => {
    const { authorDevice, project, system, node } = await createFixture();
    await project.deleteNode(system);
    const move = { action: "move", parent_id: null, sort: 0 } as const;

    await authorDevice.pushItem(authorDevice.buildNodeItem(node, move));

    expect((await project.getRecords()).nodes.at(-1)).toMatchObject({ id: node.id, deleted: true });
  });

  test("Submit of an answered project is accepted", async () => {
    const { device, technician, project, node, template } = await createFixture();
    await project.saveResponse(technician, node, "Airflow", { value_num: 450 });

    await device.pushItem(device.buildSubmitItem([template.latest_version.id]));

    expect((await project.getRecords()).project.status).toBe("submitted");
  });

  test("Submit names the missing steps", async () => {
    const { device, node, template } = await createFixture();
    const { id, steps } = template.latest_version;

    const result = await device.pushItem(device.buildSubmitItem([id]));

    const missing_steps = [{ node_id: node.id, step_key: steps[0]!.step_key }];
    const refusal = buildRefusal("project_incomplete", { missing_count: 1, missing_steps });
    expect(result).toMatchObject(refusal);
  });

  test("Submit with an older template version needs the plan update", async () => {
    const { device, organisation, project, template } = await createFixture();
    await project.updateTemplate(await organisation.saveTemplateVersion(template, [AIRFLOW_STEP]));

    const result = await device.pushItem(device.buildSubmitItem([template.latest_version.id]));

    expect(result).toMatchObject(buildRefusal("plan_update_required"));
  });

  test("Submit of another review round is refused", async () => {
    const { device, template } = await createFixture();

    const result = await device.pushItem(device.buildSubmitItem([template.latest_version.id], 1));

    expect(result).toMatchObject(buildRefusal("stale_review_round"));
  });
});
