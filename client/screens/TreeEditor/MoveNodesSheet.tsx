import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BottomSheet, EmptyListMessage, InlineNotice, ListRow, SearchField } from "@/components";
import { spaceScale } from "@/constants";
import type { EquipmentNode } from "@/domain/entities";
import { getNodeFullName, getNodePath } from "@/domain/nodeNames";
import { createSearchMatcher } from "@/domain/search";
import { getAllowedChildKinds, getDescendants, type EquipmentTree } from "@/domain/tree";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import { selectTree } from "@/store/openProject/selectors";
import { moveNodes } from "@/store/openProject/treeEditThunks";

import { describeNodes, NODE_KIND_ICONS } from "./nodePresentation";

const TOP_LEVEL_TITLE = "Top of the project";

interface MoveNodesSheetProps {
  /** Children of one parent. */
  nodes: EquipmentNode[];
  onClose(): void;
}

/** The parents that can hold all of nodes, outside their own subtrees. null is the top level. */
function findDestinations(tree: EquipmentTree, nodes: EquipmentNode[]): (EquipmentNode | null)[] {
  const excludedIds = new Set(
    nodes.flatMap((node) => [
      node.parent_id,
      node.id,
      ...getDescendants(tree, node.id).map((entry) => entry.node.id),
    ]),
  );
  const kinds = [...new Set(nodes.map((node) => node.kind))];
  return [null, ...tree.entries.map((entry) => entry.node)].filter(
    (parent) =>
      !excludedIds.has(parent?.id ?? null) &&
      kinds.every((kind) => getAllowedChildKinds(parent?.kind ?? null).includes(kind)),
  );
}

function getDestinationTitle(parent: EquipmentNode | null): string {
  return parent ? getNodeFullName(parent) : TOP_LEVEL_TITLE;
}

export function MoveNodesSheet({ nodes, onClose }: MoveNodesSheetProps) {
  const dispatch = useAppDispatch();
  const tree = useAppSelector(selectTree);
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const matchesSearch = createSearchMatcher(searchText);
  const destinations = findDestinations(tree, nodes).filter((parent) =>
    matchesSearch(getDestinationTitle(parent)),
  );

  function handleMove(parent: EquipmentNode | null) {
    const nodeIds = nodes.map((node) => node.id);
    dispatch(moveNodes(nodeIds, parent?.id ?? null)).then(onClose, (error: unknown) =>
      setErrorMessage(describeError(error)),
    );
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={`Move ${describeNodes(nodes)}`}
      subtitle="Readings move with their equipment."
      onClose={onClose}
    >
      <View style={styles.header}>
        <SearchField
          placeholder="Search name or tag"
          value={searchText}
          onChangeText={setSearchText}
        />
        {errorMessage && <InlineNotice tone="danger" title="Not moved" message={errorMessage} />}
      </View>
      <View style={[styles.list, { height: height / 2 }]}>
        <FlashList
          data={destinations.map((parent) => ({ parent }))}
          keyExtractor={({ parent }) => parent?.id ?? TOP_LEVEL_TITLE}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { parent } }) => (
            <ListRow
              icon={parent ? NODE_KIND_ICONS[parent.kind] : "briefcase"}
              title={getDestinationTitle(parent)}
              subtitle={parent ? getNodePath(tree, parent.id) : undefined}
              hasChevron={false}
              onPress={() => handleMove(parent)}
            />
          )}
          ListEmptyComponent={
            <EmptyListMessage
              icon="search"
              title="Nowhere to move it"
              message="Try another search, or add a system or equipment to hold it."
            />
          }
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spaceScale.lg, paddingBottom: spaceScale.sm, gap: spaceScale.sm },
  list: { flexShrink: 1 },
});
