import { useNavigation } from "@react-navigation/native";

import { EmptyListMessage, LoadingSkeleton, RetryMessage } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import { selectIsOnline } from "@/store/device";
import { selectLastSyncedAt } from "@/store/projects/projectsSlice";
import { selectSyncState } from "@/store/sync/syncSlice";

import type { TemplateFilters } from "./filterTemplates";

interface NoTemplatesMessageProps {
  filters: TemplateFilters;
  onClearFilters(): void;
  onRefresh(): void;
}

export function NoTemplatesMessage({
  filters,
  onClearFilters,
  onRefresh,
}: NoTemplatesMessageProps) {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasSynced = useAppSelector(selectLastSyncedAt) !== null;
  const { isSyncing, failure } = useAppSelector(selectSyncState);
  const isFiltered = filters.searchText !== "" || filters.workType !== null;

  if (isFiltered || filters.showsArchived) {
    return (
      <EmptyListMessage
        icon={isFiltered ? "search" : "archive"}
        title={isFiltered ? "No templates match" : "No archived templates"}
        message={
          isFiltered
            ? "Try another name or work type."
            : "A template that you archive is kept here."
        }
        action={{ label: "Clear filters", variant: "tinted", onPress: onClearFilters }}
      />
    );
  }
  if (!hasSynced && isSyncing) {
    return <LoadingSkeleton accessibilityLabel="Loading templates" isInline />;
  }
  if (!hasSynced && (failure || !isOnline)) {
    return (
      <RetryMessage
        title="Your templates didn’t load"
        message={failure ? describeError(failure) : "Connect once to get your templates."}
        isOffline={!isOnline}
        onRetry={onRefresh}
      />
    );
  }
  return (
    <EmptyListMessage
      icon="clipboard"
      title="Add your first template"
      message="Start from ready-made forms for outlets, VAV boxes, air handlers and more, or write your own."
      action={{
        label: "Browse starter templates",
        icon: "book-open",
        onPress: () => navigation.navigate("StarterTemplates"),
      }}
      secondaryAction={{
        label: "New template",
        onPress: () => navigation.navigate("TemplateEditor", {}),
      }}
    />
  );
}
