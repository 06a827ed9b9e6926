import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";

import { useAppDispatch } from "@/hooks/useAppStore";
import { openSystemSettings, subscribeToForeground } from "@/store/adapterThunks";

export interface CameraAccess {
  isDenied: boolean;
  /** Whether the system would show its permission prompt again. */
  canAskAgain: boolean;
  /** Prompts if necessary, and resolves to whether access is granted. */
  requestAccess(): Promise<boolean>;
  openSettings(): void;
}

export function useCameraAccess(): CameraAccess {
  const dispatch = useAppDispatch();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  useEffect(
    () => dispatch(subscribeToForeground(() => void refreshPermission())),
    [dispatch, refreshPermission],
  );

  return {
    isDenied: permission?.status === "denied",
    canAskAgain: permission?.canAskAgain ?? true,
    requestAccess: async () => (await requestPermission()).granted,
    openSettings: () => void dispatch(openSystemSettings()),
  };
}
