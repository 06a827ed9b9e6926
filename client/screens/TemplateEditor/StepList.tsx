import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from "react-native-reorderable-list";

import {
  AppButton,
  AppText,
  CardSegment,
  FieldError,
  IconButton,
  InlineNotice,
  SectionHeading,
  useBottomInset,
  useToast,
} from "@/components";
import { spaceScale } from "@/constants";
import type { Step } from "@/domain/entities";
import { MAX_STEPS_PER_VERSION } from "@/domain/limits";
import { findBrokenCalculation, needsNewKey } from "@/domain/stepEdits";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { useReorderGesture } from "@/screens/shared/forms/ReorderHandle";
import { createUuid } from "@/store/adapterThunks";

import { createBlankStep } from "./stepForm";
import { describeStep } from "./stepPresentation";
import { StepRow } from "./StepRow";
import { StepSheet } from "./StepSheet";
import type { TemplateFormControl } from "./useTemplateForm";

/** With more steps than this, the Add step button is off screen, so the heading gets one too. */
const SHORT_LIST_STEP_COUNT = 5;

interface StepListProps {
  control: TemplateFormControl;
  savedSteps: Step[];
  isReadOnly: boolean;
  /** Scrolls above the steps. */
  children: ReactNode;
}

export function StepList({ control, savedSteps, isReadOnly, children }: StepListProps) {
  const dispatch = useAppDispatch();
  const locale = useNumberLocale();
  const showToast = useToast();
  const bottomInset = useBottomInset();
  const panGesture = useReorderGesture();
  const { field, fieldState } = useController({ control, name: "steps" });
  const [openStep, setOpenStep] = useState<Step | null>(null);
  const steps = field.value;
  const isFull = steps.length >= MAX_STEPS_PER_VERSION;
  const canAdd = !isReadOnly && !isFull;

  function handleAdd() {
    setOpenStep(createBlankStep(dispatch(createUuid())));
  }

  function handleChangeSteps(nextSteps: Step[]) {
    field.onChange(nextSteps);
    setOpenStep(null);
  }

  function handleReorder({ from, to }: ReorderableListReorderEvent) {
    const nextSteps = reorderItems(steps, from, to);
    const brokenStep = findBrokenCalculation(nextSteps);
    // The list puts a dropped row back only when it receives new data.
    field.onChange(brokenStep ? [...steps] : nextSteps);
    if (brokenStep)
      showToast({ tone: "danger", message: `“${brokenStep.label}” must stay after its inputs.` });
  }

  const header = (
    <View style={styles.header}>
      {children}
      <CardSegment isFirst style={styles.heading}>
        <SectionHeading
          title="Steps"
          detail={`${steps.length} of ${MAX_STEPS_PER_VERSION}`}
          style={styles.headingText}
        />
        {canAdd && steps.length > SHORT_LIST_STEP_COUNT && (
          <IconButton icon="plus" accessibilityLabel="New step" onPress={handleAdd} />
        )}
      </CardSegment>
    </View>
  );

  const emptyMessage = (
    <CardSegment isLast style={styles.emptyMessage}>
      <AppText color="textMuted">
        Add what a technician checks, measures or photographs, in the order of the work.
      </AppText>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
    </CardSegment>
  );

  const footer = (
    <View style={styles.footer}>
      {canAdd && <AppButton label="Add step" variant="tinted" icon="plus" onPress={handleAdd} />}
      {isFull && (
        <InlineNotice message={`A template can have up to ${MAX_STEPS_PER_VERSION} steps.`} />
      )}
    </View>
  );

  return (
    <>
      <ReorderableList
        data={steps}
        keyExtractor={(step) => step.step_key}
        panGesture={panGesture}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: spaceScale.lg + bottomInset }]}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyMessage}
        ListFooterComponent={footer}
        onReorder={handleReorder}
        renderItem={({ item: step, index }) => (
          <StepRow
            step={step}
            description={describeStep(step, steps, locale)}
            startsBlank={needsNewKey(step, savedSteps)}
            isLast={index === steps.length - 1}
            isReadOnly={isReadOnly}
            onEdit={setOpenStep}
          />
        )}
      />
      {openStep && (
        <StepSheet
          step={openStep}
          steps={steps}
          savedSteps={savedSteps}
          onChangeSteps={handleChangeSteps}
          onClose={() => setOpenStep(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spaceScale.lg },
  header: { gap: spaceScale.md },
  heading: { minHeight: 52, flexDirection: "row", alignItems: "center" },
  headingText: { flex: 1, paddingHorizontal: spaceScale.lg },
  emptyMessage: { padding: spaceScale.lg, gap: spaceScale.sm },
  footer: { marginTop: spaceScale.md },
});
