// An author's offline tree edits.
import { randomUUID } from "node:crypto";

import {
  EditRefusedError,
  saveTreeEdits,
  type DisplayedNode,
  type ProjectTree,
  type TreeEdit,
} from "@/lib/database";

import { readEditableTree } from "./entryActions";
import type { History } from "./History";
import { formatDeletion } from "./TreeModel";
import type { UniqueValue } from "./ValueLedger";

interface PlannedEdit {
  edit: TreeEdit;
  savedValue: UniqueValue | null;
  replacedValue?: UniqueValue;
}

type EditPlanner = (history: History, node: DisplayedNode, tree: ProjectTree) => PlannedEdit;

const planAddition: EditPlanner = ({ random, ledger, templates }, parent) => {
  const tag = ledger.createText();
  const template_id = random.drawElement(templates)!.id;
  const fields = { kind: "equipment", name: `Added ${tag}`, tag, sort: 0, template_id } as const;
  const edit = { action: "add", nodeId: randomUUID(), parent_id: parent.id, ...fields } as const;
  return { edit, savedValue: tag };
};

const planRename: EditPlanner = ({ ledger }, node) => {
  const name = ledger.createText();
  const edit = { action: "patch", nodeId: node.id, name } as const;
  return { edit, savedValue: name, replacedValue: node.name };
};

const planDesignValue: EditPlanner = ({ random, ledger, templates }, node) => {
  const { step_key } = random.drawElement(templates[0]!.latest_version.steps)!;
  const value = ledger.createNumber();
  const edit = { action: "patch", nodeId: node.id, design_values: { [step_key]: value } } as const;
  return { edit, savedValue: value, replacedValue: node.design_values[step_key] };
};

const planAttachment: EditPlanner = ({ random, templates }, node) => {
  const template_id = random.drawElement(templates)?.id;
  return { edit: { action: "patch", nodeId: node.id, template_id }, savedValue: null };
};

const planMove: EditPlanner = ({ random, ledger }, node, { nodes }) => {
  const sort = ledger.createNumber();
  const parent_id = random.drawElement(nodes.filter(({ id }) => id !== node.id))?.id ?? null;
  return { edit: { action: "move", nodeId: node.id, parent_id, sort }, savedValue: sort };
};

const planDeletion: EditPlanner = (_history, node) => ({
  edit: { action: "delete", nodeId: node.id },
  savedValue: formatDeletion(node.id),
});

const WEIGHTED_PLANNERS: [number, EditPlanner][] = [
  [3, planAddition],
  [4, planRename],
  [3, planDesignValue],
  [2, planAttachment],
  [5, planMove],
  [1, planDeletion],
];

export async function editTree(history: History) {
  const { random, ledger, devices } = history;
  const device = random.drawElement(
    devices.filter(({ user, isCrashing }) => user.role === "author" && !isCrashing),
  );
  const tree = device && (await readEditableTree(device));
  const node = random.drawElement(tree?.nodes ?? []);
  if (!tree || !node) return;
  const planEdit = random.drawWeighted(WEIGHTED_PLANNERS);
  const { edit, savedValue, replacedValue } = planEdit(history, node, tree);
  try {
    await saveTreeEdits(device.database, device.projectId, [edit]);
  } catch (error) {
    // The device refuses an edit that breaks a rule of the tree, and shows nothing as saved.
    if (error instanceof EditRefusedError) return;
    throw error;
  }
  history.log(`${device.name} saved ${JSON.stringify(edit)}`);
  ledger.recordSaved(savedValue);
  ledger.recordReplaced([replacedValue]);
}
