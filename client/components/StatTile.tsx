import { StyleSheet, View } from "react-native";

import { cornerRadii, spaceScale, type ColorName, type Tone } from "@/constants";
import { formatInteger } from "@/domain/countFormat";

import { AppText } from "./AppText";
import { useThemeTokens } from "./ThemeTokensProvider";

interface StatTileProps {
  value: number | string;
  label: string;
  tone?: Tone;
  /** Colours only the value and keeps the neutral fill, as in a GradientHeader. */
  valueColor?: ColorName;
}

export function StatTile({ value, label, tone = "neutral", valueColor = tone }: StatTileProps) {
  const { colors } = useThemeTokens();
  const text = typeof value === "number" ? formatInteger(value) : value;
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={`${text} ${label}`}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <AppText variant="figure" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </AppText>
      <AppText variant="caption" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingLeft: spaceScale.md,
    paddingRight: spaceScale.xs,
    paddingVertical: 10,
    gap: spaceScale.xxs,
    borderRadius: cornerRadii.input,
  },
});
