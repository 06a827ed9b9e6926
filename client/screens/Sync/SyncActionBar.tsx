import { StyleSheet, View } from "react-native";

import { ActionBar, AppButton, AppText, ProgressBar } from "@/components";
import { spaceScale } from "@/constants";
import { formatInteger } from "@/domain/countFormat";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { SyncProgress } from "@/lib/sync";
import { selectSyncState } from "@/store/sync/syncSlice";
import { syncNow } from "@/store/sync/syncThunks";

const PHASE_LABELS: Record<SyncProgress["phase"], string> = {
  push: "Sending changes",
  photos: "Uploading photos",
  pull: "Getting updates",
  download: "Finishing a download",
};

function SyncProgressLine({ progress }: { progress: SyncProgress }) {
  const { phase, completedCount, totalCount } = progress;
  return (
    <View style={styles.progress}>
      <View style={styles.progressLabels}>
        <AppText variant="secondaryStrong">{PHASE_LABELS[phase]}</AppText>
        <AppText variant="secondary" color="textMuted">
          {formatInteger(completedCount)} of {formatInteger(totalCount)}
        </AppText>
      </View>
      <ProgressBar
        progress={completedCount / totalCount}
        accessibilityLabel={PHASE_LABELS[phase]}
      />
    </View>
  );
}

/** Sync now stays enabled offline, because the device's connectivity is only a hint. */
export function SyncActionBar() {
  const dispatch = useAppDispatch();
  const { isSyncing, progress } = useAppSelector(selectSyncState);

  return (
    <ActionBar
      above={progress && progress.totalCount > 0 && <SyncProgressLine progress={progress} />}
    >
      <AppButton
        label={isSyncing ? "Syncing…" : "Sync now"}
        icon="refresh-cw"
        isLoading={isSyncing}
        onPress={() => dispatch(syncNow())}
        isStretched
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spaceScale.xs, paddingBottom: spaceScale.xs },
  progressLabels: { flexDirection: "row", justifyContent: "space-between", gap: spaceScale.md },
});
