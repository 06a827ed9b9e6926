import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ActionBar, AppButton, AppText, CompletionRing } from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { isProjectEditable, type DeviceProject } from "@/lib/database";
import { selectIsAuthor } from "@/store/session/sessionSlice";

interface ProjectProgressBarProps {
  project: DeviceProject;
}

function describeRemainingWork({ item_count, complete_count }: DeviceProject): string {
  if (item_count === 0) return "No templates attached";
  return complete_count === item_count ? "Nothing left" : `${item_count - complete_count} to go`;
}

export function ProjectProgressBar({ project }: ProjectProgressBarProps) {
  const title = `${project.complete_count} of ${project.item_count} done`;

  return (
    <ActionBar>
      <CompletionRing
        size={52}
        showsPercent
        progress={project.complete_count / Math.max(project.item_count, 1)}
        accessibilityLabel="Project progress"
      />
      <View style={styles.titles}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {describeRemainingWork(project)}
        </AppText>
      </View>
      <NextActionButton project={project} />
    </ActionBar>
  );
}

/** The action that moves the project to its next status. */
function NextActionButton({ project }: ProjectProgressBarProps) {
  const navigation = useNavigation();
  const isAuthor = useAppSelector(selectIsAuthor);
  const params = { projectId: project.id };
  const canSubmit = isProjectEditable(project) && project.is_assigned;

  if (isAuthor && project.status === "draft") {
    return (
      <AppButton
        label="Assign"
        icon="users"
        onPress={() => navigation.navigate("Assign", params)}
      />
    );
  }
  if (canSubmit) {
    return (
      <AppButton label="Submit" icon="send" onPress={() => navigation.navigate("Submit", params)} />
    );
  }
  if (isAuthor) {
    return (
      <AppButton label="Review" icon="eye" onPress={() => navigation.navigate("Review", params)} />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
