import { ActionBar, AppButton } from "@/components";

interface TreeEditorBarProps {
  /** Null outside selection mode. */
  selectedCount: number | null;
  isAllSelected: boolean;
  onAdd(): void;
  onStartSelection(): void;
  onToggleAll(): void;
  onOpenSelectionMenu(): void;
}

export function TreeEditorBar({
  selectedCount,
  isAllSelected,
  onAdd,
  onStartSelection,
  onToggleAll,
  onOpenSelectionMenu,
}: TreeEditorBarProps) {
  if (selectedCount === null) {
    return (
      <ActionBar>
        <AppButton
          label="Select"
          icon="check-square"
          variant="neutral"
          onPress={onStartSelection}
          isStretched
        />
        <AppButton label="Add" icon="plus" onPress={onAdd} isStretched />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <AppButton
        label={isAllSelected ? "Select none" : "Select all"}
        variant="neutral"
        onPress={onToggleAll}
        isStretched
      />
      <AppButton
        label={`Edit ${selectedCount} selected`}
        disabled={selectedCount === 0}
        onPress={onOpenSelectionMenu}
        isStretched
      />
    </ActionBar>
  );
}
