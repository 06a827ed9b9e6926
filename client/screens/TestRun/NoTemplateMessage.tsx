import { useState } from "react";

import { EmptyListMessage } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { AttachTemplateSheet } from "@/screens/shared/nodeForm/AttachTemplateSheet";
import { selectCanEditResponses } from "@/store/openProject/selectors";
import { selectIsAuthor } from "@/store/session/sessionSlice";

export function NoTemplateMessage({ nodeId }: { nodeId: string }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canAttach = useAppSelector(
    (state) => selectIsAuthor(state) && selectCanEditResponses(state),
  );
  return (
    <>
      <EmptyListMessage
        icon="clipboard"
        title="No template attached"
        message={
          canAttach
            ? "Attach a template to give this item its test steps."
            : "This item has no test steps. If it needs testing, ask an author to attach a template."
        }
        action={
          canAttach
            ? { label: "Attach template", icon: "plus", onPress: () => setIsSheetVisible(true) }
            : undefined
        }
      />
      <AttachTemplateSheet
        nodeIds={[nodeId]}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
