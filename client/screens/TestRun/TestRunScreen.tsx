import { useSyncOnLeave } from "@/hooks/useSyncOnLeave";
import type { AppScreenProps } from "@/navigation/routes";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";

import { TestRunContent } from "./TestRunContent";

export function TestRunScreen({ route }: AppScreenProps<"TestRun">) {
  useSyncOnLeave();
  return (
    <OpenProjectGate projectId={route.params.projectId} title="Test Run">
      {/* The key discards the scroll position and the input state of the previous item. */}
      <TestRunContent key={route.params.nodeId} {...route.params} />
    </OpenProjectGate>
  );
}
