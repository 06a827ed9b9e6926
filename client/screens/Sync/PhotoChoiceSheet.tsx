import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppButton,
  AppIcon,
  AppText,
  BottomSheet,
  SpringPressable,
  useThemeTokens,
} from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { formatCount } from "@/domain/countFormat";
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import { ThumbnailImage } from "@/screens/shared/photos/PhotoStrip";

const MARK_SIZE = 26;

interface PhotoChoiceSheetProps {
  projectId: string;
  /** The photos of both versions, those of the picked version first. */
  photoIds: string[];
  onConfirm(photoIds: string[]): void;
  onClose(): void;
}

export function PhotoChoiceSheet({
  projectId,
  photoIds,
  onConfirm,
  onClose,
}: PhotoChoiceSheetProps) {
  const { colors } = useThemeTokens();
  const [chosenIds, setChosenIds] = useState(photoIds.slice(0, MAX_PHOTOS_PER_RESPONSE));
  const excessCount = chosenIds.length - MAX_PHOTOS_PER_RESPONSE;

  function handleToggle(photoId: string) {
    setChosenIds(photoIds.filter((id) => chosenIds.includes(id) !== (id === photoId)));
  }

  return (
    <BottomSheet
      isVisible
      title="Choose the photos to keep"
      subtitle={`A step can have up to ${MAX_PHOTOS_PER_RESPONSE}. The others are removed.`}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          {excessCount > 0 && (
            <AppText role="alert" variant="secondaryStrong" color="danger" align="center">
              Untick {formatCount(excessCount, "photo")} to continue.
            </AppText>
          )}
          <AppButton
            label={`Keep ${formatCount(chosenIds.length, "photo")}`}
            disabled={excessCount > 0}
            onPress={() => onConfirm(chosenIds)}
          />
        </View>
      }
    >
      <View style={styles.grid}>
        {photoIds.map((photoId, index) => {
          const isChosen = chosenIds.includes(photoId);
          const borderColor = isChosen ? colors.primary : colors.inputBorder;
          return (
            <SpringPressable
              key={photoId}
              role="checkbox"
              aria-checked={isChosen}
              accessibilityLabel={`Photo ${index + 1}`}
              onPress={() => handleToggle(photoId)}
              style={[styles.tile, { borderColor, backgroundColor: colors.mutedFill }]}
            >
              <ThumbnailImage projectId={projectId} photoId={photoId} />
              <View
                style={[
                  styles.mark,
                  { borderColor, backgroundColor: isChosen ? colors.primary : colors.card },
                ]}
              >
                {isChosen && <AppIcon name="check" size={16} color="onPrimary" />}
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spaceScale.sm },
  tile: {
    width: "31.5%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: cornerRadii.tile,
    overflow: "hidden",
  },
  mark: {
    position: "absolute",
    top: spaceScale.xs,
    right: spaceScale.xs,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: cornerRadii.pill,
  },
  footer: { flex: 1, gap: spaceScale.sm },
});
