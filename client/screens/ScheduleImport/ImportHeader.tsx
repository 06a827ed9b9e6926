import { useNavigation } from "@react-navigation/native";

import { DetailHeader } from "@/components";

const STEP_NAMES = ["File", "Columns", "Preview"] as const;

interface ImportHeaderProps {
  step: (typeof STEP_NAMES)[number];
}

export function ImportHeader({ step }: ImportHeaderProps) {
  const navigation = useNavigation();
  const stepNumber = STEP_NAMES.indexOf(step) + 1;
  return (
    <DetailHeader
      title="Import schedule"
      subtitle={`Step ${stepNumber} of ${STEP_NAMES.length} · ${step}`}
      progress={stepNumber / STEP_NAMES.length}
      leading="close"
      onLeadingPress={navigation.goBack}
    />
  );
}
