import { useConfirmation } from "@/components";

/** The returned function resolves to true if a form may close, asking first if it has changes. */
export function useDiscardConfirmation(): (hasChanges: boolean) => Promise<boolean> {
  const confirm = useConfirmation();
  return async (hasChanges) =>
    !hasChanges ||
    confirm({
      title: "Discard your changes?",
      message: "What you changed here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}
