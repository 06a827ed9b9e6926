import { StyleSheet, View } from "react-native";

import { cornerRadii, type Tone } from "@/constants";

import { AppText } from "./AppText";
import { useThemeTokens } from "./ThemeTokensProvider";

interface UserInitialsProps {
  name: string;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return [initials[0], initials.length > 1 ? initials.at(-1) : ""].join("").toUpperCase();
}

export function UserInitials({ name, size = 40, tone = "info" }: UserInitialsProps) {
  const { colors } = useThemeTokens();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <AppText
        weight="extrabold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.52 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: cornerRadii.pill },
});
