import { Fragment, useState } from "react";

import {
  AppText,
  DetailHeader,
  DividerLine,
  EmptyListMessage,
  FormScrollView,
  InlineNotice,
  ListRow,
  LoadingSkeleton,
  RetryMessage,
  ScreenLayout,
  StatusChip,
  SurfaceCard,
} from "@/components";
import { useAppSelector } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { selectIsOnline } from "@/store/device";
import { selectProject } from "@/store/projects/projectsSlice";
import { useListProjectTemplatesQuery, type ProjectTemplate } from "@/store/templates/templatesApi";

import { VersionUpdateSheet } from "./VersionUpdateSheet";

export function ProjectTemplatesScreen({ navigation, route }: AppScreenProps<"ProjectTemplates">) {
  const { projectId } = route.params;
  const isOnline = useAppSelector(selectIsOnline);
  const project = useAppSelector((state) => selectProject(state, projectId));
  const { data, error, isFetching, refetch } = useListProjectTemplatesQuery(projectId);
  const [openTemplateId, setOpenTemplateId] = useState<string | null>(null);
  const openTemplate = data?.templates.find(
    (entry) => entry.latest_version.template_id === openTemplateId,
  );
  const isLocked = project?.status === "submitted" || project?.status === "complete";

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title="Template versions"
          subtitle={project?.name}
          onLeadingPress={navigation.goBack}
        />
      }
    >
      {!data && !error && <LoadingSkeleton accessibilityLabel="Loading template versions" />}
      {!data && error && (
        <RetryMessage
          title="The versions didn’t load"
          message={describeError(error)}
          isOffline={!isOnline}
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
      {data?.templates.length === 0 && (
        <EmptyListMessage
          icon="clipboard"
          title="No templates in use"
          message="Attach a template to this project’s equipment, and its version appears here."
        />
      )}
      {data && data.templates.length > 0 && (
        <FormScrollView>
          <AppText variant="secondary" color="textMuted">
            A project keeps its version of each template until you update it. Open a template that
            has an update to see what changes.
          </AppText>
          {isLocked && (
            <InlineNotice
              tone="neutral"
              icon="lock"
              message="Return or reopen this project from Review to update its versions."
            />
          )}
          {project?.has_plan_update && (
            <InlineNotice
              message="This device still has an earlier version."
              action={{
                label: "Review update",
                onPress: () => navigation.navigate("PlanUpdate", { projectId }),
              }}
            />
          )}
          <SurfaceCard isFlush>
            {data.templates.map((entry, index) => (
              <Fragment key={entry.latest_version.template_id}>
                {index > 0 && <DividerLine />}
                <ProjectTemplateRow
                  entry={entry}
                  onOpen={() => setOpenTemplateId(entry.latest_version.template_id)}
                />
              </Fragment>
            ))}
          </SurfaceCard>
        </FormScrollView>
      )}
      {openTemplate && (
        <VersionUpdateSheet
          projectId={projectId}
          entry={openTemplate}
          isLocked={isLocked}
          onClose={() => setOpenTemplateId(null)}
        />
      )}
    </ScreenLayout>
  );
}

interface ProjectTemplateRowProps {
  entry: ProjectTemplate;
  onOpen(): void;
}

function ProjectTemplateRow({ entry, onOpen }: ProjectTemplateRowProps) {
  const { current_version: current, latest_version: latest, archived } = entry;
  const isOutdated = current.id !== latest.id;
  const status = isOutdated ? `Version ${latest.number} available` : "Latest";
  const subtitle = `Version ${current.number}${archived ? " · archived" : ""}`;
  return (
    <ListRow
      icon="clipboard"
      title={latest.template_name}
      subtitle={subtitle}
      accessibilityLabel={`${latest.template_name}, ${subtitle}, ${status}`}
      trailing={
        isOutdated ? (
          <StatusChip label={`Version ${latest.number}`} tone="warning" icon="arrow-up" />
        ) : (
          <StatusChip label={status} tone="success" icon="check" />
        )
      }
      onPress={isOutdated ? onOpen : undefined}
    />
  );
}
