import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { EmptyListMessage, LoadingSkeleton, RetryMessage, ScreenLayout } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { useNodeResponses } from "@/hooks/useNodeResponses";
import type { AppRouteParams } from "@/navigation/routes";
import { selectNodeVersion, selectTree } from "@/store/openProject/selectors";

import { ItemNavigationBar } from "./ItemNavigationBar";
import { NoTemplateMessage } from "./NoTemplateMessage";
import { StepList } from "./StepList";
import { TestRunHeader } from "./TestRunHeader";

export function TestRunContent({
  projectId,
  nodeId,
  highlightedStepKey,
}: AppRouteParams["TestRun"]) {
  const navigation = useNavigation();
  const entry = useAppSelector(selectTree).entriesById.get(nodeId);
  const version = useAppSelector((state) => selectNodeVersion(state, nodeId));
  const responses = useNodeResponses(useMemo(() => [nodeId], [nodeId]));
  const header = <TestRunHeader projectId={projectId} nodeId={nodeId} />;

  if (!entry) {
    return (
      <ScreenLayout header={header}>
        <EmptyListMessage
          icon="trash-2"
          tone="neutral"
          title="This item was deleted"
          message="Anything you entered for it is kept, and shows in Review after you sync."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </ScreenLayout>
    );
  }

  const navigationBar = <ItemNavigationBar entryIndex={entry.index} />;
  if (version && responses.isLoaded) {
    return (
      <StepList
        projectId={projectId}
        nodeId={nodeId}
        steps={version.steps}
        highlightedStepKey={highlightedStepKey}
        header={header}
        navigationBar={navigationBar}
      />
    );
  }
  return (
    <ScreenLayout header={header} footer={navigationBar}>
      {!version && <NoTemplateMessage nodeId={nodeId} />}
      {version && responses.hasFailed && (
        <RetryMessage
          title="Couldn’t open this item"
          message="Your readings are still on this device."
          onRetry={responses.reload}
        />
      )}
      {version && !responses.hasFailed && <LoadingSkeleton accessibilityLabel="Loading steps" />}
    </ScreenLayout>
  );
}
