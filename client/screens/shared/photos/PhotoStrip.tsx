import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppIcon, AppText, SpringPressable, useThemeTokens, type IconName } from "@/components";
import { cornerRadii, spaceScale } from "@/constants";

import { PhotoViewer } from "./PhotoViewer";
import { usePhotoUri } from "./usePhotoUri";

export const THUMBNAIL_SIZE = 72;

interface PhotoStripProps {
  projectId: string;
  photoIds: readonly string[];
  /** What the photos show, for the viewer's title and the accessibility labels. */
  title: string;
  /** Photos that a response refers to and that the server has not received. */
  awaitedPhotoIds?: readonly string[];
  /** Shows Remove in the viewer, and is called after the user confirms. */
  onRemove?(photoId: string): void;
  /** Follows the thumbnails. */
  children?: ReactNode;
}

export function PhotoStrip({
  projectId,
  photoIds,
  title,
  awaitedPhotoIds = [],
  onRemove,
  children,
}: PhotoStripProps) {
  const { colors } = useThemeTokens();
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const availablePhotoIds = photoIds.filter((photoId) => !awaitedPhotoIds.includes(photoId));
  const thumbnailStyle = [styles.thumbnail, { backgroundColor: colors.mutedFill }];

  return (
    <View style={styles.strip}>
      {availablePhotoIds.map((photoId, index) => (
        <SpringPressable
          key={photoId}
          accessibilityLabel={`View photo ${index + 1} of ${title}`}
          onPress={() => setViewedPhotoId(photoId)}
          style={thumbnailStyle}
        >
          <ThumbnailImage projectId={projectId} photoId={photoId} />
        </SpringPressable>
      ))}
      {awaitedPhotoIds.map((photoId) => (
        <View key={photoId} style={thumbnailStyle}>
          <MissingThumbnail icon="clock" label="Awaited" />
        </View>
      ))}
      {children}
      {viewedPhotoId !== null && availablePhotoIds.includes(viewedPhotoId) && (
        <PhotoViewer
          projectId={projectId}
          title={title}
          photoIds={availablePhotoIds}
          photoId={viewedPhotoId}
          onPhotoChange={setViewedPhotoId}
          onRemove={onRemove}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
}

export function ThumbnailImage({ projectId, photoId }: { projectId: string; photoId: string }) {
  const { colors } = useThemeTokens();
  const { uri, failure } = usePhotoUri(projectId, photoId, "thumbnail");
  if (failure) return <MissingThumbnail icon="cloud-off" label="Not loaded" />;
  if (!uri) return <ActivityIndicator aria-hidden color={colors.textMuted} />;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      transition={120}
      style={StyleSheet.absoluteFill}
    />
  );
}

function MissingThumbnail({ icon, label }: { icon: IconName; label: string }) {
  return (
    <>
      <AppIcon name={icon} />
      <AppText variant="caption" color="textMuted" allowFontScaling={false}>
        {label}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: spaceScale.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spaceScale.xs,
    borderRadius: cornerRadii.tile,
    overflow: "hidden",
  },
});
