import type { AppScreenProps } from "@/navigation/routes";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";

import { DeficiencyList } from "./DeficiencyList";

export function DeficienciesScreen({ route }: AppScreenProps<"Deficiencies">) {
  const { projectId } = route.params;
  return (
    <OpenProjectGate projectId={projectId} title="Deficiencies">
      <DeficiencyList projectId={projectId} />
    </OpenProjectGate>
  );
}
