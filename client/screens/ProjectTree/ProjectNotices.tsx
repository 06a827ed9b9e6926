import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { InlineNotice } from "@/components";
import { spaceScale } from "@/constants";
import { useReportingDispatch } from "@/hooks/useReportingDispatch";
import { describeErrorCode } from "@/lib/api/errorMessages";
import type { DeviceProject } from "@/lib/database";
import { cancelQueuedSubmit, clearSubmitRefusal } from "@/store/projects/statusThunks";

type Notice = ComponentProps<typeof InlineNotice>;

interface ProjectNoticesProps {
  project: DeviceProject;
}

function getStatusNotice(project: DeviceProject): Notice | false {
  if (!project.is_accessible) {
    const message = "Sync to hand in your readings. The project then leaves this device.";
    return { tone: "warning", icon: "user-minus", title: "You are no longer assigned", message };
  }
  if (project.status === "submitted") {
    const message = "Readings are locked unless an author returns the project.";
    return { tone: "success", icon: "lock", title: "Submitted for review", message };
  }
  if (project.status === "complete") {
    const message = "Readings are locked unless an author reopens the project.";
    return { tone: "success", icon: "lock", title: "This project is complete", message };
  }
  return (
    project.return_comment !== "" && {
      tone: "warning",
      icon: "corner-up-left",
      title: "Returned by the author",
      message: project.return_comment,
    }
  );
}

export function ProjectNotices({ project }: ProjectNoticesProps) {
  const navigation = useNavigation();
  const dispatchAndReport = useReportingDispatch();
  const projectId = project.id;

  const candidates: (Notice | false | null)[] = [
    project.is_submit_queued && {
      tone: "warning",
      icon: "clock",
      title: "Submit queued",
      message: "It goes out with your readings at the next sync.",
      action: {
        label: "Cancel",
        accessibilityLabel: "Cancel Submit",
        onPress: () => dispatchAndReport(cancelQueuedSubmit(projectId)),
      },
    },
    project.submit_refusal && {
      tone: "danger",
      title: "Not submitted",
      message: describeErrorCode(project.submit_refusal.code),
      action: { label: "OK", onPress: () => dispatchAndReport(clearSubmitRefusal(projectId)) },
    },
    getStatusNotice(project),
    project.has_plan_update && {
      icon: "download-cloud",
      title: "Plan update available",
      message: "You keep your current steps until you accept it.",
      action: {
        label: "See changes",
        onPress: () => navigation.navigate("PlanUpdate", { projectId }),
      },
    },
  ];
  const notices = candidates.filter((notice) => !!notice);
  if (notices.length === 0) return null;

  return (
    <View style={styles.notices}>
      {notices.map((notice) => (
        <InlineNotice key={notice.title} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spaceScale.lg, paddingVertical: spaceScale.md, gap: spaceScale.sm },
});
