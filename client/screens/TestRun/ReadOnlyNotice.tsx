import type { StyleProp, ViewStyle } from "react-native";

import { InlineNotice } from "@/components";
import type { ProjectStatus } from "@/domain/entities";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectProject } from "@/store/projects/projectsSlice";

const MESSAGES_BY_STATUS: Partial<Record<ProjectStatus, string>> = {
  submitted: "This project is submitted. An author can return it for changes.",
  complete: "This project is complete. An author can reopen it.",
};
const QUEUED_MESSAGE = "This project will be submitted at the next sync.";

interface ReadOnlyNoticeProps {
  projectId: string;
  style?: StyleProp<ViewStyle>;
}

export function ReadOnlyNotice({ projectId, style }: ReadOnlyNoticeProps) {
  const status = useAppSelector((state) => selectProject(state, projectId)?.status);
  const message = (status && MESSAGES_BY_STATUS[status]) ?? QUEUED_MESSAGE;
  return <InlineNotice icon="lock" title="Read-only" message={message} style={style} />;
}
