import { InlineNotice } from "@/components";

interface ConnectNoticeProps {
  isVisible: boolean;
}

export function ConnectNotice({ isVisible }: ConnectNoticeProps) {
  if (!isVisible) return null;
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-off"
      title="Connect to sign in"
      message="Plenum can’t reach the server. Once you are signed in, it works offline."
    />
  );
}
