import { StyleSheet, View } from "react-native";

import { cornerRadii, spaceScale } from "@/constants";
import type { NumberLocale, ReadingEvaluation, Tolerance } from "@/domain/entities";
import { formatNumber } from "@/domain/numberFormat";

import { AppText } from "./AppText";
import { computeGaugeLayout, DESIGN_POSITION } from "./gaugeLayout";
import { useThemeTokens } from "./ThemeTokensProvider";
import { VERDICT_STYLES } from "./VerdictIndicators";

const TRACK_HEIGHT = 10;
const MARKER_SIZE = 18;
const LABEL_WIDTH = 96;

interface ToleranceGaugeProps {
  tolerance: Tolerance;
  evaluation: ReadingEvaluation;
  locale: NumberLocale;
}

function convertToPercent(fraction: number) {
  return `${fraction * 100}%` as const;
}

/** Hidden from screen readers, because the text beside it states the same values. */
export function ToleranceGauge({ tolerance, evaluation, locale }: ToleranceGaugeProps) {
  const { colors } = useThemeTokens();
  const layout = computeGaugeLayout(tolerance, evaluation);
  if (!layout) return null;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.track, { backgroundColor: colors.mutedFill }]}>
        <View
          style={[
            styles.band,
            {
              left: convertToPercent(layout.bandStart),
              right: convertToPercent(1 - layout.bandEnd),
              backgroundColor: colors.toleranceBand,
            },
          ]}
        />
        <View style={[styles.designTick, { backgroundColor: colors.success }]} />
      </View>
      {layout.markerPosition !== null && (
        <View
          style={[
            styles.marker,
            {
              left: convertToPercent(layout.markerPosition),
              backgroundColor: colors[VERDICT_STYLES[evaluation.verdict].tone],
              borderColor: colors.card,
            },
          ]}
        />
      )}
      <View style={styles.labels}>
        {layout.labels.map(({ position, value }) => (
          <AppText
            key={position}
            variant="caption"
            color="textMuted"
            align="center"
            allowFontScaling={false}
            style={[styles.label, { left: convertToPercent(position) }]}
          >
            {formatNumber(value, locale)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: 6, marginTop: spaceScale.xs },
  track: { height: TRACK_HEIGHT, borderRadius: cornerRadii.pill, overflow: "hidden" },
  band: { position: "absolute", top: 0, bottom: 0 },
  designTick: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: convertToPercent(DESIGN_POSITION),
    width: 2,
    marginLeft: -1,
  },
  marker: {
    position: "absolute",
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: cornerRadii.pill,
  },
  labels: { height: 16 },
  label: { position: "absolute", width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
