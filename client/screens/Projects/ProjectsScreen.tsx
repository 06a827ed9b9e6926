import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  ActionBar,
  AppButton,
  ConnectivityNotice,
  createSelectOptions,
  FilterPill,
  FilterPillRow,
  GradientHeader,
  NoticeStack,
  ScreenLayout,
  SearchField,
  SelectPill,
  WorkTypePill,
} from "@/components";
import { spaceScale } from "@/constants";
import { PROJECT_STATUS_LABELS } from "@/domain/labels";
import { useAccount } from "@/hooks/useAccount";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useManualRefresh } from "@/hooks/useManualRefresh";
import type { TabScreenProps } from "@/navigation/routes";
import { LowStorageNotice } from "@/screens/shared/sync/LowStorageNotice";
import { SessionExpiredNotice } from "@/screens/shared/sync/SessionExpiredNotice";
import { SyncNoticeList } from "@/screens/shared/sync/SyncNoticeList";
import { selectIsOnline } from "@/store/device";
import { selectProjects } from "@/store/projects/projectsSlice";

import { EMPTY_PROJECT_FILTERS, filterProjects } from "./filterProjects";
import { NoProjectsMessage } from "./NoProjectsMessage";
import { ProjectListItem } from "./ProjectListItem";

const STATUS_OPTIONS = createSelectOptions(PROJECT_STATUS_LABELS);

export function ProjectsScreen({ navigation }: TabScreenProps<"Projects">) {
  const account = useAccount();
  const isOnline = useAppSelector(selectIsOnline);
  const projects = useFocusedSelector(selectProjects);
  const [filters, setFilters] = useState(EMPTY_PROJECT_FILTERS);
  const { isRefreshing, handleRefresh } = useManualRefresh();
  const hasProjects = projects.length > 0;

  const header = (
    <GradientHeader
      title="Projects"
      overline={account.org_name}
      trailing={<ConnectivityNotice isOnline={isOnline} />}
    >
      {hasProjects && (
        <SearchField
          placeholder="Search name or site"
          value={filters.searchText}
          onChangeText={(searchText) => setFilters({ ...filters, searchText })}
        />
      )}
    </GradientHeader>
  );

  const footer = account.role === "author" && hasProjects && (
    <ActionBar>
      <AppButton
        label="New project"
        icon="plus"
        isStretched
        onPress={() => navigation.navigate("ProjectForm", {})}
      />
    </ActionBar>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {hasProjects && (
        <View style={styles.filters}>
          <FilterPillRow>
            <FilterPill
              label="All"
              count={projects.length}
              isSelected={filters.workType === null && filters.status === null}
              onPress={() => setFilters(EMPTY_PROJECT_FILTERS)}
            />
            <WorkTypePill
              value={filters.workType}
              onChange={(workType) => setFilters({ ...filters, workType })}
            />
            <SelectPill
              label="Status"
              allLabel="All statuses"
              options={STATUS_OPTIONS}
              value={filters.status}
              onChange={(status) => setFilters({ ...filters, status })}
            />
          </FilterPillRow>
        </View>
      )}
      <FlashList
        data={filterProjects(projects, filters)}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectListItem project={item} />}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.list, !hasProjects && styles.listWithoutFilters]}
        ListHeaderComponent={
          <NoticeStack>
            <SessionExpiredNotice />
            <LowStorageNotice />
            <SyncNoticeList />
          </NoticeStack>
        }
        ListEmptyComponent={
          <NoProjectsMessage
            isFiltered={hasProjects}
            onClearFilters={() => setFilters(EMPTY_PROJECT_FILTERS)}
            onRefresh={handleRefresh}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spaceScale.sm, paddingBottom: spaceScale.xs },
  list: { paddingHorizontal: spaceScale.lg, paddingTop: spaceScale.xxs },
  listWithoutFilters: { flexGrow: 1, paddingTop: spaceScale.lg },
});
