import { useConfirmation, useToast } from "@/components";
import { describeError } from "@/lib/api/errorMessages";
import { useRestoreNodeMutation, type ReviewGroup } from "@/store/review/reviewApi";

export function useRestoreNode(projectId: string): (group: ReviewGroup) => Promise<void> {
  const confirm = useConfirmation();
  const showToast = useToast();
  const [restoreNode] = useRestoreNodeMutation();

  return async ({ node_id: nodeId, title }) => {
    const isConfirmed = await confirm({
      title: `Restore ${title}?`,
      message: "It goes back into the project with its items, and their answers count again.",
      confirmLabel: "Restore",
      icon: "rotate-ccw",
    });
    if (!isConfirmed) return;
    const { error } = await restoreNode({ projectId, nodeId });
    showToast(
      error ? { message: describeError(error), tone: "danger" } : { message: `Restored ${title}` },
    );
  };
}
