import { useNavigation } from "@react-navigation/native";

import { EmptyListMessage, LoadingSkeleton, RetryMessage } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { describeError } from "@/lib/api/errorMessages";
import { selectIsOnline } from "@/store/device";
import { selectLastSyncedAt } from "@/store/projects/projectsSlice";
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
  const isOnline = useAppSelector(selectIsOnline);
  const hasSynced = useAppSelector(selectLastSyncedAt) !== null;
  const { isSyncing, failure } = useAppSelector(selectSyncState);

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
  if (!hasSynced && isSyncing) {
    return <LoadingSkeleton accessibilityLabel="Loading projects" isInline />;
  }
  if (!hasSynced && (failure || !isOnline)) {
    return (
      <RetryMessage
        title="Your projects didn’t load"
        message={failure ? describeError(failure) : "Connect once to get your projects."}
        isOffline={!isOnline}
        onRetry={onRefresh}
      />
    );
  }
  if (isAuthor) return <FirstProjectMessage />;
  return (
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
