import { StyleSheet } from "react-native";

import { CheckboxRow, SurfaceCard, UserInitials } from "@/components";
import { spaceScale } from "@/constants";
import type { TeamMember } from "@/store/team/teamApi";

import { formatMemberName, getMemberStatus } from "../shared/team/memberAppearance";

interface AssigneeCardProps {
  member: TeamMember;
  isCurrentUser: boolean;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function AssigneeCard({ member, isCurrentUser, isSelected, onChange }: AssigneeCardProps) {
  const status = getMemberStatus(member);
  return (
    <SurfaceCard outlineColor={isSelected ? "primary" : undefined} style={styles.card}>
      <CheckboxRow
        label={formatMemberName(member, isCurrentUser)}
        description={member.active && member.role === "technician" ? member.email : status.label}
        descriptionLineCount={1}
        value={isSelected}
        onValueChange={onChange}
        leading={<UserInitials name={member.display_name} tone={status.tone} />}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spaceScale.sm } });
