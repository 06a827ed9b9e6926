import { ActivityIndicator, StyleSheet } from "react-native";

import {
  AppButton,
  IconButton,
  MediaOverlay,
  RetryMessage,
  useConfirmation,
  ZoomableImage,
} from "@/components";
import { brandPalette } from "@/constants";

import { usePhotoUri } from "./usePhotoUri";

interface PhotoViewerProps {
  projectId: string;
  title: string;
  photoIds: readonly string[];
  photoId: string;
  onPhotoChange(photoId: string): void;
  onRemove?(photoId: string): void;
  onClose(): void;
}

export function PhotoViewer({
  projectId,
  title,
  photoIds,
  photoId,
  onPhotoChange,
  onRemove,
  onClose,
}: PhotoViewerProps) {
  const confirm = useConfirmation();
  const index = photoIds.indexOf(photoId);
  const position = `Photo ${index + 1} of ${photoIds.length}`;

  function handleMove(direction: 1 | -1) {
    const adjacentPhotoId = photoIds[index + direction];
    if (adjacentPhotoId) onPhotoChange(adjacentPhotoId);
  }

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: "Remove this photo?",
      message: `It will be removed from “${title}”. You can’t undo this.`,
      confirmLabel: "Remove",
      icon: "trash-2",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    onRemove?.(photoId);
  }

  return (
    <MediaOverlay
      title={title}
      subtitle={position}
      onClose={onClose}
      action={
        onRemove && (
          <IconButton
            icon="trash-2"
            color="danger"
            accessibilityLabel="Remove photo"
            onPress={() => void handleRemove()}
          />
        )
      }
      footer={
        photoIds.length > 1 && (
          <>
            <AppButton
              variant="neutral"
              icon="chevron-left"
              label="Previous"
              accessibilityLabel="Previous photo"
              disabled={index === 0}
              onPress={() => handleMove(-1)}
              isStretched
            />
            <AppButton
              variant="neutral"
              trailingIcon="chevron-right"
              label="Next"
              accessibilityLabel="Next photo"
              disabled={index === photoIds.length - 1}
              onPress={() => handleMove(1)}
              isStretched
            />
          </>
        )
      }
    >
      <FullSizePhoto
        key={photoId}
        projectId={projectId}
        photoId={photoId}
        accessibilityLabel={`${position}: ${title}`}
        onSwipe={handleMove}
      />
    </MediaOverlay>
  );
}

interface FullSizePhotoProps {
  projectId: string;
  photoId: string;
  accessibilityLabel: string;
  onSwipe(direction: 1 | -1): void;
}

function FullSizePhoto({ projectId, photoId, ...imageProps }: FullSizePhotoProps) {
  const { uri, failure, reload } = usePhotoUri(projectId, photoId, "full");
  if (uri) return <ZoomableImage uri={uri} {...imageProps} />;
  if (!failure) {
    return (
      <ActivityIndicator
        size="large"
        accessibilityLabel="Loading photo"
        color={brandPalette.white}
        style={styles.fill}
      />
    );
  }
  return (
    <RetryMessage
      isOffline
      title="This photo isn’t on this device yet"
      message={
        failure.status === 404
          ? "It will load after the device that took it has synced."
          : "Connect to load it. After that it is available offline."
      }
      onRetry={reload}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
