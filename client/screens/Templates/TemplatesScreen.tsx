import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  ActionBar,
  AppButton,
  ConnectivityNotice,
  FilterPill,
  FilterPillRow,
  GradientHeader,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  SearchField,
  WorkTypePill,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAccount } from "@/hooks/useAccount";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useFocusedDeviceQuery } from "@/hooks/useFocusedDeviceQuery";
import { useManualRefresh } from "@/hooks/useManualRefresh";
import { describeError } from "@/lib/api/errorMessages";
import type { TabScreenProps } from "@/navigation/routes";
import { selectIsOnline } from "@/store/device";
import { pullNow } from "@/store/sync/syncThunks";
import { loadTemplateLibrary } from "@/store/templates/templateThunks";

import { EMPTY_TEMPLATE_FILTERS } from "./filterTemplates";
import { NoTemplatesMessage } from "./NoTemplatesMessage";
import { TemplateList } from "./TemplateList";

export function TemplatesScreen({ navigation }: TabScreenProps<"Templates">) {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const { data: library, failure, reload } = useFocusedDeviceQuery(loadTemplateLibrary);
  const { isRefreshing, handleRefresh } = useManualRefresh();
  const [filters, setFilters] = useState(EMPTY_TEMPLATE_FILTERS);
  const templateCount = library?.templates.length ?? 0;
  const activeCount = library?.templates.filter((template) => !template.archived).length ?? 0;

  // No socket event announces another author's template changes.
  useEffect(() => {
    if (isFocused && isOnline) void dispatch(pullNow());
  }, [dispatch, isFocused, isOnline]);

  const handleClearFilters = () => setFilters(EMPTY_TEMPLATE_FILTERS);

  const header = (
    <GradientHeader
      title="Templates"
      overline={account.org_name}
      trailing={<ConnectivityNotice isOnline={isOnline} />}
    >
      {templateCount > 0 && (
        <SearchField
          placeholder="Search templates"
          value={filters.searchText}
          onChangeText={(searchText) => setFilters({ ...filters, searchText })}
        />
      )}
    </GradientHeader>
  );

  const footer = activeCount > 0 && (
    <ActionBar>
      <AppButton
        label="Starters"
        accessibilityLabel="Starter templates"
        variant="tinted"
        icon="book-open"
        onPress={() => navigation.navigate("StarterTemplates")}
      />
      <AppButton
        label="New template"
        icon="plus"
        isStretched
        onPress={() => navigation.navigate("TemplateEditor", {})}
      />
    </ActionBar>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {templateCount > 0 && (
        <View style={styles.filters}>
          <FilterPillRow>
            <FilterPill
              label="All"
              count={activeCount}
              isSelected={filters.workType === null && !filters.showsArchived}
              onPress={handleClearFilters}
            />
            <WorkTypePill
              value={filters.workType}
              onChange={(workType) => setFilters({ ...filters, workType })}
            />
            <FilterPill
              label="Archived"
              count={templateCount - activeCount}
              isSelected={filters.showsArchived}
              onPress={() => setFilters({ ...filters, showsArchived: !filters.showsArchived })}
            />
          </FilterPillRow>
        </View>
      )}
      {failure && (
        <RetryMessage
          title="Your templates didn’t load"
          message={describeError(failure)}
          onRetry={reload}
        />
      )}
      {!failure && !library && <LoadingSkeleton accessibilityLabel="Loading templates" />}
      {library && (
        <TemplateList
          library={library}
          filters={filters}
          isRefreshing={isRefreshing}
          onRefresh={handleRefresh}
          emptyMessage={
            <NoTemplatesMessage
              filters={filters}
              onClearFilters={handleClearFilters}
              onRefresh={handleRefresh}
            />
          }
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spaceScale.sm, paddingBottom: spaceScale.xs },
});
