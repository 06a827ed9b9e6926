import type { ReactNode } from "react";

import { LoadingSkeleton, RetryMessage } from "@/components";
import type { useNodeResponses } from "@/hooks/useNodeResponses";

interface ResponsesGateProps {
  status: ReturnType<typeof useNodeResponses>;
  children: ReactNode;
}

export function ResponsesGate({ status, children }: ResponsesGateProps) {
  if (status.hasFailed) {
    return (
      <RetryMessage
        title="The readings didn’t load"
        message="They are still saved on this device."
        onRetry={status.reload}
      />
    );
  }
  return status.isLoaded ? children : <LoadingSkeleton accessibilityLabel="Loading readings" />;
}
