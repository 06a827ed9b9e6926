import { useState } from "react";

import {
  ActionBar,
  AppButton,
  AppText,
  ConnectivityNotice,
  DetailHeader,
  IconButton,
  InlineNotice,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  SectionHeading,
  useToast,
} from "@/components";
import { useAccount } from "@/hooks/useAccount";
import { useAppSelector } from "@/hooks/useAppStore";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { MemberSearchField } from "@/screens/shared/team/MemberSearchField";
import { selectIsOnline } from "@/store/device";
import { useListAssigneesQuery, useReplaceAssigneesMutation } from "@/store/projects/projectsApi";
import { selectProject } from "@/store/projects/projectsSlice";
import { useListTeamQuery, type TeamMember } from "@/store/team/teamApi";

import { AssigneeCard } from "./AssigneeCard";
import { describeAssignment } from "./describeAssignment";
import { useAssigneeSelection } from "./useAssigneeSelection";
import { InviteSheet } from "../shared/team/InviteSheet";
import { MemberList } from "../shared/team/MemberList";

/** Technicians come first. A deactivated member is listed only to be removed. */
function listCandidates(members: TeamMember[], assignedIds: string[]): TeamMember[] {
  return members
    .filter((member) => member.active || assignedIds.includes(member.id))
    .sort((first, second) => Number(first.role === "author") - Number(second.role === "author"));
}

export function AssignScreen({ navigation, route }: AppScreenProps<"Assign">) {
  const { projectId } = route.params;
  const account = useAccount();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const project = useAppSelector((state) => selectProject(state, projectId));
  const team = useListTeamQuery();
  const assignees = useListAssigneesQuery(projectId);
  const [replaceAssignees, saving] = useReplaceAssigneesMutation();
  const { selectedIds, removedCount, hasChanges, setSelected } = useAssigneeSelection(
    assignees.data?.user_ids ?? [],
  );
  const { allowLeaving } = useLeaveConfirmation(hasChanges);
  const [searchText, setSearchText] = useState("");
  const [isInviting, setIsInviting] = useState(false);
  const candidates =
    team.data && assignees.data && listCandidates(team.data.members, assignees.data.user_ids);
  const loadError = team.error ?? assignees.error;

  async function handleSave() {
    const { error } = await replaceAssignees({ projectId, body: { user_ids: [...selectedIds] } });
    if (error) return;
    allowLeaving();
    showToast({ message: "Assignment saved" });
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleRetry() {
    void team.refetch();
    void assignees.refetch();
  }

  const saveNotice = saving.error ? (
    <InlineNotice tone="danger" title="Not saved" message={describeError(saving.error)} />
  ) : (
    <AppText variant="secondary" color="textMuted" align="center">
      {describeAssignment({
        status: project?.status,
        selectedCount: selectedIds.size,
        removedCount,
      })}
    </AppText>
  );

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title="Assign"
          subtitle={project?.name}
          leading="close"
          onLeadingPress={() => navigation.goBack()}
          actions={
            <IconButton
              icon="user-plus"
              accessibilityLabel="Invite someone"
              onPress={() => setIsInviting(true)}
            />
          }
        >
          {candidates && <MemberSearchField value={searchText} onChangeText={setSearchText} />}
        </DetailHeader>
      }
      footer={
        candidates && (
          <ActionBar above={saveNotice}>
            <AppButton
              label="Save assignment"
              disabled={!hasChanges}
              isLoading={saving.isLoading}
              onPress={handleSave}
              isStretched
            />
          </ActionBar>
        )
      }
    >
      {!candidates && !loadError && <LoadingSkeleton accessibilityLabel="Loading the team" />}
      {!candidates && loadError && (
        <RetryMessage
          title={isOnline ? "The team didn’t load" : "Connect to assign"}
          message={describeError(loadError)}
          isOffline={!isOnline}
          isRetrying={team.isFetching || assignees.isFetching}
          onRetry={handleRetry}
        />
      )}
      {candidates && (
        <MemberList
          members={candidates}
          searchText={searchText}
          onClearSearch={() => setSearchText("")}
          header={
            <>
              <ConnectivityNotice
                isOnline={isOnline}
                message="Saving needs a connection. Your selection stays here."
              />
              {candidates.every((member) => member.role === "author") && (
                <InlineNotice
                  icon="users"
                  title="No technicians yet"
                  message="Invite one, or assign the project to an author."
                  action={{ label: "Invite", onPress: () => setIsInviting(true) }}
                />
              )}
              <SectionHeading title="Who works on it" detail={`${selectedIds.size} selected`} />
            </>
          }
          renderMember={(member) => (
            <AssigneeCard
              member={member}
              isCurrentUser={member.id === account.id}
              isSelected={selectedIds.has(member.id)}
              onChange={(isSelected) => setSelected(member.id, isSelected)}
            />
          )}
        />
      )}
      {isInviting && (
        <InviteSheet
          onInvited={(member) => setSelected(member.id, true)}
          onClose={() => setIsInviting(false)}
        />
      )}
    </ScreenLayout>
  );
}
