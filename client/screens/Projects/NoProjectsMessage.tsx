import { useNavigation } from "@react-navigation/native";

import { EmptyListMessage } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { FirstSyncGate } from "@/screens/shared/sync/FirstSyncGate";
import { selectIsAuthor } from "@/store/session/sessionSlice";
import { selectSyncState } from "@/store/sync/syncSlice";
import { loadAttachableTemplates } from "@/store/templates/templateThunks";

interface NoProjectsMessageProps {
  isFiltered: boolean;
  onClearFilters(): void;
  onRefresh(): void;
}

export function NoProjectsMessage({
  isFiltered,
  onClearFilters,
  onRefresh,
}: NoProjectsMessageProps) {
  const isAuthor = useAppSelector(selectIsAuthor);
  const { isSyncing } = useAppSelector(selectSyncState);

  if (isFiltered) {
    return (
      <EmptyListMessage
        icon="search"
        title="No projects match"
        message="Try another name, site, work type or status."
        action={{ label: "Clear filters", variant: "tinted", onPress: onClearFilters }}
      />
    );
  }
  return (
    <FirstSyncGate listName="projects" onRetry={onRefresh}>
      {isAuthor ? (
        <FirstProjectMessage />
      ) : (
        <EmptyListMessage
          icon="briefcase"
          title="No projects assigned yet."
          message="When you are assigned to a project, it appears here after a sync."
          action={{
            label: "Check again",
            icon: "refresh-cw",
            variant: "tinted",
            isLoading: isSyncing,
            onPress: onRefresh,
          }}
        />
      )}
    </FirstSyncGate>
  );
}

function FirstProjectMessage() {
  const navigation = useNavigation();
  const { data: templates } = useDeviceQuery(loadAttachableTemplates);
  const newProjectAction = {
    label: "New project",
    onPress: () => navigation.navigate("ProjectForm", {}),
  };

  if (templates?.length === 0) {
    return (
      <EmptyListMessage
        icon="clipboard"
        title="Start with a template"
        message="A template lists the steps to record for one kind of equipment. Add one, then create your first project."
        action={{
          label: "Add a template",
          icon: "plus",
          onPress: () => navigation.navigate("Tabs", { screen: "Templates" }),
        }}
        secondaryAction={newProjectAction}
      />
    );
  }
  return (
    <EmptyListMessage
      icon="briefcase"
      title="Create your first project"
      message="Add its equipment or import the schedule, then assign a technician."
      action={{ ...newProjectAction, icon: "plus" }}
    />
  );
}
