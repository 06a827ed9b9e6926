import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DetailHeader, EmptyListMessage, HeaderTextButton, IconButton } from "@/components";
import type { EquipmentNode } from "@/domain/entities";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useNodeResponses } from "@/hooks/useNodeResponses";
import { getBalanceSteps, getBranches } from "@/store/summarySheet/balance";
import type { SheetTab } from "@/store/summarySheet/sheetTabs";

import { CellEditor } from "./entry/CellEditor";
import { EntryLayout } from "./entry/EntryLayout";
import { FillPanel } from "./fill/FillPanel";
import { SheetGrid } from "./grid/SheetGrid";
import { IdlePanel } from "./IdlePanel";
import { ResponsesGate } from "./ResponsesGate";
import { SIDE_PANEL_WIDTH, SidePanel } from "./SheetPanel";
import { TemplateTabs } from "./TemplateTabs";
import { useSheet } from "./useSheet";
import { useIsLandscapePhone, useVisibleSections } from "./useSheetViewport";

export const SHEET_TITLE = "Summary sheet";

interface SheetViewProps {
  projectId: string;
  root: EquipmentNode;
  tabs: readonly SheetTab[];
  tab: SheetTab;
  onTabChange(templateId: string): void;
}

export function SheetView({ projectId, root, tabs, tab, onTabChange }: SheetViewProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasSidePanel = useIsLandscapePhone();
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const responsesStatus = useNodeResponses(tab.nodeIds);
  const sheet = useSheet(projectId, tab);
  const { selection, editCell, clearSelection } = sheet.sheetSelection;
  useHardwareBack(selection !== null, clearSelection);
  const editedCell = selection?.mode === "edit" ? selection : null;
  const sections = useVisibleSections(editedCell !== null);

  const templateId = tab.version.template_id;
  const hasColumns = tab.numericSteps.length > 0;
  const canBalance = getBalanceSteps(tab).length > 0 && getBranches(tab).length > 0;
  const firstNumberStep = tab.numericSteps.find((step) => step.input === "number");
  const fillStep = sheet.permissions.canEditReadings && tab.rows.length > 1 && firstNumberStep;

  function handleTabChange(nextTemplateId: string) {
    clearSelection();
    onTabChange(nextTemplateId);
  }

  function handleBalance() {
    navigation.navigate("Balance", { projectId, nodeId: root.id, templateId });
  }

  const tabSelector = (
    <TemplateTabs tabs={tabs} templateId={templateId} onChange={handleTabChange} />
  );

  const headerAction = sheet.fillRequest ? (
    <HeaderTextButton label="Cancel" onPress={clearSelection} />
  ) : (
    sheet.permissions.canEditReadings && (
      <IconButton
        icon="rotate-ccw"
        accessibilityLabel="Undo fill"
        disabled={!sheet.fillActions.canUndo || sheet.fillActions.isBusy || editedCell !== null}
        onPress={sheet.fillActions.undoLastFill}
      />
    )
  );

  const header = (
    <DetailHeader
      title={SHEET_TITLE}
      subtitle={root.name}
      onLeadingPress={navigation.goBack}
      actions={headerAction}
    >
      {sections.showsTabs && !hasSidePanel ? tabSelector : null}
    </DetailHeader>
  );

  const panel =
    selection && sheet.fillRequest && sheet.fillPreview ? (
      <FillPanel
        request={sheet.fillRequest}
        preview={sheet.fillPreview}
        rows={selection.rows}
        isBusy={sheet.fillActions.isBusy}
        onOverwriteChange={sheet.setOverwrite}
        onFill={sheet.applyFill}
      />
    ) : (
      hasColumns &&
      responsesStatus.isLoaded && (
        <IdlePanel
          isReadOnly={!sheet.permissions.canEditReadings}
          onBalance={canBalance ? handleBalance : undefined}
          onFill={
            fillStep
              ? () => sheet.events.onColumnPress({ step: fillStep, field: "measured" })
              : undefined
          }
        />
      )
    );

  const editor = editedCell && (
    <CellEditor
      column={editedCell.column}
      rows={tab.rows}
      rowIndex={editedCell.firstIndex}
      onMove={(rowIndex) => editCell(editedCell.column, rowIndex)}
      onDone={clearSelection}
      onFill={() => sheet.selectToLastRow(editedCell.column, editedCell.firstIndex)}
    />
  );

  const showsSidePanel = hasSidePanel && !editor;
  return (
    <EntryLayout
      isFullWidth
      header={sections.showsTitle ? header : null}
      footer={editor ?? (!hasSidePanel && panel)}
    >
      <View style={styles.body}>
        <View style={[styles.fill, showsSidePanel && { marginBottom: insets.bottom }]}>
          {hasColumns ? (
            <ResponsesGate status={responsesStatus}>
              <SheetGrid
                key={templateId}
                tab={tab}
                width={showsSidePanel ? safeWidth - SIDE_PANEL_WIDTH : safeWidth}
                permissions={sheet.permissions}
                sheetSelection={sheet.sheetSelection}
                previewValuesByRowIndex={sheet.previewValuesByRowIndex}
                showsTotals={sections.showsTotals}
                events={sheet.events}
              />
            </ResponsesGate>
          ) : (
            <EmptyListMessage
              icon="check-square"
              title="No readings in this template"
              message={`${tab.version.template_name} has no number steps. Open its items from the equipment list.`}
            />
          )}
        </View>
        {showsSidePanel && (
          <SidePanel>
            {!sheet.fillRequest && tabSelector}
            {panel}
          </SidePanel>
        )}
      </View>
    </EntryLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: "row" },
});
