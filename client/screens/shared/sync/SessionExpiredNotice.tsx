import { useNavigation } from "@react-navigation/native";

import { InlineNotice } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsSessionExpired } from "@/store/session/sessionSlice";

export function SessionExpiredNotice() {
  const navigation = useNavigation();
  if (!useAppSelector(selectIsSessionExpired)) return null;

  return (
    <InlineNotice
      tone="warning"
      icon="lock"
      title="Sign in again to sync"
      message="You can keep working. Your readings stay on this device."
      action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
