import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppText, StatusChip, SurfaceCard } from "@/components";
import { spaceScale } from "@/constants";
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import { mergeConflict, type ConflictSide, type ResponseConflict } from "@/lib/database";
import { PhotoStrip } from "@/screens/shared/photos/PhotoStrip";
import { pickConflict } from "@/store/sync/queueThunks";

import { ConflictVersion } from "./ConflictVersion";
import { describeDetails, describeTarget, describeValue } from "./describeSyncItems";
import { PhotoChoiceSheet } from "./PhotoChoiceSheet";

const SIDES: ConflictSide[] = ["device", "server"];
/** Text above this length needs the card's full width, and does not fit in a button. */
const MAX_COLUMN_TEXT_LENGTH = 40;
const MAX_BUTTON_VALUE_LENGTH = 20;

interface ConflictCardProps {
  conflict: ResponseConflict;
}

export function ConflictCard({ conflict }: ConflictCardProps) {
  const dispatchAndReport = useReportingDispatch();
  const locale = useNumberLocale();
  const [side, setSide] = useState<ConflictSide>("device");
  const [isChoosingPhotos, setIsChoosingPhotos] = useState(false);
  const { item, serverCopy, step } = conflict;
  const title = describeTarget(conflict);
  const merged = mergeConflict({ conflict, side });
  const hasTooManyPhotos = merged.photo_ids.length > MAX_PHOTOS_PER_RESPONSE;

  const versions = [item.payload, serverCopy];
  const values = versions.map((version) => describeValue(version, step, locale));
  const details = versions.flatMap((version) => describeDetails(version, step, locale));
  const isStacked = [...values, ...details].some(
    (text) => (text?.length ?? 0) > MAX_COLUMN_TEXT_LENGTH,
  );
  const value = describeValue(merged, step, locale);
  const isValueNamed =
    value !== null && value.length <= MAX_BUTTON_VALUE_LENGTH && values[0] !== values[1];
  const mergeNotes = [
    merged.photo_ids.length > 0 && !hasTooManyPhotos && "Photos from both versions are kept.",
    (item.payload.deficiency_status === null) !== (serverCopy.deficiency_status === null) &&
      "The deficiency is kept with either pick.",
  ].filter(Boolean);

  function handlePick(photoIds?: string[]) {
    setIsChoosingPhotos(false);
    void dispatchAndReport(pickConflict({ conflict, side, photoIds }));
  }

  return (
    <SurfaceCard>
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          <StatusChip label="Conflict" tone="warning" icon="git-merge" />
        </View>
        <AppText variant="secondary" color="textMuted">
          Changed on two devices. Pick the right value.
        </AppText>
      </View>
      <View
        role="radiogroup"
        accessibilityLabel={title}
        style={[styles.versions, !isStacked && styles.columns]}
      >
        {SIDES.map((versionSide) => (
          <ConflictVersion
            key={versionSide}
            conflict={conflict}
            side={versionSide}
            isSelected={versionSide === side}
            isStacked={isStacked}
            onSelect={() => setSide(versionSide)}
          />
        ))}
      </View>
      {merged.photo_ids.length > 0 && !hasTooManyPhotos && (
        <PhotoStrip projectId={item.project_id} photoIds={merged.photo_ids} title={title} />
      )}
      {mergeNotes.length > 0 && (
        <AppText variant="secondary" color="textMuted">
          {mergeNotes.join(" ")}
        </AppText>
      )}
      <AppButton
        variant="tinted"
        label={isValueNamed ? `Keep ${value}` : "Keep this version"}
        onPress={() => (hasTooManyPhotos ? setIsChoosingPhotos(true) : handlePick())}
      />
      {isChoosingPhotos && (
        <PhotoChoiceSheet
          projectId={item.project_id}
          photoIds={merged.photo_ids}
          onConfirm={handlePick}
          onClose={() => setIsChoosingPhotos(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spaceScale.xxs },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spaceScale.sm },
  title: { flex: 1 },
  versions: { gap: spaceScale.sm },
  columns: { flexDirection: "row" },
});
