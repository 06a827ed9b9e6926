import { formatCount } from "@/domain/countFormat";
import type { EquipmentNode } from "@/domain/entities";
import { getNodeTitle } from "@/domain/nodeNames";
import { getAllowedChildKinds } from "@/domain/tree";
import { useAppDispatch } from "@/hooks/useAppStore";
import {
  getEnteredDesignValues,
  type NodeFormResult,
} from "@/screens/shared/nodeForm/nodeFormSchema";
import { NodeFormSheet } from "@/screens/shared/nodeForm/NodeFormSheet";
import { addNodes, type NodeLabel } from "@/store/openProject/treeEditThunks";

interface AddNodesSheetProps {
  /** Each receives the same children. Empty for the top level. */
  parents: EquipmentNode[];
  onClose(): void;
}

function createLabels({ kind, name, tags }: NodeFormResult): NodeLabel[] {
  // A system is shown by its name, so each one of a range needs a name of its own.
  const isSystemRange = kind === "system" && tags.length > 1;
  return tags.map((tag) => ({ tag, name: isSystemRange ? `${tag} ${name}`.trim() : name || tag }));
}

function describeDestination([parent, ...otherParents]: EquipmentNode[]): string {
  if (!parent) return "At the top of the project";
  return otherParents.length === 0
    ? `Inside ${getNodeTitle(parent)}`
    : `Inside each of the ${otherParents.length + 1} selected`;
}

export function AddNodesSheet({ parents, onClose }: AddNodesSheetProps) {
  const dispatch = useAppDispatch();
  const parentIds = parents.length > 0 ? parents.map((parent) => parent.id) : [null];
  const kinds = getAllowedChildKinds(parents[0]?.kind ?? null).filter((kind) =>
    parents.every((parent) => getAllowedChildKinds(parent.kind).includes(kind)),
  );
  const defaultKind =
    parents.length === 0 ? "system" : kinds.includes("point") ? "point" : "equipment";

  function handleSubmit(result: NodeFormResult) {
    return dispatch(
      addNodes({
        parentIds,
        kind: result.kind,
        labels: createLabels(result),
        templateId: result.templateId,
        designValues: getEnteredDesignValues(result),
      }),
    );
  }

  return (
    <NodeFormSheet
      title="Add to the project"
      subtitle={describeDestination(parents)}
      sections={["kind", "label", "range", "template"]}
      kinds={kinds}
      defaultValues={{ kind: defaultKind }}
      getSubmitLabel={(tagCount) => `Add ${formatCount(tagCount * parentIds.length, "item")}`}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
