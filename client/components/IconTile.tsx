import { StyleSheet, View } from "react-native";

import { cornerRadii, type Tone } from "@/constants";

import { AppIcon, type IconName } from "./AppIcon";
import { useThemeTokens } from "./ThemeTokensProvider";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = "info", size = 40, isRound = false }: IconTileProps) {
  const { colors } = useThemeTokens();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? cornerRadii.pill : cornerRadii.tile,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      <AppIcon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
