import { useNavigation } from "@react-navigation/native";

import { ActionBar, AppButton } from "@/components";
import type { EquipmentNode } from "@/domain/entities";
import { getNodeTitle } from "@/domain/nodeNames";
import { isItem, type EquipmentTree } from "@/domain/tree";
import { useAppSelector } from "@/hooks/useAppStore";
import type { AppScreenProps } from "@/navigation/routes";
import { selectTree } from "@/store/openProject/selectors";

function findAdjacentItem(tree: EquipmentTree, entryIndex: number, direction: 1 | -1) {
  let entry = tree.entries[entryIndex + direction];
  while (entry && !isItem(entry.node)) entry = tree.entries[entry.index + direction];
  return entry?.node;
}

/** Moves through the project's items in tree order, skipping nodes that have no template. */
export function ItemNavigationBar({ entryIndex }: { entryIndex: number }) {
  const navigation = useNavigation<AppScreenProps<"TestRun">["navigation"]>();
  const tree = useAppSelector(selectTree);
  const previousItem = findAdjacentItem(tree, entryIndex, -1);
  const nextItem = findAdjacentItem(tree, entryIndex, 1);

  function handleOpenItem(item: EquipmentNode | undefined) {
    if (item) navigation.setParams({ nodeId: item.id, highlightedStepKey: undefined });
  }

  return (
    <ActionBar>
      <AppButton
        variant="neutral"
        icon="chevron-left"
        label="Previous"
        disabled={!previousItem}
        onPress={() => handleOpenItem(previousItem)}
      />
      {nextItem ? (
        <AppButton
          trailingIcon="chevron-right"
          label={`Next: ${getNodeTitle(nextItem)}`}
          onPress={() => handleOpenItem(nextItem)}
          isStretched
        />
      ) : (
        <AppButton icon="check" label="Finish" onPress={navigation.goBack} isStretched />
      )}
    </ActionBar>
  );
}
