import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { spaceScale } from "@/constants";

/** Keeps the error message under the focused input visible too. */
const INPUT_BOTTOM_MARGIN = 40;

/** The keyboard shrinks a sheet instead of covering it, which can push the focused input out of view. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewport.height);
        if (minOffset > viewport.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { padding: spaceScale.lg, paddingTop: spaceScale.sm, gap: spaceScale.md },
});
