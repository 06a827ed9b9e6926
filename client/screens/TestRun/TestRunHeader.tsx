import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionMenuSheet, DetailHeader, IconButton, type MenuAction } from "@/components";
import { formatCount } from "@/domain/countFormat";
import { getNodeFullName, getNodePath, getNodeTitle } from "@/domain/nodeNames";
import { getParent } from "@/domain/tree";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectNode, selectNodeVersion, selectTree } from "@/store/openProject/selectors";

interface TestRunHeaderProps {
  projectId: string;
  nodeId: string;
}

export function TestRunHeader({ projectId, nodeId }: TestRunHeaderProps) {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const tree = useAppSelector(selectTree);
  const progress = useAppSelector((state) => selectNode(state, nodeId)?.progress);
  const version = useAppSelector((state) => selectNodeVersion(state, nodeId));
  const entry = tree.entriesById.get(nodeId);
  if (!entry) return <DetailHeader title="Test Run" onLeadingPress={navigation.goBack} />;

  const title = getNodeFullName(entry.node);
  const stepCountText =
    progress && `${progress.answeredCount} of ${formatCount(progress.stepCount, "step")}`;
  const subtitle = [getNodePath(tree, nodeId), stepCountText];

  const sheetNodes = [
    entry.descendantCount > 0 ? entry.node : undefined,
    getParent(tree, entry)?.node,
  ];
  const actions: MenuAction[] = [
    ...sheetNodes
      .filter((node) => node !== undefined)
      .map((node): MenuAction => ({
        label: `Summary sheet of ${getNodeTitle(node)}`,
        icon: "grid",
        onPress: () => navigation.navigate("SummarySheet", { projectId, nodeId: node.id }),
      })),
    {
      label: "Deficiencies",
      icon: "tool",
      onPress: () => navigation.navigate("Deficiencies", { projectId }, { pop: true }),
    },
  ];

  return (
    <>
      <DetailHeader
        title={title}
        subtitle={subtitle.filter(Boolean).join(" · ")}
        progress={progress ? progress.answeredCount / Math.max(progress.stepCount, 1) : undefined}
        onLeadingPress={navigation.goBack}
        actions={
          <IconButton
            icon="more-horizontal"
            accessibilityLabel="Item menu"
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <ActionMenuSheet
        isVisible={isMenuVisible}
        title={title}
        subtitle={version && `${version.template_name}, version ${version.number}`}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
