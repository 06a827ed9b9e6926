import { useState } from "react";

import { DetailHeader, EmptyListMessage, ScreenLayout } from "@/components";
import { useSyncOnLeave } from "@/hooks/useSyncOnLeave";
import type { AppScreenProps } from "@/navigation/routes";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";

import { SHEET_TITLE, SheetView } from "./SheetView";
import { useSheetTabs } from "./useSheetTabs";

type SummarySheetScreenProps = AppScreenProps<"SummarySheet">;

export function SummarySheetScreen(props: SummarySheetScreenProps) {
  useSyncOnLeave();
  return (
    <OpenProjectGate projectId={props.route.params.projectId} title={SHEET_TITLE}>
      <SummarySheetContent {...props} />
    </OpenProjectGate>
  );
}

function SummarySheetContent({ route, navigation }: SummarySheetScreenProps) {
  const { projectId, nodeId } = route.params;
  const { root, tabs } = useSheetTabs(nodeId);
  const [templateId, setTemplateId] = useState(tabs[0]?.version.template_id);
  const tab = tabs.find(({ version }) => version.template_id === templateId) ?? tabs[0];

  if (root && tab) {
    return (
      <SheetView
        projectId={projectId}
        root={root}
        tabs={tabs}
        tab={tab}
        onTabChange={setTemplateId}
      />
    );
  }
  return (
    <ScreenLayout
      header={
        <DetailHeader
          title={SHEET_TITLE}
          subtitle={root?.name}
          onLeadingPress={navigation.goBack}
        />
      }
    >
      <EmptyListMessage
        icon={root ? "grid" : "trash-2"}
        title={root ? "Nothing to test yet" : "This equipment was deleted"}
        message={
          root
            ? `Equipment under ${root.name} appears here once an author attaches a template to it.`
            : "An author removed it from the project. Its readings are kept for Review."
        }
        action={{ label: "Back to equipment", variant: "tinted", onPress: navigation.goBack }}
      />
    </ScreenLayout>
  );
}
