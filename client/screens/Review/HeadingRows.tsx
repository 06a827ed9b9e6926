import { StyleSheet, View } from "react-native";

import { AppButton, AppText, IconTile, useThemeTokens } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import type { ReviewGroup, ReviewItem } from "@/store/review/reviewApi";

import { getItemTitle } from "./readingText";

interface GroupHeadingProps {
  group: ReviewGroup | null;
  isDeleted: boolean;
  isEmpty: boolean;
  /** Shows Restore. */
  onRestore?(group: ReviewGroup): void;
}

export function GroupHeading({ group, isDeleted, isEmpty, onRestore }: GroupHeadingProps) {
  const { colors } = useThemeTokens();
  return (
    <View
      style={[
        styles.row,
        styles.group,
        isEmpty && styles.emptyGroup,
        { backgroundColor: colors.card },
      ]}
    >
      {isDeleted && <IconTile icon="trash-2" tone="neutral" />}
      <AppText variant="cardTitle" role="heading" numberOfLines={3} style={styles.fill}>
        {group?.title ?? "Other equipment"}
      </AppText>
      {group && onRestore && (
        <AppButton
          label="Restore"
          accessibilityLabel={`Restore ${group.title}`}
          variant="tinted"
          size="compact"
          onPress={() => onRestore(group)}
        />
      )}
    </View>
  );
}

export function ItemHeading({ item }: { item: ReviewItem }) {
  const { colors } = useThemeTokens();
  const title = getItemTitle(item);
  const details = [
    item.name !== title && item.name,
    item.parent_label && `in ${item.parent_label}`,
  ];
  return (
    <View style={[styles.row, styles.item, { backgroundColor: colors.infoTint }]}>
      <AppText
        variant="secondaryStrong"
        weight="extrabold"
        color="info"
        role="heading"
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
        <AppText variant="secondary" color="info">
          {`  ${details.filter(Boolean).join(" · ")}`}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spaceScale.md,
    marginHorizontal: spaceScale.lg,
    paddingHorizontal: spaceScale.lg,
  },
  group: {
    minHeight: 52,
    marginTop: spaceScale.md,
    paddingVertical: spaceScale.sm,
    borderTopLeftRadius: cornerRadii.card,
    borderTopRightRadius: cornerRadii.card,
  },
  emptyGroup: {
    borderBottomLeftRadius: cornerRadii.card,
    borderBottomRightRadius: cornerRadii.card,
  },
  item: { paddingVertical: spaceScale.sm },
  fill: { flex: 1 },
});
