import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import {
  ActionBar,
  AppButton,
  DetailHeader,
  EmptyListMessage,
  FormScrollView,
  InlineNotice,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  StatTile,
  StatTileCard,
} from "@/components";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useFocusedDeviceQuery } from "@/hooks/useFocusedDeviceQuery";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { describeError } from "@/lib/api/errorMessages";
import type { DeviceProject } from "@/lib/database";
import type { AppScreenProps } from "@/navigation/routes";
import { OpenProjectGate } from "@/screens/shared/project/OpenProjectGate";
import { selectIsOnline } from "@/store/device";
import { loadMissingSteps } from "@/store/openProject/missingSteps";
import { selectProject } from "@/store/projects/projectsSlice";
import { submitProject } from "@/store/projects/statusThunks";

import { MissingStepList } from "./MissingStepList";

export function SubmitScreen({ route }: AppScreenProps<"Submit">) {
  const { projectId } = route.params;
  const project = useFocusedSelector((state) => selectProject(state, projectId));

  return (
    <OpenProjectGate projectId={projectId} title="Submit">
      {project && <SubmitCheck project={project} />}
    </OpenProjectGate>
  );
}

function SubmitCheck({ project }: { project: DeviceProject }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { data: missingSteps, failure, reload } = useFocusedDeviceQuery(loadMissingSteps);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isReady = missingSteps?.totalCount === 0 && !project.has_plan_update;

  async function handleSubmit() {
    setIsSubmitting(true);
    try {
      await dispatch(submitProject(project.id));
      navigation.goBack();
    } catch (error) {
      setIsSubmitting(false);
      showError(error);
    }
  }

  function renderBody() {
    if (project.has_plan_update) {
      return (
        <EmptyListMessage
          icon="download-cloud"
          title="Update the plan first"
          message="The project is reviewed against its latest steps, so accept the update before you submit."
          action={{
            label: "See changes",
            onPress: () => navigation.navigate("PlanUpdate", { projectId: project.id }),
          }}
        />
      );
    }
    if (failure) {
      return (
        <RetryMessage
          title="The check didn’t finish"
          message={describeError(failure)}
          onRetry={reload}
        />
      );
    }
    if (!missingSteps) return <LoadingSkeleton accessibilityLabel="Checking required steps" />;
    if (!isReady) return <MissingStepList projectId={project.id} missingSteps={missingSteps} />;
    return <SubmitSummary project={project} />;
  }

  return (
    <ScreenLayout
      header={
        <DetailHeader title="Submit" subtitle={project.name} onLeadingPress={navigation.goBack} />
      }
      footer={
        <ActionBar>
          <AppButton
            label="Submit project"
            icon="send"
            disabled={!isReady}
            isLoading={isSubmitting}
            onPress={handleSubmit}
            isStretched
          />
        </ActionBar>
      }
    >
      {renderBody()}
    </ScreenLayout>
  );
}

function SubmitSummary({ project }: { project: DeviceProject }) {
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <FormScrollView>
      <EmptyListMessage
        isInline
        icon="check-circle"
        tone="success"
        title="Ready to submit"
        message="Every required step is answered. Readings are locked once you submit."
      />
      <StatTileCard>
        <StatTile label="Items done" value={project.complete_count} tone="success" />
        <StatTile
          label="Flagged"
          value={project.flagged_count}
          tone={project.flagged_count > 0 ? "danger" : "neutral"}
        />
        <StatTile
          label="Deficiencies"
          value={project.open_deficiency_count}
          tone={project.open_deficiency_count > 0 ? "warning" : "neutral"}
        />
      </StatTileCard>
      {project.conflict_count + project.failed_count > 0 && (
        <InlineNotice
          tone="warning"
          message="Submit waits until you settle this project’s conflicts and failed changes on the Sync tab."
        />
      )}
      {!isOnline && (
        <InlineNotice
          tone="warning"
          icon="cloud-off"
          message="You’re offline. Submit is queued and goes out at the next sync."
        />
      )}
    </FormScrollView>
  );
}
