import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import {
  AppButton,
  EmptyListMessage,
  IconButton,
  InlineNotice,
  MediaOverlay,
  SpringPressable,
} from "@/components";
import { brandPalette, cornerRadii, DISABLED_OPACITY, spaceScale } from "@/constants";
import { MAX_PHOTOS_PER_RESPONSE } from "@/domain/limits";
import { PHOTO_LIMIT_MESSAGE } from "@/lib/api/errorMessages";
import { LowStorageNotice } from "@/screens/shared/sync/LowStorageNotice";

const SHUTTER_SIZE = 76;

interface CameraOverlayProps {
  title: string;
  photoCount: number;
  /** Resolves to true once the photo is stored. */
  onCapture(sourceUri: string): Promise<boolean>;
  onClose(): void;
}

/** Stays open after a capture, so that several photos of one step take one tap each. */
export function CameraOverlay({ title, photoCount, onCapture, onClose }: CameraOverlayProps) {
  const cameraRef = useRef<CameraView>(null);
  const isCloseRequestedRef = useRef(false);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "unavailable">("starting");
  const [captureState, setCaptureState] = useState<"idle" | "saving" | "saved" | "failed">("idle");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isAtLimit = photoCount >= MAX_PHOTOS_PER_RESPONSE;
  const canCapture = cameraState === "ready" && captureState !== "saving" && !isAtLimit;

  async function handleCapture() {
    isCloseRequestedRef.current = false;
    setCaptureState("saving");
    const picture = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    const isSaved = picture !== undefined && (await onCapture(picture.uri));
    setCaptureState(isSaved ? "saved" : "failed");
    if (isSaved && isCloseRequestedRef.current) onClose();
  }

  /** Unmounting CameraView cancels a capture, so closing waits until the photo is stored. */
  function handleClose() {
    if (captureState === "saving") isCloseRequestedRef.current = true;
    else onClose();
  }

  return (
    <MediaOverlay
      title={title}
      subtitle={`${photoCount} of ${MAX_PHOTOS_PER_RESPONSE} photos`}
      onClose={handleClose}
      footer={
        <>
          <View style={styles.footerSide}>
            <IconButton
              icon={isTorchOn ? "zap" : "zap-off"}
              size={26}
              color={isTorchOn ? "warning" : "text"}
              accessibilityLabel={isTorchOn ? "Turn torch off" : "Turn torch on"}
              disabled={cameraState !== "ready"}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          <SpringPressable
            accessibilityLabel="Capture photo"
            disabled={!canCapture}
            onPress={() => void handleCapture()}
            style={[styles.shutterRing, !canCapture && styles.disabled]}
          >
            <View style={styles.shutter}>
              {captureState === "saving" && (
                <ActivityIndicator aria-hidden color={brandPalette.navy} />
              )}
            </View>
          </SpringPressable>
          <View style={[styles.footerSide, styles.footerEnd]}>
            <AppButton label="Done" size="compact" onPress={handleClose} />
          </View>
        </>
      }
    >
      {cameraState === "unavailable" ? (
        <EmptyListMessage
          icon="camera-off"
          tone="warning"
          title="The camera didn’t start"
          message="Close any other app that is using it, then try again."
          action={{ label: "Try again", onPress: () => setCameraState("starting") }}
        />
      ) : (
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setCameraState("ready")}
          onMountError={() => setCameraState("unavailable")}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.notices}>
        <LowStorageNotice />
        {isAtLimit && <InlineNotice tone="warning" message={PHOTO_LIMIT_MESSAGE} />}
        {captureState === "saved" && <InlineNotice tone="success" message="Photo saved" />}
        {captureState === "failed" && (
          <InlineNotice
            tone="danger"
            title="Photo not saved"
            message="Try again. If it keeps failing, check your free storage."
          />
        )}
      </View>
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  footerSide: { flex: 1 },
  footerEnd: { alignItems: "flex-end" },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spaceScale.xs,
    borderWidth: 4,
    borderColor: brandPalette.white,
    borderRadius: cornerRadii.pill,
  },
  shutter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadii.pill,
    backgroundColor: brandPalette.white,
  },
  disabled: { opacity: DISABLED_OPACITY },
  notices: {
    position: "absolute",
    left: spaceScale.lg,
    right: spaceScale.lg,
    bottom: spaceScale.lg,
    gap: spaceScale.sm,
  },
});
