import { ActionMenuSheet, type MenuAction } from "@/components";
import type { EquipmentNode } from "@/domain/entities";
import { canHaveTemplate, getAllowedChildKinds } from "@/domain/tree";
import { AttachTemplateSheet } from "@/screens/shared/nodeForm/AttachTemplateSheet";

import { AddNodesSheet } from "./AddNodesSheet";
import { DuplicateNodeSheet } from "./DuplicateNodeSheet";
import { EditNodeSheet } from "./EditNodeSheet";
import { MoveNodesSheet } from "./MoveNodesSheet";
import { describeNodes } from "./nodePresentation";
import { useDeleteNodes } from "./useDeleteNodes";

export interface OpenSheet {
  name: "menu" | "add" | "edit" | "attach" | "duplicate" | "move";
  /** What the sheet acts on. For "add", the parents. */
  nodes: EquipmentNode[];
}

interface NodeActionSheetsProps {
  sheet: OpenSheet;
  /** Listed in the menu of a single node, after its own actions. */
  getOrderActions(node: EquipmentNode): MenuAction[];
  onChange(sheet: OpenSheet | null): void;
}

export function NodeActionSheets({ sheet, getOrderActions, onChange }: NodeActionSheetsProps) {
  const deleteAfterConfirmation = useDeleteNodes();
  const { name, nodes } = sheet;
  const onlyNode = nodes.length === 1 ? nodes[0] : undefined;
  const templateNodeIds = nodes.filter((node) => canHaveTemplate(node.kind)).map((node) => node.id);
  const handleClose = () => onChange(null);

  if (name === "add") return <AddNodesSheet parents={nodes} onClose={handleClose} />;
  if (name === "move") return <MoveNodesSheet nodes={nodes} onClose={handleClose} />;
  if (name === "attach")
    return <AttachTemplateSheet isVisible nodeIds={templateNodeIds} onClose={handleClose} />;
  if (name === "edit" && onlyNode) return <EditNodeSheet node={onlyNode} onClose={handleClose} />;
  if (name === "duplicate" && onlyNode)
    return <DuplicateNodeSheet node={onlyNode} onClose={handleClose} />;

  function createAction(
    label: string,
    icon: MenuAction["icon"],
    sheetName: OpenSheet["name"],
  ): MenuAction {
    return { label, icon, onPress: () => onChange({ name: sheetName, nodes }) };
  }

  const canHaveChildren = nodes.every((node) => getAllowedChildKinds(node.kind).length > 0);
  const actions = [
    onlyNode && createAction("Edit", "edit-2", "edit"),
    !onlyNode &&
      templateNodeIds.length > 0 &&
      createAction("Attach a template", "clipboard", "attach"),
    canHaveChildren && createAction(onlyNode ? "Add inside" : "Add inside each", "plus", "add"),
    onlyNode && createAction("Duplicate", "copy", "duplicate"),
    createAction("Move to…", "corner-down-right", "move"),
    ...(onlyNode ? getOrderActions(onlyNode) : []),
    {
      label: "Delete",
      icon: "trash-2",
      isDestructive: true,
      onPress: () => deleteAfterConfirmation(nodes),
    } as const,
  ].filter((action) => !!action);

  return (
    <ActionMenuSheet
      isVisible
      title={describeNodes(nodes)}
      actions={actions}
      onClose={handleClose}
    />
  );
}
