import { useNavigation } from "@react-navigation/native";

import { EmptyListMessage } from "@/components";
import type { EquipmentNode } from "@/domain/entities";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCanEditResponses } from "@/store/openProject/selectors";
import { selectIsAuthor } from "@/store/session/sessionSlice";

interface NoTemplateMessageProps {
  projectId: string;
  node: EquipmentNode;
}

export function NoTemplateMessage({ projectId, node }: NoTemplateMessageProps) {
  const navigation = useNavigation();
  const canAttach = useAppSelector(
    (state) => selectIsAuthor(state) && selectCanEditResponses(state),
  );

  function handleAttach() {
    navigation.navigate("TreeEditor", { projectId, parentId: node.parent_id ?? undefined });
  }

  return (
    <EmptyListMessage
      icon="clipboard"
      title="No template attached"
      message={
        canAttach
          ? "Attach a template to give this item its test steps."
          : "This item has no test steps. If it needs testing, ask an author to attach a template."
      }
      action={
        canAttach ? { label: "Attach template", icon: "plus", onPress: handleAttach } : undefined
      }
    />
  );
}
