import type { Tone } from "@/constants";
import { ROLE_LABELS } from "@/domain/labels";
import type { TeamMember } from "@/store/team/teamApi";

export function getMemberStatus({ active, role }: TeamMember): { label: string; tone: Tone } {
  if (!active) return { label: "Deactivated", tone: "neutral" };
  return { label: ROLE_LABELS[role], tone: role === "author" ? "info" : "progress" };
}

export function formatMemberName(member: TeamMember, isCurrentUser: boolean): string {
  return isCurrentUser ? `${member.display_name} (you)` : member.display_name;
}
