import { StyleSheet, View, type ViewProps } from "react-native";

import { cornerRadii, spaceScale, type ColorName } from "@/constants";

import { useThemeTokens } from "./ThemeTokensProvider";

interface SurfaceCardProps extends ViewProps {
  /** Removes the padding and gap, for a card of ListRows. */
  isFlush?: boolean;
  outlineColor?: ColorName;
}

export function SurfaceCard({
  isFlush = false,
  outlineColor,
  style,
  ...viewProps
}: SurfaceCardProps) {
  const { colors } = useThemeTokens();
  // The outline is a shadow so that showing it does not change the layout.
  const boxShadow = outlineColor ? `0px 0px 0px 2px ${colors[outlineColor]}` : colors.cardShadow;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        { backgroundColor: colors.card, boxShadow },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: cornerRadii.card },
  padded: { padding: spaceScale.lg, gap: spaceScale.md },
  flush: { overflow: "hidden" },
});
