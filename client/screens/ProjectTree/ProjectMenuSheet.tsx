import { useNavigation } from "@react-navigation/native";

import { ActionMenuSheet, type MenuAction } from "@/components";
import { isProjectEditable, type DeviceProject } from "@/lib/database";
import { useAuthorProjectActions } from "@/screens/shared/project/useAuthorProjectActions";

interface ProjectMenuSheetProps {
  project: DeviceProject;
  isVisible: boolean;
  hasCollapsedNodes: boolean;
  onCollapseAll(): void;
  onExpandAll(): void;
  onClose(): void;
}

export function ProjectMenuSheet({
  project,
  isVisible,
  hasCollapsedNodes,
  onCollapseAll,
  onExpandAll,
  onClose,
}: ProjectMenuSheetProps) {
  const navigation = useNavigation();
  const authorActions = useAuthorProjectActions(project.id);
  const params = { projectId: project.id };
  const canEditPlan = authorActions.length > 0 && isProjectEditable(project);

  const planActions: MenuAction[] = [
    {
      label: "Edit equipment",
      icon: "layers",
      onPress: () => navigation.navigate("TreeEditor", params),
    },
    {
      label: "Import schedule",
      icon: "upload",
      onPress: () => navigation.navigate("ScheduleImport", params),
    },
    {
      label: "Template versions",
      icon: "clipboard",
      onPress: () => navigation.navigate("ProjectTemplates", params),
    },
  ];
  const fieldActions: MenuAction[] = [
    {
      label: "Deficiencies",
      icon: "tool",
      description:
        project.open_deficiency_count > 0 ? `${project.open_deficiency_count} open` : undefined,
      onPress: () => navigation.navigate("Deficiencies", params),
    },
    hasCollapsedNodes
      ? { label: "Expand all", icon: "maximize-2", onPress: onExpandAll }
      : { label: "Collapse all", icon: "minimize-2", onPress: onCollapseAll },
  ];

  return (
    <ActionMenuSheet
      isVisible={isVisible}
      title={project.name}
      subtitle={project.site}
      actions={[...(canEditPlan ? planActions : []), ...authorActions, ...fieldActions]}
      onClose={onClose}
    />
  );
}
