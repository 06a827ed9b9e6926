import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { controlSizes, cornerRadii, spaceScale } from "@/constants";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { OverlayScrim } from "./OverlayScrim";
import { OverlayWindow } from "./OverlayWindow";
import { SheetScrollView } from "./SheetScrollView";
import { useThemeTokens } from "./ThemeTokensProvider";

const SLIDE_TIMING = { duration: 220 };
const CLOSE_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays visible below the scrolling content; laid out in a row. */
  footer?: ReactNode;
  /** Set to false when children is a list that scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Mounts children only while isVisible is true, so their state resets on each opening. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  if (!isVisible) return null;
  return (
    <OverlayWindow accessibilityLabel={panelProps.title} onRequestClose={panelProps.onClose}>
      <OverlayScrim onPress={panelProps.onClose} />
      <SheetPanel {...panelProps} />
    </OverlayWindow>
  );
}

function useSheetSlide(onClose: () => void) {
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offsetY.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      // onClose may ask for confirmation and leave the sheet open, so it always slides back.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, slideStyle };
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Omit<BottomSheetProps, "isVisible">) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const { dragGesture, slideStyle } = useSheetSlide(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View
        style={[
          styles.panel,
          {
            backgroundColor: colors.card,
            marginTop: insets.top + spaceScale.xl,
            paddingBottom: insets.bottom,
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText variant="heading" role="heading" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="secondary" color="textMuted">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton icon="x" color="textMuted" accessibilityLabel="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <SheetScrollView>{children}</SheetScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.divider }]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: controlSizes.maxSheetWidth,
    alignSelf: "center",
    borderTopLeftRadius: cornerRadii.sheet,
    borderTopRightRadius: cornerRadii.sheet,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: "center",
    marginTop: spaceScale.sm,
    borderRadius: cornerRadii.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spaceScale.lg,
    padding: spaceScale.xs,
  },
  titles: { flex: 1, paddingVertical: spaceScale.xs },
  body: { flexShrink: 1 },
  footer: {
    flexDirection: "row",
    padding: spaceScale.lg,
    paddingTop: spaceScale.md,
    gap: spaceScale.md,
    borderTopWidth: 1,
  },
});
