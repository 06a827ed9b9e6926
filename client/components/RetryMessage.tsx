import { EmptyListMessage } from "./EmptyListMessage";

interface RetryMessageProps {
  title: string;
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
  isOffline?: boolean;
}

export function RetryMessage({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline,
}: RetryMessageProps) {
  return (
    <EmptyListMessage
      icon={isOffline ? "cloud-off" : "alert-triangle"}
      tone={isOffline ? "warning" : "danger"}
      title={title}
      message={message}
      action={{ label: "Try again", icon: "refresh-cw", isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
