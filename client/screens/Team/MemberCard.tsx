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
          <AppText
            variant="cardTitle"
            color={member.active ? "text" : "textMuted"}
            numberOfLines={2}
          >
            {name}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {member.email}
          </AppText>
        </View>
        <View>
          <StatusChip label={status.label} tone={status.tone} />
        </View>
      </SurfaceCard>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spaceScale.md },
  texts: { flex: 1 },
});
