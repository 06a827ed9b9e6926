import { StyleSheet } from "react-native";

import { AppIcon, AppText, SpringPressable, useThemeTokens } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import { PHOTO_LIMIT_MESSAGE } from "@/lib/api/errorMessages";
import { PhotoStrip, THUMBNAIL_SIZE } from "@/screens/shared/photos/PhotoStrip";

import { useTestRunItem } from "./TestRunContext";
import type { StepResponseEditor } from "./useStepResponse";

interface StepPhotosProps {
  editor: StepResponseEditor;
  onTakePhoto(): void;
}

export function StepPhotos({ editor, onTakePhoto }: StepPhotosProps) {
  const { projectId, isEditable } = useTestRunItem();
  const { step, content } = editor;
  const isAtLimit = content.photo_ids.length >= MAX_PHOTOS_PER_RESPONSE;
  return (
    <>
      <PhotoStrip
        projectId={projectId}
        photoIds={content.photo_ids}
        title={step.label}
        onRemove={isEditable ? (photoId) => void editor.removePhoto(photoId) : undefined}
      >
        {isEditable && !isAtLimit && (
          <TakePhotoButton stepLabel={step.label} isTile onPress={onTakePhoto} />
        )}
      </PhotoStrip>
      {isEditable && isAtLimit && (
        <AppText variant="secondary" color="textMuted">
          {PHOTO_LIMIT_MESSAGE} Remove one to add another.
        </AppText>
      )}
    </>
  );
}

interface TakePhotoButtonProps {
  stepLabel: string;
  /** Sized as a thumbnail instead of the card's width. */
  isTile?: boolean;
  onPress(): void;
}

export function TakePhotoButton({ stepLabel, isTile = false, onPress }: TakePhotoButtonProps) {
  const { colors } = useThemeTokens();
  return (
    <SpringPressable
      accessibilityLabel={`Take photo for ${stepLabel}`}
      onPress={onPress}
      style={[
        styles.button,
        isTile ? styles.tile : styles.wide,
        { backgroundColor: colors.infoTint, borderColor: colors.info },
      ]}
    >
      <AppIcon name="camera" color="info" />
      <AppText variant={isTile ? "caption" : "bodyStrong"} color="info">
        {isTile ? "Add" : "Take photo"}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
  },
  tile: { width: THUMBNAIL_SIZE, gap: spaceScale.xxs, borderRadius: cornerRadii.tile },
  wide: { flexDirection: "row", gap: spaceScale.sm, borderRadius: cornerRadii.input },
});
