import Feather from "@expo/vector-icons/Feather";
import { StyleSheet, View } from "react-native";

import { brandPalette, cornerRadii, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { InlineNotice } from "./InlineNotice";

interface ConnectivityNoticeProps {
  isOnline: boolean;
  /** Says what needs a connection. Without it, the notice is the compact pill for a header. */
  message?: string;
}

export function ConnectivityNotice({ isOnline, message }: ConnectivityNoticeProps) {
  if (isOnline) return null;
  if (message) {
    return (
      <InlineNotice tone="warning" icon="cloud-off" title="You’re offline" message={message} />
    );
  }
  return (
    <View accessible role="status" style={styles.pill}>
      <Feather aria-hidden name="cloud-off" size={13} color={brandPalette.navy} />
      <AppText variant="chip" style={styles.label}>
        Offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: spaceScale.md,
    paddingVertical: 7,
    borderRadius: cornerRadii.pill,
    backgroundColor: brandPalette.orange,
  },
  label: { color: brandPalette.navy },
});
