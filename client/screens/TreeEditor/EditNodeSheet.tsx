import { useState } from "react";

import type { EquipmentNode } from "@/domain/entities";
import { getNodeTitle } from "@/domain/nodeNames";
import { formatNumberInput } from "@/domain/numberFormat";
import { useAppDispatch, useAppStore } from "@/hooks/useAppStore";
import { useNumberLocale } from "@/hooks/useNumberLocale";
import type { NodePatch } from "@/lib/database";
import type { NodeFormResult } from "@/screens/shared/nodeForm/nodeFormSchema";
import { NodeFormSheet } from "@/screens/shared/nodeForm/NodeFormSheet";
import { selectNode } from "@/store/openProject/selectors";
import { patchNodes } from "@/store/openProject/treeEditThunks";

interface EditNodeSheetProps {
  node: EquipmentNode;
  onClose(): void;
}

/** Only the changed fields, so that another author's edits of the other fields are kept. */
function createPatch(node: EquipmentNode, result: NodeFormResult): Omit<NodePatch, "action"> {
  const name = result.name || result.tag;
  const changedDesignValues = Object.entries(result.designValues).filter(
    ([stepKey, value]) => value !== (node.design_values[stepKey] ?? null),
  );
  return {
    ...(name !== node.name && { name }),
    ...(result.tag !== node.tag && { tag: result.tag }),
    ...(result.templateId !== node.template_id && { template_id: result.templateId }),
    ...(changedDesignValues.length > 0 && {
      design_values: Object.fromEntries(changedDesignValues),
    }),
  };
}

export function EditNodeSheet({ node, onClose }: EditNodeSheetProps) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const locale = useNumberLocale();
  // The form is compared with the values that it opened with, whatever a pull brings meanwhile.
  const [original] = useState(() => selectNode(store.getState(), node.id) ?? node);
  const designTexts = Object.entries(original.design_values).map(([stepKey, value]) => [
    stepKey,
    formatNumberInput(value, locale),
  ]);

  async function handleSubmit(result: NodeFormResult) {
    const patch = createPatch(original, result);
    if (Object.keys(patch).length > 0) await dispatch(patchNodes([node.id], patch));
  }

  return (
    <NodeFormSheet
      title={`Edit ${getNodeTitle(original)}`}
      sections={["label", "template"]}
      defaultValues={{
        kind: original.kind,
        name: original.name,
        tag: original.tag,
        templateId: original.template_id,
        designTexts: Object.fromEntries(designTexts),
      }}
      getSubmitLabel={() => "Save"}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
