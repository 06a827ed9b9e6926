import { StyleSheet, View } from "react-native";

import {
  createSelectOptions,
  DividerLine,
  ListRow,
  SegmentedControl,
  SurfaceCard,
  SwitchRow,
} from "@/components";
import { spaceScale } from "@/constants";
import { useAppSelector } from "@/hooks/useAppStore";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import { savePreferences, selectPreferences, type Preferences } from "@/store/preferences";

const APPEARANCE_OPTIONS = createSelectOptions<Preferences["appearance"]>({
  system: "System",
  light: "Light",
  dark: "Dark",
});

export function PreferencesCard() {
  const dispatchAndReport = useReportingDispatch();
  const { appearance, isAutomaticSyncEnabled } = useAppSelector(selectPreferences);

  function handleChange(changes: Partial<Preferences>) {
    void dispatchAndReport(savePreferences(changes));
  }

  return (
    <SurfaceCard isFlush>
      <SwitchRow
        label="Automatic sync"
        description={isAutomaticSyncEnabled ? "Whenever you are online" : "Off. Use Sync now."}
        icon="refresh-cw"
        value={isAutomaticSyncEnabled}
        onValueChange={(value) => handleChange({ isAutomaticSyncEnabled: value })}
      />
      <DividerLine />
      <ListRow title="Appearance" icon="moon" />
      <View style={styles.appearance}>
        <SegmentedControl
          accessibilityLabel="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => handleChange({ appearance: value })}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  appearance: { paddingHorizontal: spaceScale.lg, paddingBottom: spaceScale.lg },
});
