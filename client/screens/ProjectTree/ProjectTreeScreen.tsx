import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";

import {
  DetailHeader,
  EmptyListMessage,
  FilterPill,
  FilterPillRow,
  IconButton,
  ScreenLayout,
  SearchField,
} from "@/components";
import { spaceScale } from "@/constants";
import { PROJECT_STATUS_LABELS, WORK_TYPE_LABELS } from "@/domain/labels";
import { EMPTY_TREE_FILTERS, hasActiveFilter } from "@/domain/treeFilters";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import type { DeviceProject } from "@/lib/database";
import type { AppScreenProps } from "@/navigation/routes";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";
import { selectProject } from "@/store/projects/projectsSlice";
import { selectIsAuthor } from "@/store/session/sessionSlice";

import { ProjectMenuSheet } from "./ProjectMenuSheet";
import { ProjectNotices } from "./ProjectNotices";
import { ProjectProgressBar } from "./ProjectProgressBar";
import { TreeRow } from "./TreeRow";
import { useTreeRows } from "./useTreeRows";

export function ProjectTreeScreen({ route }: AppScreenProps<"ProjectTree">) {
  const { projectId } = route.params;
  const project = useFocusedSelector((state) => selectProject(state, projectId));

  return (
    <OpenProjectGate projectId={projectId} title={project?.name ?? "Project"}>
      {project && <ProjectTree project={project} />}
    </OpenProjectGate>
  );
}

function ProjectTree({ project }: { project: DeviceProject }) {
  const navigation = useNavigation();
  const {
    rows,
    isTreeEmpty,
    filters,
    changeFilters,
    collapsedIds,
    toggleNode,
    collapseAll,
    expandAll,
  } = useTreeRows();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const header = (
    <DetailHeader
      title={project.name}
      subtitle={`${WORK_TYPE_LABELS[project.work_type]} · ${PROJECT_STATUS_LABELS[project.status]}`}
      onLeadingPress={navigation.goBack}
      actions={
        <IconButton
          icon="more-horizontal"
          accessibilityLabel="Project menu"
          onPress={() => setIsMenuVisible(true)}
        />
      }
    >
      {!isTreeEmpty && (
        <>
          <SearchField
            placeholder="Search name or tag"
            value={filters.searchText}
            onChangeText={(searchText) => changeFilters({ searchText })}
            style={styles.search}
          />
          <FilterPillRow>
            <FilterPill
              label="Incomplete"
              icon="circle"
              count={project.item_count - project.complete_count}
              isSelected={filters.incompleteOnly}
              onPress={() => changeFilters({ incompleteOnly: !filters.incompleteOnly })}
            />
            <FilterPill
              label="Out of tolerance"
              icon="flag"
              iconColor="danger"
              count={project.flagged_count}
              isSelected={filters.outOfToleranceOnly}
              onPress={() => changeFilters({ outOfToleranceOnly: !filters.outOfToleranceOnly })}
            />
          </FilterPillRow>
        </>
      )}
    </DetailHeader>
  );

  return (
    <ScreenLayout header={header} footer={!isTreeEmpty && <ProjectProgressBar project={project} />}>
      <FlashList
        // A new filter starts at the top of its own list.
        key={JSON.stringify(filters)}
        testID="equipment-tree"
        data={rows}
        extraData={collapsedIds}
        keyExtractor={(entry) => entry.node.id}
        renderItem={({ item }) => (
          <TreeRow
            projectId={project.id}
            entry={item}
            isCollapsed={collapsedIds.has(item.node.id)}
            onToggle={toggleNode}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={isTreeEmpty && styles.emptyList}
        ListHeaderComponent={<ProjectNotices project={project} />}
        ListEmptyComponent={
          hasActiveFilter(filters) ? (
            <EmptyListMessage
              icon="search"
              title="No equipment matches"
              message="Try another name or tag, or turn off a filter."
              action={{
                label: "Clear filters",
                variant: "tinted",
                onPress: () => changeFilters(EMPTY_TREE_FILTERS),
              }}
            />
          ) : (
            <EmptyTreeMessage projectId={project.id} />
          )
        }
      />
      <ProjectMenuSheet
        project={project}
        isVisible={isMenuVisible}
        hasCollapsedNodes={collapsedIds.size > 0}
        onCollapseAll={collapseAll}
        onExpandAll={expandAll}
        onClose={() => setIsMenuVisible(false)}
      />
    </ScreenLayout>
  );
}

function EmptyTreeMessage({ projectId }: { projectId: string }) {
  const navigation = useNavigation();

  if (!useAppSelector(selectIsAuthor)) {
    return (
      <EmptyListMessage
        icon="layers"
        title="No equipment yet"
        message="It appears here after the plan author adds it and you sync."
      />
    );
  }
  return (
    <EmptyListMessage
      icon="layers"
      title="No equipment yet"
      message="Add systems and equipment, or import the engineer’s schedule."
      action={{
        label: "Add equipment",
        icon: "plus",
        onPress: () => navigation.navigate("TreeEditor", { projectId }),
      }}
      secondaryAction={{
        label: "Import schedule",
        onPress: () => navigation.navigate("ScheduleImport", { projectId }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  emptyList: { flexGrow: 1 },
  search: { marginHorizontal: spaceScale.lg },
});
