/** Returns a copy of set without member if it was present, and with it otherwise. */
export function toggleMember<Member>(set: ReadonlySet<Member>, member: Member): Set<Member> {
  const copy = new Set(set);
  if (!copy.delete(member)) copy.add(member);
  return copy;
}
