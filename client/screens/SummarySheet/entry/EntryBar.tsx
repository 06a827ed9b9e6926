import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View, type TextInput, type TextInputProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  AppButton,
  AppText,
  AppTextInput,
  FieldError,
  getInputBoxStyle,
  IconButton,
  SignKey,
  useThemeTokens,
} from "@/components";
import { contentColumn, controlSizes, cornerRadii, fontFamilies, spaceScale } from "@/constants";
import { allowsNegativeInStep } from "@/domain/units";
import type { ValueColumn } from "@/store/summarySheet/cells";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { useCellEntry } from "./useCellEntry";
import { describeColumn } from "../grid/gridLayout";
import { useIsLandscapePhone } from "../useSheetViewport";

interface EntryBarProps {
  column: ValueColumn;
  row: SheetRow;
  isActive: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onFocus(): void;
  onMove(direction: 1 | -1): void;
  onDone(): void;
  onFill?(): void;
}

export function EntryBar(props: EntryBarProps) {
  const { column, row, isActive, hasPrevious, hasNext, onFocus, onMove, onDone, onFill } = props;
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const isSingleLine = useIsLandscapePhone();
  const inputRef = useRef<TextInput>(null);
  const entry = useCellEntry(column, row);
  // Typing replaces the value. selectTextOnFocus is asynchronous, and could select the first digit.
  const [selection, setSelection] = useState<TextInputProps["selection"]>({
    start: 0,
    end: entry.text.length,
  });
  const hasError = entry.errorMessage !== null;

  // For a bar that becomes active again. Android can run this before it has attached a new input,
  // which opens no keyboard, so the input also has autoFocus.
  useLayoutEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  function handleFocus() {
    entry.handleFocus();
    onFocus();
  }

  function handleChangeText(text: string) {
    setSelection(undefined);
    entry.handleChangeText(text);
  }

  function handleToggleSign() {
    setSelection(undefined);
    entry.toggleSign();
  }

  // While the text is not saved the editor stays on the cell, so the error cannot go unseen.
  function handleMove(direction: 1 | -1) {
    if (hasError) entry.retrySave();
    else onMove(direction);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom + spaceScale.sm,
          paddingLeft: insets.left + spaceScale.lg,
          paddingRight: insets.right + spaceScale.lg,
        },
      ]}
    >
      <View style={isSingleLine ? styles.singleLine : contentColumn}>
        <View style={[styles.line, isSingleLine && styles.fill]}>
          <View style={styles.fill}>
            <AppText variant="secondaryStrong" numberOfLines={1}>
              {[row.label, row.detail].filter(Boolean).join(" · ")}
            </AppText>
            <AppText variant="caption" weight="regular" color="textMuted" numberOfLines={1}>
              {describeColumn(column)}
              {entry.saveState === "saved" && " · Saved"}
            </AppText>
          </View>
          {onFill && <AppButton variant="link" size="compact" label="Fill" onPress={onFill} />}
          <AppButton variant="link" size="compact" label="Done" onPress={onDone} />
        </View>
        <View style={[styles.line, isSingleLine && styles.fill]}>
          <View
            style={[
              getInputBoxStyle(colors, { isFocused: true, hasError, isReadOnly: false }),
              styles.inputBox,
            ]}
          >
            <AppTextInput
              ref={inputRef}
              accessibilityLabel={`${row.label}, ${describeColumn(column)}`}
              value={entry.text}
              autoFocus
              inputMode="decimal"
              selection={selection}
              submitBehavior="submit"
              disableFullscreenUI
              onChangeText={handleChangeText}
              onPressIn={() => setSelection(undefined)}
              onFocus={handleFocus}
              onBlur={entry.handleBlur}
              onSubmitEditing={() => handleMove(1)}
              style={styles.input}
            />
            <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.unit}>
              {column.step.unit}
            </AppText>
          </View>
          {allowsNegativeInStep(column.step) && (
            <SignKey onPress={handleToggleSign} style={{ backgroundColor: colors.infoTint }} />
          )}
          <IconButton
            icon="chevron-up"
            accessibilityLabel="Previous row"
            disabled={!hasPrevious}
            onPress={() => handleMove(-1)}
            style={[styles.key, { backgroundColor: colors.infoTint }]}
          />
          <AppButton
            size="compact"
            label="Next"
            accessibilityLabel="Next row"
            disabled={!hasNext}
            onPress={() => handleMove(1)}
          />
        </View>
      </View>
      {entry.errorMessage !== null && (
        <View style={!isSingleLine && contentColumn}>
          <FieldError message={`Not saved. ${entry.errorMessage}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: spaceScale.xxs, gap: spaceScale.xs },
  singleLine: { flexDirection: "row", gap: spaceScale.lg, paddingTop: spaceScale.xs },
  line: { flexDirection: "row", alignItems: "center", gap: spaceScale.sm },
  fill: { flex: 1 },
  inputBox: { flex: 1, minHeight: controlSizes.touchTarget },
  input: { fontFamily: fontFamilies.extrabold, fontSize: 22 },
  unit: { maxWidth: "45%" },
  key: { borderRadius: cornerRadii.input },
});
