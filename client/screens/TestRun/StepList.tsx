import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { ScreenLayout } from "@/components";
import { controlSizes, spaceScale } from "@/constants";
import type { Step } from "@/domain/entities";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCanEditResponses } from "@/store/openProject/selectors";

import { useCameraAccess } from "./camera/useCameraAccess";
import { StepKeyboardBar } from "./entry/StepKeyboardBar";
import { useFieldNavigation } from "./entry/useFieldNavigation";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { StepCard } from "./StepCard";
import { TestRunContext, type TestRunItem } from "./TestRunContext";

/** Keeps the gauge and the error message under a reading above the keyboard bar. */
const CARET_BOTTOM_OFFSET = controlSizes.keyboardBar + 104;
/** Mounts the cards around the viewport, so that Next usually finds its input mounted. */
const DRAW_DISTANCE = 500;

interface StepListProps {
  projectId: string;
  nodeId: string;
  steps: readonly Step[];
  highlightedStepKey: string | undefined;
  header: ReactNode;
  navigationBar: ReactNode;
}

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={CARET_BOTTOM_OFFSET} />;
}

export function StepList({
  projectId,
  nodeId,
  steps,
  highlightedStepKey,
  header,
  navigationBar,
}: StepListProps) {
  const navigation = useNavigation();
  const isEditable = useAppSelector(selectCanEditResponses);
  const cameraAccess = useCameraAccess();
  const listRef = useRef<FlashListRef<Step>>(null);
  const scrollToStep = useCallback((index: number) => {
    void listRef.current?.scrollToIndex({ index, animated: false });
  }, []);
  const { fieldRegistry, lastFocusedField } = useFieldNavigation(nodeId, steps, scrollToStep);
  const highlightedIndex = steps.findIndex((step) => step.step_key === highlightedStepKey);
  const currentIndex = lastFocusedField?.stepIndex ?? highlightedIndex;

  const item: TestRunItem = {
    projectId,
    nodeId,
    steps,
    isEditable,
    cameraAccess,
    fieldRegistry,
    openSync: () => navigation.navigate("Tabs", { screen: "Sync" }, { pop: true }),
  };

  return (
    <TestRunContext value={item}>
      <ScreenLayout
        header={header}
        footer={
          <>
            {navigationBar}
            {lastFocusedField && <StepKeyboardBar field={lastFocusedField} />}
          </>
        }
      >
        {!isEditable && <ReadOnlyNotice projectId={projectId} style={styles.notice} />}
        <FlashList
          ref={listRef}
          data={steps}
          keyExtractor={(step) => step.step_key}
          getItemType={(step) => step.input}
          renderItem={({ item: step, index }) => (
            // The key stops a recycled cell from carrying one step's input state to another.
            <View key={step.step_key} style={styles.cell}>
              <StepCard
                step={step}
                stepIndex={index}
                isHighlighted={index === highlightedIndex}
                isCurrent={index === currentIndex}
              />
            </View>
          )}
          renderScrollComponent={renderScrollView}
          initialScrollIndex={highlightedIndex > 0 ? highlightedIndex : undefined}
          drawDistance={DRAW_DISTANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </ScreenLayout>
    </TestRunContext>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spaceScale.lg, marginTop: spaceScale.md },
  content: { paddingBottom: spaceScale.lg },
  cell: { paddingHorizontal: spaceScale.lg, paddingTop: spaceScale.md },
});
