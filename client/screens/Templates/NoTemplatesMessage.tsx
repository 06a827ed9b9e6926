import { useNavigation } from "@react-navigation/native";

import { EmptyListMessage } from "@/components";
import { FirstSyncGate } from "@/screens/shared/sync/FirstSyncGate";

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
  return (
    <FirstSyncGate listName="templates" onRetry={onRefresh}>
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
    </FirstSyncGate>
  );
}
