import { StyleSheet, View } from "react-native";

import { EmptyListMessage } from "./EmptyListMessage";
import { useThemeTokens } from "./ThemeTokensProvider";

export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { colors } = useThemeTokens();
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <EmptyListMessage
        icon="life-buoy"
        tone="warning"
        title="Something went wrong"
        message="Your saved readings and photos are safe on this device. Reopen Plenum to carry on."
        action={{ label: "Reopen Plenum", icon: "refresh-cw", onPress: onRestart }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
