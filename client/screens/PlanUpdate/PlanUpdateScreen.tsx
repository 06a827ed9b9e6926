import { useMemo, useState } from "react";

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
  useToast,
} from "@/components";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useDeviceQuery } from "@/hooks/useDeviceQuery";
import { useErrorToast } from "@/hooks/useErrorToast";
import { describeError } from "@/lib/api/errorMessages";
import type { PlanUpdate } from "@/lib/database";
import type { AppScreenProps } from "@/navigation/routes";
import { TemplateChangeList } from "@/screens/shared/templates/TemplateChangeList";
import { selectProject } from "@/store/projects/projectsSlice";
import { confirmPlanUpdates, loadPlanUpdates } from "@/store/projects/statusThunks";

export function PlanUpdateScreen({ navigation, route }: AppScreenProps<"PlanUpdate">) {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const projectName = useAppSelector((state) => selectProject(state, projectId)?.name);
  const query = useMemo(() => loadPlanUpdates(projectId), [projectId]);
  const { data: updates, failure, reload } = useDeviceQuery(query);
  const [isUpdating, setIsUpdating] = useState(false);

  async function handleConfirm(shownUpdates: PlanUpdate[]) {
    setIsUpdating(true);
    try {
      await dispatch(confirmPlanUpdates(projectId, shownUpdates));
      navigation.goBack();
      showToast({ tone: "success", message: "Plan updated" });
    } catch (error) {
      setIsUpdating(false);
      showError(error);
    }
  }

  function renderBody() {
    if (failure) {
      return (
        <RetryMessage
          title="The changes didn’t load"
          message={describeError(failure)}
          onRetry={reload}
        />
      );
    }
    if (!updates) return <LoadingSkeleton accessibilityLabel="Loading the changes" />;
    if (updates.length === 0) {
      return (
        <EmptyListMessage
          icon="check-circle"
          tone="success"
          title="Your plan is up to date"
          message="Close this screen to carry on."
        />
      );
    }
    return (
      <FormScrollView>
        <InlineNotice icon="shield" message="Updating deletes none of your readings." />
        {updates.map((update) => (
          <TemplateChangeList key={update.next.id} update={update} />
        ))}
      </FormScrollView>
    );
  }

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title="Plan update"
          subtitle={projectName}
          leading="close"
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        updates &&
        updates.length > 0 && (
          <ActionBar>
            <AppButton label="Not now" variant="neutral" onPress={navigation.goBack} isStretched />
            <AppButton
              label="Update plan"
              isLoading={isUpdating}
              onPress={() => handleConfirm(updates)}
              isStretched
            />
          </ActionBar>
        )
      }
    >
      {renderBody()}
    </ScreenLayout>
  );
}
