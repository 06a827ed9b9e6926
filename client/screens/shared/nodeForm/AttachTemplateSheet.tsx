import { formatCount } from "@/domain/countFormat";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectNode } from "@/store/openProject/selectors";
import { patchNodes } from "@/store/openProject/treeEditThunks";

import { getEnteredDesignValues } from "./nodeFormSchema";
import { NodeFormSheet } from "./NodeFormSheet";

interface AttachTemplateSheetProps {
  nodeIds: string[];
  isVisible: boolean;
  onClose(): void;
}

export function AttachTemplateSheet({ nodeIds, isVisible, onClose }: AttachTemplateSheetProps) {
  const dispatch = useAppDispatch();
  const firstTemplateId = useAppSelector(
    (state) => selectNode(state, nodeIds[0] ?? "")?.template_id,
  );
  if (!isVisible) return null;

  return (
    <NodeFormSheet
      title="Attach a template"
      subtitle="Earlier readings are kept. A design value left empty stays as it is."
      sections={["template"]}
      defaultValues={{ kind: "equipment", templateId: firstTemplateId ?? null }}
      getSubmitLabel={() => `Apply to ${formatCount(nodeIds.length, "item")}`}
      onSubmit={(result) =>
        dispatch(
          patchNodes(nodeIds, {
            template_id: result.templateId,
            design_values: getEnteredDesignValues(result),
          }),
        )
      }
      onClose={onClose}
    />
  );
}
