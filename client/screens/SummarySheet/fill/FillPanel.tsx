import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton, AppSwitch, AppText } from "@/components";
import { spaceScale } from "@/constants";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import { getFillWrites, type FillPreview, type FillRequest } from "@/store/summarySheet/fillThunks";
import type { SheetRow } from "@/store/summarySheet/sheetTabs";

import { describeFill } from "./describeFill";
import { FillSeriesSheet } from "./FillSeriesSheet";
import { panelButtonStyle, SheetPanel } from "../SheetPanel";

interface FillPanelProps {
  /** The Fill down of the selected range. */
  request: FillRequest;
  preview: FillPreview;
  rows: readonly SheetRow[];
  isBusy: boolean;
  onOverwriteChange(overwrite: boolean): void;
  onFill(request: FillRequest): void;
}

export function FillPanel(props: FillPanelProps) {
  const { request, preview, rows, isBusy, onOverwriteChange, onFill } = props;
  const locale = useNumberLocale();
  const [isSeriesOpen, setIsSeriesOpen] = useState(false);

  function handleFillSeries(seriesRequest: FillRequest) {
    setIsSeriesOpen(false);
    onFill(seriesRequest);
  }

  return (
    <>
      <SheetPanel
        {...describeFill(preview, rows, locale)}
        accessory={
          <View style={styles.overwrite}>
            <AppText variant="secondaryStrong" color="textMuted" aria-hidden>
              Overwrite
            </AppText>
            <AppSwitch
              accessibilityLabel="Overwrite"
              value={request.overwrite}
              onValueChange={onOverwriteChange}
            />
          </View>
        }
      >
        <AppButton
          variant="tinted"
          icon="trending-up"
          label="Fill series"
          disabled={isBusy || rows.length < 2 || preview.plan.status === "no_source"}
          onPress={() => setIsSeriesOpen(true)}
          style={panelButtonStyle}
        />
        <AppButton
          icon="arrow-down"
          label="Fill down"
          isLoading={isBusy}
          disabled={getFillWrites(preview.plan).length === 0}
          onPress={() => onFill(request)}
          style={panelButtonStyle}
        />
      </SheetPanel>
      {isSeriesOpen && (
        <FillSeriesSheet
          baseRequest={request}
          rows={rows}
          onOverwriteChange={onOverwriteChange}
          onFill={handleFillSeries}
          onClose={() => setIsSeriesOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overwrite: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spaceScale.sm,
  },
});
