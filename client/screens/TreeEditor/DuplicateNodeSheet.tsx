import type { EquipmentNode } from "@/domain/entities";
import { getNodeTitle } from "@/domain/nodeNames";
import { useAppDispatch } from "@/hooks/useAppStore";
import { NodeFormSheet } from "@/screens/shared/nodeForm/NodeFormSheet";
import { duplicateSubtree } from "@/store/openProject/treeEditThunks";

interface DuplicateNodeSheetProps {
  node: EquipmentNode;
  onClose(): void;
}

export function DuplicateNodeSheet({ node, onClose }: DuplicateNodeSheetProps) {
  const dispatch = useAppDispatch();
  const title = getNodeTitle(node);
  const appendCopySuffix = (text: string) => (text === title ? `${text} copy` : text);

  return (
    <NodeFormSheet
      title={`Duplicate ${title}`}
      subtitle="Copies everything inside it, with templates and design values but no readings."
      sections={["label"]}
      defaultValues={{
        kind: node.kind,
        name: appendCopySuffix(node.name),
        tag: appendCopySuffix(node.tag),
      }}
      getSubmitLabel={() => "Duplicate"}
      onSubmit={({ name, tag }) => dispatch(duplicateSubtree(node, { name: name || tag, tag }))}
      onClose={onClose}
    />
  );
}
