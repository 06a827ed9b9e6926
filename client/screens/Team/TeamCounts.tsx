import { StyleSheet } from "react-native";

import { StatTile, SurfaceCard } from "@/components";
import { spaceScale } from "@/constants";
import type { TeamMember } from "@/store/team/teamApi";

interface TeamCountsProps {
  members: TeamMember[];
}

export function TeamCounts({ members }: TeamCountsProps) {
  const activeMembers = members.filter((member) => member.active);
  const authorCount = activeMembers.filter((member) => member.role === "author").length;
  return (
    <SurfaceCard style={styles.tiles}>
      <StatTile value={authorCount} label="Authors" tone="info" />
      <StatTile value={activeMembers.length - authorCount} label="Technicians" tone="progress" />
      <StatTile value={members.length - activeMembers.length} label="Deactivated" />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spaceScale.sm, padding: spaceScale.md },
});
