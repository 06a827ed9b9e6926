import { StyleSheet, View } from "react-native";

import { AppText, SpringPressable, StatusChip, SurfaceCard, UserInitials } from "@/components";
import { spaceScale } from "@/constants";
import type { TeamMember } from "@/store/team/teamApi";

import { formatMemberName, getMemberStatus } from "../shared/team/memberAppearance";

interface MemberCardProps {
  member: TeamMember;
  isCurrentUser: boolean;
  onPress(): void;
}

export function MemberCard({ member, isCurrentUser, onPress }: MemberCardProps) {
  const name = formatMemberName(member, isCurrentUser);
  const status = getMemberStatus(member);
  return (
    <SpringPressable
      accessibilityLabel={`${name}, ${member.email}, ${status.label}`}
      onPress={onPress}
    >
      <SurfaceCard style={styles.card}>
        <UserInitials name={member.display_name} tone={status.tone} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <AppText
              variant="cardTitle"
              color={member.active ? "text" : "textMuted"}
              numberOfLines={2}
              style={styles.texts}
            >
              {name}
            </AppText>
            <StatusChip label={status.label} tone={status.tone} />
          </View>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {member.email}
          </AppText>
        </View>
      </SurfaceCard>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spaceScale.md },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  texts: { flex: 1 },
});
