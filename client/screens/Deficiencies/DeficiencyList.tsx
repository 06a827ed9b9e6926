import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

import {
  DetailHeader,
  EmptyListMessage,
  FilterPill,
  FilterPillRow,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  useBottomInset,
} from "@/components";
import { spaceScale } from "@/constants";
import type { DeficiencyStatus } from "@/domain/entities";
import { DEFICIENCY_STATUS_LABELS } from "@/domain/labels";
import { useAppSelector } from "@/hooks/useAppStore";
import { useFocusedDeviceQuery } from "@/hooks/useFocusedDeviceQuery";
import { loadDeficiencies } from "@/store/openProject/deficiencyThunks";
import { selectProject } from "@/store/projects/projectsSlice";

import { DeficiencyCard } from "./DeficiencyCard";

const STATUS_FILTERS = [null, "open", "corrected"] as const;

const EMPTY_MESSAGES = {
  all: {
    icon: "tool",
    title: "No deficiencies reported",
    message: "To report one, open an item, tap ••• on a step and choose Report deficiency.",
  },
  open: {
    icon: "check-circle",
    tone: "success",
    title: "No open deficiencies",
    message: "Everything reported on this project has been corrected.",
  },
  corrected: {
    icon: "tool",
    title: "Nothing corrected yet",
    message: "Once the work is done, open the deficiency and tap Mark corrected.",
  },
} as const;

export function DeficiencyList({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const projectName = useAppSelector((state) => selectProject(state, projectId)?.name);
  const [statusFilter, setStatusFilter] = useState<DeficiencyStatus | null>(null);
  const { data: deficiencies, failure, reload } = useFocusedDeviceQuery(loadDeficiencies);

  function filterByStatus(status: DeficiencyStatus | null) {
    return (deficiencies ?? []).filter(
      ({ response }) => status === null || response.deficiency_status === status,
    );
  }

  const hasDeficiencies = filterByStatus(null).length > 0;
  const visibleDeficiencies = filterByStatus(statusFilter);
  const header = (
    <DetailHeader title="Deficiencies" subtitle={projectName} onLeadingPress={navigation.goBack}>
      {hasDeficiencies && (
        <FilterPillRow>
          {STATUS_FILTERS.map((status) => (
            <FilterPill
              key={status}
              label={status ? DEFICIENCY_STATUS_LABELS[status] : "All"}
              count={filterByStatus(status).length}
              isSelected={status === statusFilter}
              onPress={() => setStatusFilter(status)}
            />
          ))}
        </FilterPillRow>
      )}
    </DetailHeader>
  );

  return (
    <ScreenLayout header={header}>
      {failure && (
        <RetryMessage
          title="Couldn’t load the deficiencies"
          message="They are still on this device."
          onRetry={reload}
        />
      )}
      {!failure && !deficiencies && <LoadingSkeleton accessibilityLabel="Loading deficiencies" />}
      {deficiencies && visibleDeficiencies.length === 0 && (
        <EmptyListMessage {...EMPTY_MESSAGES[(hasDeficiencies && statusFilter) || "all"]} />
      )}
      {visibleDeficiencies.length > 0 && (
        <FlashList
          key={statusFilter}
          data={visibleDeficiencies}
          keyExtractor={({ response }) => `${response.node_id}:${response.step_key}`}
          renderItem={({ item }) => <DeficiencyCard projectId={projectId} {...item} />}
          contentContainerStyle={{ paddingBottom: spaceScale.lg + bottomInset }}
        />
      )}
    </ScreenLayout>
  );
}
