import { createContext, useContext } from "react";

import type { Step } from "@/domain/entities";

import type { CameraAccess } from "./camera/useCameraAccess";
import type { FieldRegistry } from "./entry/useFieldNavigation";

/** Holds nothing that a keystroke changes, because each step card reads it. */
export interface TestRunItem {
  projectId: string;
  nodeId: string;
  steps: readonly Step[];
  isEditable: boolean;
  cameraAccess: CameraAccess;
  fieldRegistry: FieldRegistry;
  openSync(): void;
}

export const TestRunContext = createContext<TestRunItem | null>(null);

export function useTestRunItem(): TestRunItem {
  const item = useContext(TestRunContext);
  if (!item) throw new Error("useTestRunItem requires a TestRunContext provider");
  return item;
}
