import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyListMessage } from "@/components";
import { spaceScale } from "@/constants";
import { createSearchMatcher } from "@/domain/search";
import type { TeamMember } from "@/store/team/teamApi";

interface MemberListProps {
  members: TeamMember[];
  searchText: string;
  header: ReactElement;
  renderMember(member: TeamMember): ReactElement;
  onClearSearch(): void;
}

/** The team members whose name or e-mail address matches searchText. */
export function MemberList({
  members,
  searchText,
  header,
  renderMember,
  onClearSearch,
}: MemberListProps) {
  const matchesSearch = createSearchMatcher(searchText);
  return (
    <FlashList
      data={members.filter((member) => matchesSearch(`${member.display_name} ${member.email}`))}
      keyExtractor={(member) => member.id}
      renderItem={({ item }) => <View style={styles.item}>{renderMember(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <EmptyListMessage
          icon="search"
          title="Nobody matches"
          message="Try another name or e-mail address."
          action={{ label: "Clear search", variant: "tinted", onPress: onClearSearch }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spaceScale.lg, paddingBottom: spaceScale.sm },
  header: { gap: spaceScale.md, paddingHorizontal: spaceScale.lg, paddingBottom: spaceScale.md },
  item: { paddingHorizontal: spaceScale.lg, paddingBottom: spaceScale.sm },
});
