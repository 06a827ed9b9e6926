import { useMemo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useReorderableDrag } from "react-native-reorderable-list";

import { AppIcon, playPressHaptic } from "@/components";
import { controlSizes } from "@/constants";

/** The panGesture of a ReorderableList. It ignores sideways drags, so swiping back still works. */
export function useReorderGesture(): PanGesture {
  return useMemo(() => Gesture.Pan().activeOffsetY([-1, 1]).failOffsetX([-20, 20]), []);
}

interface ReorderHandleProps {
  /** Names the row. */
  label: string;
}

/** Starts a drag of its row in a ReorderableList. */
export function ReorderHandle({ label }: ReorderHandleProps) {
  const startDrag = useReorderableDrag();

  function handlePressIn() {
    playPressHaptic();
    startDrag();
  }

  return (
    <Pressable
      role="button"
      accessibilityLabel={`Drag to reorder ${label}`}
      onPressIn={handlePressIn}
      style={styles.handle}
    >
      <AppIcon name="menu" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: controlSizes.touchTarget,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
