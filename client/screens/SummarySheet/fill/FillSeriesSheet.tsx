import { useRef, useState } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import {
  AppButton,
  AppText,
  BottomSheet,
  InlineNotice,
  LabeledTextField,
  SegmentedControl,
  SwitchRow,
  useThemeTokens,
} from "@/components";
import { cornerRadii, spaceScale } from "@/constants";
import { formatCount, formatInteger } from "@/domain/countFormat";
import { formatNumber } from "@/domain/numberFormat";
import { parseNumberInput } from "@/domain/numbers";
import { useAutoFocus } from "@/hooks/useAutoFocus";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { getFillWrites, type FillPreview, type FillRequest } from "@/store/summarySheet/fillThunks";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { describeFill } from "./describeFill";
import { useFillPreview } from "./useFill";
import { describeColumn } from "../grid/gridLayout";
import { BLANK_TEXT } from "../grid/GridParts";

const DIRECTIONS = [
  { value: 1, label: "Increase" },
  { value: -1, label: "Decrease" },
];

/** A longer range shows its first rows and its last one. */
const MAX_PREVIEW_ROW_COUNT = 5;

interface FillSeriesSheetProps {
  baseRequest: FillRequest;
  rows: readonly SheetRow[];
  onOverwriteChange(overwrite: boolean): void;
  onFill(request: FillRequest): void;
  onClose(): void;
}

export function FillSeriesSheet(props: FillSeriesSheetProps) {
  const { baseRequest, rows, onOverwriteChange, onFill, onClose } = props;
  const locale = useNumberLocale();
  const inputRef = useRef<TextInput>(null);
  useAutoFocus(inputRef);
  const [incrementText, setIncrementText] = useState("");
  const [direction, setDirection] = useState(1);

  const parsed = parseNumberInput(incrementText, { locale, allowsNegative: false });
  const increment = parsed.isValid && parsed.value !== null ? direction * parsed.value : null;
  const request = { ...baseRequest, increment };
  const preview = useFillPreview(request);
  const writeCount = preview && increment !== null ? getFillWrites(preview.plan).length : 0;
  const problem = preview?.plan.status === "invalid" ? describeFill(preview, rows, locale) : null;

  return (
    <BottomSheet
      isVisible
      title="Fill series"
      subtitle={`${describeColumn(request.column)} · ${rows[0]?.label} to ${rows.at(-1)?.label}`}
      onClose={onClose}
      footer={
        <AppButton
          icon="trending-up"
          label={writeCount > 0 ? `Fill ${formatCount(writeCount, "cell")}` : "Fill cells"}
          disabled={writeCount === 0}
          onPress={() => onFill(request)}
          isStretched
        />
      }
    >
      <SegmentedControl
        accessibilityLabel="Direction"
        options={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      <LabeledTextField
        ref={inputRef}
        label="Change per row"
        value={incrementText}
        onChangeText={setIncrementText}
        suffix={request.column.step.unit}
        error={parsed.isValid ? undefined : parsed.message}
        inputMode="decimal"
      />
      {problem && <InlineNotice tone="danger" title={problem.title} message={problem.detail} />}
      {preview && !problem && (
        <SeriesPreview preview={preview} rows={rows} hasIncrement={increment !== null} />
      )}
      <SwitchRow
        isInline
        label="Overwrite"
        description="Also replace values and N/A"
        value={request.overwrite}
        onValueChange={onOverwriteChange}
      />
    </BottomSheet>
  );
}

interface SeriesPreviewProps {
  preview: FillPreview;
  rows: readonly SheetRow[];
  hasIncrement: boolean;
}

function SeriesPreview({ preview, rows, hasIncrement }: SeriesPreviewProps) {
  const { colors } = useThemeTokens();
  const locale = useNumberLocale();
  const writes = hasIncrement ? getFillWrites(preview.plan) : [];
  const hiddenCount = Math.max(rows.length - MAX_PREVIEW_ROW_COUNT, 0);
  const offsets = [...rows.slice(0, rows.length - hiddenCount - 1).keys(), rows.length - 1];

  function describeValue(offset: number, writtenValue: number | undefined): string {
    if (writtenValue !== undefined) return formatNumber(writtenValue, locale);
    const { value = null, isNotApplicable } = preview.cells[offset] ?? {};
    if (value === null) return isNotApplicable ? "Stays N/A" : BLANK_TEXT;
    return `${offset === 0 ? "Starts at" : "Keeps"} ${formatNumber(value, locale)}`;
  }

  return (
    <View style={[styles.preview, { backgroundColor: colors.mutedFill }]}>
      {offsets.map((offset) => {
        const writtenValue = writes.find((write) => write.offset === offset)?.value;
        const isWritten = writtenValue !== undefined;
        return (
          <View key={offset}>
            {hiddenCount > 0 && offset === rows.length - 1 && (
              <AppText variant="caption" weight="regular" color="textMuted" style={styles.gap}>
                {formatInteger(hiddenCount)} more
              </AppText>
            )}
            <View accessible style={styles.previewRow}>
              <AppText variant="secondaryStrong" numberOfLines={1} style={styles.fill}>
                {rows[offset]?.label}
              </AppText>
              <AppText
                variant={isWritten ? "secondaryStrong" : "secondary"}
                color={isWritten ? "info" : "textMuted"}
              >
                {describeValue(offset, writtenValue)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { padding: spaceScale.md, gap: spaceScale.sm, borderRadius: cornerRadii.input },
  previewRow: { flexDirection: "row", gap: spaceScale.md },
  gap: { marginBottom: spaceScale.sm },
});
