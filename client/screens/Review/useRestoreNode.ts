import { useConfirmation, useToast } from "@/components";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useRestoreNodeMutation, type ReviewGroup } from "@/store/review/reviewApi";

export function useRestoreNode(projectId: string): (group: ReviewGroup) => Promise<void> {
  const confirm = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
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
    if (error) showError(error);
    else showToast({ message: `Restored ${title}` });
  };
}
