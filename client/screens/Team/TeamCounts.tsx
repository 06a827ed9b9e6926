import { StatTile, StatTileCard } from "@/components";
import type { TeamMember } from "@/store/team/teamApi";

interface TeamCountsProps {
  members: TeamMember[];
}

export function TeamCounts({ members }: TeamCountsProps) {
  const activeMembers = members.filter((member) => member.active);
  const authorCount = activeMembers.filter((member) => member.role === "author").length;
  return (
    <StatTileCard>
      <StatTile value={authorCount} label="Authors" tone="info" />
      <StatTile value={activeMembers.length - authorCount} label="Technicians" tone="progress" />
      <StatTile value={members.length - activeMembers.length} label="Deactivated" />
    </StatTileCard>
  );
}
