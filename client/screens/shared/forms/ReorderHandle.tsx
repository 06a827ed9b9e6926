import { useMemo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useReorderableDrag } from "react-native-reorderable-list";

import { AppIcon, playPressHaptic } from "@/components";
import { controlSizes } from "@/constants";

/** Activating the pan cancels a press, so it must exceed the movement of a finger during a tap. */
const PAN_ACTIVATION_DISTANCE = 8;
/** A drag that started on touch could outlast a quick tap, and leave the list unable to scroll. */
const DRAG_DELAY_MS = 120;

/** The panGesture of a ReorderableList. It ignores sideways drags, so swiping back still works. */
export function useReorderGesture(): PanGesture {
  return useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
        .failOffsetX([-20, 20]),
    [],
  );
}

interface ReorderHandleProps {
  /** Names the row. */
  label: string;
}

/** Starts a drag of its row in a ReorderableList. */
export function ReorderHandle({ label }: ReorderHandleProps) {
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    playPressHaptic();
    startDrag();
  }

  return (
    <Pressable
      role="button"
      accessibilityLabel={`Drag to reorder ${label}`}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={handleLongPress}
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
