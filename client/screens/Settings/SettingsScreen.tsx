import { StyleSheet, View } from "react-native";

import {
  AppText,
  ConnectivityNotice,
  DividerLine,
  FormScrollView,
  GradientHeader,
  ListRow,
  ScreenLayout,
  SectionHeading,
  StatusChip,
  SurfaceCard,
  UserInitials,
} from "@/components";
import { spaceScale } from "@/constants";
import { ROLE_LABELS } from "@/domain/labels";
import { useAccount } from "@/hooks/useAccount";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { TabScreenProps } from "@/navigation/routes";
import { SessionExpiredNotice } from "@/screens/shared/sync/SessionExpiredNotice";
import { getAppVersion } from "@/store/adapterThunks";
import { selectIsOnline } from "@/store/device";

import { PreferencesCard } from "./PreferencesCard";
import { SignOutRow } from "./SignOutRow";
import { StorageSection } from "./StorageSection";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">) {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <ScreenLayout
      header={
        <GradientHeader
          title="Settings"
          overline={account.org_name}
          trailing={<ConnectivityNotice isOnline={isOnline} />}
        >
          <View style={styles.profile}>
            <UserInitials name={account.display_name} size={52} />
            <View style={styles.profileText}>
              <AppText variant="cardTitle" numberOfLines={1}>
                {account.display_name}
              </AppText>
              <AppText
                variant="secondary"
                color="textMuted"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {account.email}
              </AppText>
            </View>
            <View>
              <StatusChip label={ROLE_LABELS[account.role]} />
            </View>
          </View>
        </GradientHeader>
      }
    >
      <FormScrollView>
        <SessionExpiredNotice />
        {account.role === "author" && (
          <SurfaceCard isFlush>
            <ListRow
              title="Team"
              subtitle="Invite people and set their roles"
              icon="users"
              onPress={() => navigation.navigate("Team")}
            />
          </SurfaceCard>
        )}
        <SectionHeading title="Preferences" />
        <PreferencesCard />
        <StorageSection />
        <SectionHeading title="App" />
        <SurfaceCard isFlush>
          <ListRow
            title="Version"
            icon="info"
            iconTone="neutral"
            value={dispatch(getAppVersion())}
          />
          <DividerLine />
          <SignOutRow />
        </SurfaceCard>
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: spaceScale.md },
  profileText: { flex: 1 },
});
