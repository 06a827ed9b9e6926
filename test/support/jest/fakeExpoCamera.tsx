import type { CameraViewProps } from "expo-camera";
import { useCallback, useEffect, useImperativeHandle, useState, type Ref } from "react";
import { View } from "react-native";

/** Controls the module below, which a test passes to jest.mock("expo-camera"). */
export const fakeCamera = {
  permissionStatus: "granted" as "granted" | "denied",
  /** Returns the uri of the captured file. */
  createPhoto(): string | Promise<string> {
    throw new Error("fakeCamera.createPhoto is not set");
  },
};

function getPermission() {
  const status = fakeCamera.permissionStatus;
  return { status, granted: status === "granted", canAskAgain: false };
}

export function useCameraPermissions() {
  const [permission, setPermission] = useState(getPermission);
  const refreshPermission = useCallback(async () => {
    setPermission(getPermission());
    return getPermission();
  }, []);
  return [permission, refreshPermission, refreshPermission];
}

export function CameraView({
  ref,
  onCameraReady,
  ...props
}: CameraViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: await fakeCamera.createPhoto() }),
  }));
  useEffect(() => onCameraReady?.(), [onCameraReady]);
  return <View testID="camera" {...props} />;
}
