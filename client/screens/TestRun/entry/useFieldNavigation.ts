import { useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";

import type { Step } from "@/domain/entities";
import { useAppStore } from "@/hooks/useAppStore";
import { selectNodeResponses } from "@/store/openProject/selectors";

import { findAdjacentField, getFieldOrdinal, type FieldPosition } from "./fieldOrder";

interface FieldHandle {
  focus(): void;
  toggleSign?(): void;
}

export interface FieldRegistry {
  /** Returns the function that unregisters handle. */
  register(field: FieldPosition, handle: FieldHandle): () => void;
  reportFocus(field: FieldPosition): void;
  /** Dismisses the keyboard if there is no field in that direction. */
  moveFocus(field: FieldPosition, direction: "previous" | "next"): void;
  toggleSign(field: FieldPosition): void;
}

/** Moves the focus between the inputs of an item, including those that the list has not mounted. */
export function useFieldNavigation(
  nodeId: string,
  steps: readonly Step[],
  scrollToStep: (stepIndex: number) => void,
) {
  const store = useAppStore();
  const handlesRef = useRef(new Map<number, FieldHandle>());
  const pendingOrdinalRef = useRef<number | null>(null);
  const [lastFocusedField, setLastFocusedField] = useState<FieldPosition | null>(null);

  const fieldRegistry = useMemo<FieldRegistry>(
    () => ({
      register(field, handle) {
        const ordinal = getFieldOrdinal(field);
        handlesRef.current.set(ordinal, handle);
        if (pendingOrdinalRef.current === ordinal) {
          pendingOrdinalRef.current = null;
          // Android runs a focus command before the mount of the same frame, and opens no keyboard.
          requestAnimationFrame(handle.focus);
        }
        return () => void handlesRef.current.delete(ordinal);
      },
      reportFocus: setLastFocusedField,
      moveFocus(field, direction) {
        const responses = selectNodeResponses(store.getState(), nodeId) ?? {};
        const target = findAdjacentField(steps, responses, field, direction);
        if (!target) return Keyboard.dismiss();
        const handle = handlesRef.current.get(getFieldOrdinal(target));
        if (handle) return handle.focus();
        pendingOrdinalRef.current = getFieldOrdinal(target);
        scrollToStep(target.stepIndex);
      },
      toggleSign: (field) => handlesRef.current.get(getFieldOrdinal(field))?.toggleSign?.(),
    }),
    [store, nodeId, steps, scrollToStep],
  );

  return { fieldRegistry, lastFocusedField };
}
