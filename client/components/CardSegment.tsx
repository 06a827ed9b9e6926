import { StyleSheet, View, type ViewProps } from "react-native";

import { cornerRadii } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

interface CardSegmentProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a card in a virtualised list, where no single view can wrap the rows. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }: CardSegmentProps) {
  const { colors } = useThemeTokens();
  return (
    <View
      {...viewProps}
      style={[
        styles.segment,
        { backgroundColor: colors.card, borderColor: colors.divider },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: cornerRadii.card,
    borderTopRightRadius: cornerRadii.card,
  },
  last: { borderBottomLeftRadius: cornerRadii.card, borderBottomRightRadius: cornerRadii.card },
});
