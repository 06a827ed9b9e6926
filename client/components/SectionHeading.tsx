import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spaceScale } from "@/constants";

import { AppText } from "./AppText";

interface SectionHeadingProps {
  title: string;
  /** Muted text at the end of the row. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, style }: SectionHeadingProps) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="cardTitle" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText
          variant="secondary"
          weight="semibold"
          color="textMuted"
          align="right"
          style={styles.detail}
        >
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  title: { flex: 1 },
  detail: { maxWidth: "55%" },
});
