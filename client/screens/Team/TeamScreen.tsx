import { useState } from "react";

import {
  ActionBar,
  AppButton,
  ConnectivityNotice,
  DetailHeader,
  InlineNotice,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
} from "@/components";
import { useAccount } from "@/hooks/useAccount";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { MemberSearchField } from "@/screens/shared/team/MemberSearchField";
import { selectIsOnline } from "@/store/device";
import { useListTeamQuery, type TeamMember } from "@/store/team/teamApi";

import { MemberCard } from "./MemberCard";
import { MemberSheet } from "./MemberSheet";
import { TeamCounts } from "./TeamCounts";
import { InviteSheet } from "../shared/team/InviteSheet";
import { MemberList } from "../shared/team/MemberList";

export function TeamScreen({ navigation }: AppScreenProps<"Team">) {
  const account = useAccount();
  const isOnline = useAppSelector(selectIsOnline);
  const { data, error, isFetching, refetch } = useListTeamQuery();
  const [searchText, setSearchText] = useState("");
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState<TeamMember | null>(null);

  function renderBody() {
    if (data) return renderMembers(data.members);
    if (!error) return <LoadingSkeleton accessibilityLabel="Loading the team" />;
    return (
      <RetryMessage
        title={isOnline ? "The team didn’t load" : "Connect to manage the team"}
        message={describeError(error)}
        isOffline={!isOnline}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }

  function renderMembers(members: TeamMember[]) {
    return (
      <MemberList
        members={[...members].sort((first, second) => Number(second.active) - Number(first.active))}
        searchText={searchText}
        onClearSearch={() => setSearchText("")}
        header={
          <>
            <ConnectivityNotice
              isOnline={isOnline}
              message="Changes to the team need a connection."
            />
            {isOnline && error && (
              <InlineNotice
                tone="warning"
                message="This list may be out of date."
                action={{ label: "Try again", onPress: refetch }}
              />
            )}
            {members.length === 1 && (
              <InlineNotice
                icon="users"
                title="It’s just you so far"
                message="Invite your technicians, then assign projects to them."
              />
            )}
            {members.length > 1 && searchText === "" && <TeamCounts members={members} />}
          </>
        }
        renderMember={(member) => (
          <MemberCard
            member={member}
            isCurrentUser={member.id === account.id}
            onPress={() => setEditedMember(member)}
          />
        )}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title="Team"
          subtitle={account.org_name}
          onLeadingPress={() => navigation.goBack()}
        >
          {data && <MemberSearchField value={searchText} onChangeText={setSearchText} />}
        </DetailHeader>
      }
      footer={
        data && (
          <ActionBar>
            <AppButton
              label="Invite someone"
              icon="user-plus"
              onPress={() => setIsInviting(true)}
              isStretched
            />
          </ActionBar>
        )
      }
    >
      {renderBody()}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {editedMember && (
        <MemberSheet
          member={editedMember}
          isCurrentUser={editedMember.id === account.id}
          onClose={() => setEditedMember(null)}
        />
      )}
    </ScreenLayout>
  );
}
