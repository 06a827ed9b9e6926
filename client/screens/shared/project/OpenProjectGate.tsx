import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import {
  DetailHeader,
  EmptyListMessage,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
} from "@/components";
import { useOpenProject } from "@/hooks/useOpenProject";

interface OpenProjectGateProps {
  projectId: string;
  /** The header's title until the project is ready. */
  title: string;
  children: ReactNode;
}

/** Opens the project, and renders children once its tree is in the store. */
export function OpenProjectGate({ projectId, title, children }: OpenProjectGateProps) {
  const navigation = useNavigation();
  const { status, reload } = useOpenProject(projectId);

  if (status === "ready") return children;

  return (
    <ScreenLayout header={<DetailHeader title={title} onLeadingPress={navigation.goBack} />}>
      {status === "loading" && <LoadingSkeleton accessibilityLabel="Opening the project" />}
      {status === "failed" && (
        <RetryMessage
          title="The project didn’t open"
          message="Your readings are still saved on this device."
          onRetry={reload}
        />
      )}
      {status === "unavailable" && (
        <EmptyListMessage
          icon="cloud"
          title="This project isn’t on this device"
          message="If it is still assigned to you, download it from Projects."
          action={{
            label: "Go to Projects",
            onPress: () => navigation.navigate("Tabs", { screen: "Projects" }, { pop: true }),
          }}
        />
      )}
    </ScreenLayout>
  );
}
