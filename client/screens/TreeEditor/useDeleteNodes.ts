import { useConfirmation } from "@/components";
import { formatCount } from "@/domain/countFormat";
import type { EquipmentNode } from "@/domain/entities";
import { getDescendants } from "@/domain/tree";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useErrorToast } from "@/hooks/useErrorToast";
import { selectTree } from "@/store/openProject/selectors";
import { countResponsesUnder, deleteNodes } from "@/store/openProject/treeEditThunks";

import { describeNodes } from "./nodePresentation";

function describeDeletion(descendantCount: number, responseCount: number): string {
  const descendants =
    descendantCount > 0
      ? `This also deletes the ${formatCount(descendantCount, "item")} inside. `
      : "";
  const responses =
    responseCount > 0
      ? `${formatCount(responseCount, "answer")} will leave the totals and the report.`
      : "This device holds no answers for it.";
  return `${descendants}${responses} You can restore it from Review.`;
}

/** The returned function deletes nodes after a confirmation that counts their responses. */
export function useDeleteNodes(): (nodes: EquipmentNode[]) => void {
  const dispatch = useAppDispatch();
  const tree = useAppSelector(selectTree);
  const confirm = useConfirmation();
  const showError = useErrorToast();

  async function confirmAndDelete(nodes: EquipmentNode[]): Promise<void> {
    const nodeIds = nodes.map((node) => node.id);
    const descendantCount = nodeIds.flatMap((nodeId) => getDescendants(tree, nodeId)).length;
    const isConfirmed = await confirm({
      title: `Delete ${describeNodes(nodes)}?`,
      message: describeDeletion(descendantCount, await dispatch(countResponsesUnder(nodeIds))),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteNodes(nodeIds));
  }

  return (nodes) => {
    confirmAndDelete(nodes).catch(showError);
  };
}
