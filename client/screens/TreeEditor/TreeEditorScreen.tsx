import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ReorderableList from "react-native-reorderable-list";

import {
  DetailHeader,
  EmptyListMessage,
  HeaderTextButton,
  IconButton,
  ScreenLayout,
  type MenuAction,
} from "@/components";
import type { EquipmentNode } from "@/domain/entities";
import { getNodePath, getNodeTitle } from "@/domain/nodeNames";
import { toggleMember } from "@/domain/sets";
import { getAllowedChildKinds } from "@/domain/tree";
import { useAppSelector } from "@/hooks/useAppStore";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useSyncOnLeave } from "@/hooks/useSyncOnLeave";
import type { AppRouteParams, AppScreenProps } from "@/navigation/routes";
import { useReorderGesture } from "@/screens/shared/forms/ReorderHandle";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";
import { selectCanEditResponses, selectTree } from "@/store/openProject/selectors";
import { selectProject } from "@/store/projects/projectsSlice";

import { NodeActionSheets, type OpenSheet } from "./NodeActionSheets";
import { TreeEditorBar } from "./TreeEditorBar";
import { TreeEditorRow } from "./TreeEditorRow";
import { useSiblingOrder } from "./useSiblingOrder";

const TITLE = "Edit equipment";

export function TreeEditorScreen({ navigation, route }: AppScreenProps<"TreeEditor">) {
  const { projectId, parentId } = route.params;
  const isEditable = useAppSelector(selectCanEditResponses);
  const isParentDeleted = useAppSelector(
    (state) => parentId !== undefined && !selectTree(state).entriesById.has(parentId),
  );
  useSyncOnLeave();

  return (
    <OpenProjectGate projectId={projectId} title={TITLE}>
      {isEditable && !isParentDeleted ? (
        <TreeLevelEditor {...route.params} />
      ) : (
        <ScreenLayout header={<DetailHeader title={TITLE} onLeadingPress={navigation.goBack} />}>
          <EmptyListMessage
            icon={isEditable ? "trash-2" : "lock"}
            title={isEditable ? "This equipment was deleted" : "This project is locked"}
            message={
              isEditable
                ? "You can restore it from Review."
                : "Return or reopen it from Review to edit its equipment."
            }
          />
        </ScreenLayout>
      )}
    </OpenProjectGate>
  );
}

/** Lists the children of one parent. Opening a child pushes another level. */
function TreeLevelEditor({ projectId, parentId }: AppRouteParams["TreeEditor"]) {
  const navigation = useNavigation();
  const tree = useAppSelector(selectTree);
  const projectName = useAppSelector((state) => selectProject(state, projectId)?.name);
  const parent = parentId ? tree.entriesById.get(parentId)?.node : undefined;
  const { entries, moveSibling } = useSiblingOrder(tree, parentId ?? null);
  const panGesture = useReorderGesture();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const nodes = entries.map((entry) => entry.node);
  const selectedNodes = nodes.filter((node) => selectedIds?.has(node.id));
  const isAllSelected = selectedNodes.length === nodes.length;
  const isSelecting = selectedIds !== null && nodes.length > 0;
  useHardwareBack(isSelecting, () => setSelectedIds(null));

  function handleAdd() {
    setSelectedIds(null);
    setSheet({ name: "add", nodes: parent ? [parent] : [] });
  }

  function handleOpen(node: EquipmentNode) {
    if (getAllowedChildKinds(node.kind).length === 0) setSheet({ name: "edit", nodes: [node] });
    else navigation.dispatch(StackActions.push("TreeEditor", { projectId, parentId: node.id }));
  }

  function handleOpenMenu(node: EquipmentNode) {
    setSheet({ name: "menu", nodes: [node] });
  }

  function handleToggleSelection(nodeId: string) {
    setSelectedIds((ids) => toggleMember(ids ?? new Set(), nodeId));
  }

  /** The alternative to dragging, for gloves and screen readers. */
  function getOrderActions(node: EquipmentNode): MenuAction[] {
    const from = nodes.findIndex(({ id }) => id === node.id);
    if (from < 0) return [];
    return [
      {
        label: "Move up",
        icon: "arrow-up",
        disabled: from === 0,
        onPress: () => moveSibling({ from, to: from - 1 }),
      },
      {
        label: "Move down",
        icon: "arrow-down",
        disabled: from === nodes.length - 1,
        onPress: () => moveSibling({ from, to: from + 1 }),
      },
    ];
  }

  const header = (
    <DetailHeader
      title={parent ? getNodeTitle(parent) : TITLE}
      subtitle={(parent && getNodePath(tree, parent.id)) || projectName}
      onLeadingPress={navigation.goBack}
      actions={
        isSelecting ? (
          <HeaderTextButton label="Done" onPress={() => setSelectedIds(null)} />
        ) : (
          parent && (
            <IconButton
              icon="edit-2"
              size={20}
              accessibilityLabel={`Edit ${getNodeTitle(parent)}`}
              onPress={() => setSheet({ name: "edit", nodes: [parent] })}
            />
          )
        )
      }
    />
  );

  const footer = nodes.length > 0 && (
    <TreeEditorBar
      selectedCount={isSelecting ? selectedNodes.length : null}
      isAllSelected={isAllSelected}
      onAdd={handleAdd}
      onStartSelection={() => setSelectedIds(new Set())}
      onToggleAll={() => setSelectedIds(new Set(isAllSelected ? [] : nodes.map(({ id }) => id)))}
      onOpenSelectionMenu={() => setSheet({ name: "menu", nodes: selectedNodes })}
    />
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {nodes.length === 0 ? (
        <EmptyListMessage
          icon="layers"
          title={parent ? "Nothing inside yet" : "Start with a system"}
          message="Add one item, or a whole numbered range such as VAV-1-01 to VAV-1-40."
          action={{ label: "Add", icon: "plus", onPress: handleAdd }}
        />
      ) : (
        <ReorderableList
          data={entries}
          extraData={selectedIds}
          keyExtractor={(entry) => entry.node.id}
          panGesture={panGesture}
          windowSize={5}
          onReorder={moveSibling}
          renderItem={({ item }) => (
            <TreeEditorRow
              entry={item}
              isSelected={selectedIds?.has(item.node.id) ?? null}
              onOpen={handleOpen}
              onOpenMenu={handleOpenMenu}
              onToggleSelection={handleToggleSelection}
            />
          )}
        />
      )}
      {sheet && (
        <NodeActionSheets sheet={sheet} getOrderActions={getOrderActions} onChange={setSheet} />
      )}
    </ScreenLayout>
  );
}
