import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionBar, DetailHeader, SegmentedControl, useBottomInset } from "@/components";
import { spaceScale } from "@/constants";
import type { Step } from "@/domain/entities";
import { useAppSelector } from "@/hooks/useAppStore";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useNodeResponses } from "@/hooks/useNodeResponses";
import { selectCanEditResponses } from "@/store/openProject/selectors";
import { createBalanceSelector, type Branch } from "@/store/summarySheet/balance";
import type { ValueField } from "@/store/summarySheet/cells";
import type { SheetRow, SheetTab } from "@/store/summarySheet/sheetTabs";

import { BalanceGuidance } from "./BalanceGuidance";
import { OutletCard } from "./OutletCard";
import { CellEditor } from "../entry/CellEditor";
import { EntryLayout } from "../entry/EntryLayout";
import { useLockedCellNotice } from "../entry/useLockedCellNotice";
import { ResponsesGate } from "../ResponsesGate";
import { useVisibleSections } from "../useSheetViewport";

export const BALANCE_TITLE = "Balance";

const READING_FIELDS: { value: ValueField; label: string }[] = [
  { value: "initial", label: "Enter initial" },
  { value: "measured", label: "Enter final" },
];

interface BalanceViewProps {
  projectId: string;
  parentName: string;
  tab: SheetTab;
  step: Step;
  branch: Branch;
  selectors: ReactNode;
}

/** The order of the rows is held while the editor is open, so that no row moves mid-number. */
interface EditSession {
  rows: SheetRow[];
  rowIndex: number;
}

export function BalanceView({
  projectId,
  parentName,
  tab,
  step,
  branch,
  selectors,
}: BalanceViewProps) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<SheetRow>>(null);
  const responsesStatus = useNodeResponses(tab.nodeIds);
  const explainLockedCell = useLockedCellNotice(projectId);
  const canEnter = useAppSelector(selectCanEditResponses) && step.input === "number";
  const selectOutlets = useMemo(
    () => createBalanceSelector(tab, step, branch),
    [tab, step, branch],
  );
  const outlets = useAppSelector(selectOutlets);

  const hasUnreadOutlet = outlets.some((outlet) => outlet.reading === null);
  const [chosenField, setChosenField] = useState<ValueField | null>(null);
  const field = chosenField ?? (step.records_initial && hasUnreadOutlet ? "initial" : "measured");
  const [storedSession, setSession] = useState<EditSession | null>(null);
  const session = canEnter ? storedSession : null;
  useHardwareBack(session !== null, () => setSession(null));
  const sections = useVisibleSections(session !== null);

  const outletsByNodeId = new Map(outlets.map((outlet) => [outlet.nodeId, outlet]));
  const rowsByNodeId = new Map(branch.rows.map((row) => [row.nodeId, row]));
  const rows = session?.rows ?? outlets.flatMap(({ nodeId }) => rowsByNodeId.get(nodeId) ?? []);
  const editedIndex = session?.rowIndex;

  useEffect(() => scrollToRow(listRef.current, editedIndex), [editedIndex]);

  function handleOutletPress(row: SheetRow, rowIndex: number) {
    if (!canEnter) {
      navigation.navigate("TestRun", { projectId, nodeId: row.nodeId });
    } else if (!explainLockedCell({ step, field }, row)) {
      // The default field changes with the last unread outlet, which must not happen mid-number.
      setChosenField(field);
      setSession({ rows, rowIndex });
    }
  }

  const header = (
    <DetailHeader
      title={BALANCE_TITLE}
      subtitle={`${parentName} · ${step.label}`}
      onLeadingPress={navigation.goBack}
    >
      {sections.showsTabs ? selectors : null}
    </DetailHeader>
  );

  const footer = session ? (
    <CellEditor
      column={{ step, field }}
      rows={session.rows}
      rowIndex={session.rowIndex}
      onMove={(rowIndex) => setSession({ ...session, rowIndex })}
      onDone={() => setSession(null)}
    />
  ) : canEnter && step.records_initial ? (
    <ActionBar>
      <View style={styles.fill}>
        <SegmentedControl
          accessibilityLabel="Reading to enter"
          options={READING_FIELDS}
          value={field}
          onChange={setChosenField}
        />
      </View>
    </ActionBar>
  ) : null;

  return (
    <EntryLayout header={sections.showsTitle ? header : null} footer={footer}>
      <ResponsesGate status={responsesStatus}>
        <View style={styles.fill} onLayout={() => scrollToRow(listRef.current, editedIndex)}>
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.nodeId}
            keyboardShouldPersistTaps="always"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              padding: spaceScale.lg,
              paddingBottom: footer ? spaceScale.sm : bottomInset + spaceScale.sm,
            }}
            ListHeaderComponent={<BalanceGuidance outlets={outlets} rowsByNodeId={rowsByNodeId} />}
            renderItem={({ item, index }) => (
              <OutletCard
                row={item}
                outlet={outletsByNodeId.get(item.nodeId)}
                step={step}
                isEdited={index === editedIndex}
                onPress={() => handleOutletPress(item, index)}
              />
            )}
          />
        </View>
      </ResponsesGate>
    </EntryLayout>
  );
}

function scrollToRow(list: FlashListRef<SheetRow> | null, index: number | undefined): void {
  if (index !== undefined) void list?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
