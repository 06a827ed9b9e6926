import { MAX_NODES_PER_PROJECT } from "@/domain/limits";
import { buildNode } from "@test/support/builders/entityBuilders";
import {
  AIRFLOW,
  buildVersion,
  openSeededDatabase,
  PROJECT_ID,
  type SeededDatabase,
} from "@test/support/device/seededDatabase";

import { applyPlanUpdates, listPlanUpdates, type NodeAddition, type TreeEdit } from ".";
import { replaceCatalogue } from "./repositories/templateRepository";

let seeded: SeededDatabase;

beforeEach(async () => {
  seeded = await openSeededDatabase();
});
afterEach(() => seeded.adapters.dispose());

function buildAdd(nodeId: string, fields: Partial<NodeAddition> = {}): TreeEdit {
  return {
    action: "add",
    nodeId,
    parent_id: null,
    kind: "system",
    name: nodeId,
    tag: "",
    sort: 0,
    ...fields,
  };
}

function cacheTemplate(id: string, archived = false) {
  const latest_version = buildVersion(2, [AIRFLOW], id);
  const template = { id, name: id, work_type: "tab", archived, latest_version } as const;
  return seeded.database.transaction((sql) => replaceCatalogue(sql, [template]));
}

describe("saveTreeEdits", () => {
  test("adds a child under a parent from the same list", async () => {
    await seeded.editTree(
      buildAdd("rtu"),
      buildAdd("vav", { parent_id: "rtu", kind: "equipment" }),
    );
    expect(await seeded.getNode("vav")).toMatchObject({ parent_id: "rtu" });
  });

  test("removes a deleted node's descendants from the project's counts", async () => {
    const { project } = await seeded.editTree({ action: "delete", nodeId: "ahu" });
    expect(project.item_count).toBe(0);
  });

  test("recomputes progress when a design value changes", async () => {
    await seeded.saveResponse("sd-1", { value_num: 400 });
    const { nodes } = await seeded.editTree({
      action: "patch",
      nodeId: "sd-1",
      design_values: { airflow: 400 },
    });
    expect(nodes).toMatchObject([{ progress: { flaggedCount: 0 } }]);
  });

  test("coalesces pending patches of one node field by field", async () => {
    await seeded.editTree({
      action: "patch",
      nodeId: "sd-1",
      name: "Lobby",
      design_values: { a: 1 },
    });
    await seeded.editTree({
      action: "patch",
      nodeId: "sd-1",
      name: undefined,
      design_values: { b: null },
    });
    expect(await seeded.listItems()).toMatchObject([
      { payload: { name: "Lobby", design_values: { a: 1, b: null } } },
    ]);
  });

  test("does not coalesce a patch into an add", async () => {
    await seeded.editTree(buildAdd("rtu"), { action: "patch", nodeId: "rtu", name: "RTU-1" });
    expect(await seeded.listItems()).toHaveLength(2);
  });

  test.each<[string, TreeEdit[]]>([
    ["kind_not_allowed", [buildAdd("point", { kind: "point", parent_id: "ahu" })]],
    [
      "parent_not_found",
      [{ action: "delete", nodeId: "ahu" }, buildAdd("a", { parent_id: "ahu" })],
    ],
    [
      "cycle",
      [
        buildAdd("a", { parent_id: "ahu" }),
        { action: "move", nodeId: "ahu", parent_id: "a", sort: 0 },
      ],
    ],
    [
      "cycle",
      [
        { action: "move", nodeId: "sd-1", parent_id: "sd-2", sort: 0 },
        { action: "move", nodeId: "sd-2", parent_id: "sd-1", sort: 0 },
      ],
    ],
    [
      "too_deep",
      Array.from({ length: 11 }, (_, index) =>
        buildAdd(`${index}`, { parent_id: index ? `${index - 1}` : null }),
      ),
    ],
    [
      "node_limit_exceeded",
      Array.from({ length: MAX_NODES_PER_PROJECT - 2 }, (_, index) => buildAdd(`${index}`)),
    ],
    ["invalid_node", [{ action: "patch", nodeId: "ahu", name: " " }]],
    ["node_not_found", [{ action: "patch", nodeId: "unknown", name: "A" }]],
    ["template_not_on_device", [{ action: "patch", nodeId: "sd-1", template_id: "unknown" }]],
  ])("refuses the whole list with %s", async (code, edits) => {
    await expect(seeded.editTree(...edits)).rejects.toMatchObject({ code });
    expect(await seeded.listItems()).toEqual([]);
  });

  test.each([
    ["the catalogue's latest version of a template that is new to the project", "fan", "fan-2"],
    ["the project's own version of a template that it already uses", "outlet", "outlet-1"],
  ])("attaches %s", async (_description, template_id, template_version_id) => {
    await cacheTemplate(template_id);
    await seeded.editTree({ action: "patch", nodeId: "sd-1", template_id });
    expect(await seeded.listItems()).toMatchObject([{ payload: { template_version_id } }]);
  });

  test("refuses to attach an archived template", async () => {
    await cacheTemplate("fan", true);
    await expect(
      seeded.editTree({ action: "patch", nodeId: "sd-1", template_id: "fan" }),
    ).rejects.toMatchObject({ code: "template_archived" });
  });
});

test("a queued move that a pulled move turns into a cycle hides no node", async () => {
  await seeded.receiveRecords({ nodes: [buildNode({ id: "rtu", kind: "system" })] });
  await seeded.editTree({ action: "move", nodeId: "ahu", parent_id: "rtu", sort: 0 });
  await seeded.receiveRecords({
    nodes: [buildNode({ id: "rtu", kind: "system", parent_id: "ahu" })],
  });
  expect(await seeded.getNode("ahu")).toMatchObject({ parent_id: null });
});

describe("plan updates", () => {
  beforeEach(async () => {
    await seeded.saveResponse("sd-1", { value_num: 400 });
    await seeded.receiveRecords({
      versions: [buildVersion(2, [{ ...AIRFLOW, tolerance_pct: 25 }])],
    });
  });

  test("a pulled version is offered and not applied", async () => {
    expect(await listPlanUpdates(seeded.database, PROJECT_ID)).toMatchObject([
      { current: { number: 1 }, next: { number: 2 } },
    ]);
    expect(await seeded.getProject()).toMatchObject({ has_plan_update: true, flagged_count: 1 });
  });

  test("applying the version recomputes progress by it", async () => {
    await applyPlanUpdates(seeded.database, PROJECT_ID, ["outlet-2"]);
    expect(await seeded.getProject()).toMatchObject({ has_plan_update: false, flagged_count: 0 });
  });

  test("a version that arrives after the confirmation was shown is not applied", async () => {
    await seeded.receiveRecords({ versions: [buildVersion(3, [AIRFLOW])] });
    await applyPlanUpdates(seeded.database, PROJECT_ID, ["outlet-2"]);
    expect(await seeded.getProject()).toMatchObject({ has_plan_update: true });
  });
});
