import { InlineNotice } from "@/components";

export function VersionUpdateNotice() {
  return (
    <InlineNotice
      icon="shield"
      title="No reading or design value is deleted"
      message="A step with another input type or unit starts blank. Each device asks before it applies the update."
    />
  );
}
