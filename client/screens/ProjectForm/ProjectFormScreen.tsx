import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import {
  ActionBar,
  AppButton,
  ConnectivityNotice,
  DetailHeader,
  FormScrollView,
  InlineNotice,
  KeyboardBar,
  ScreenLayout,
  useToast,
} from "@/components";
import { useAppDispatch, useAppSelector, useAppStore } from "@/hooks/useAppStore";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { describeError } from "@/lib/api/errorMessages";
import type { AppScreenProps } from "@/navigation/routes";
import { createUuid } from "@/store/adapterThunks";
import { selectIsOnline } from "@/store/device";
import { useCreateProjectMutation, useUpdateProjectMutation } from "@/store/projects/projectsApi";
import { selectProject } from "@/store/projects/projectsSlice";
import { startDownload } from "@/store/sync/syncThunks";

import { ProjectFields } from "./ProjectFields";
import { projectFormSchema, type ProjectFormValues } from "./projectFormSchema";

export function ProjectFormScreen({ navigation, route }: AppScreenProps<"ProjectForm">) {
  const { projectId } = route.params;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const project = useAppSelector((state) => selectProject(state, projectId ?? null));
  // Every attempt sends the same id, so a retry after a lost reply creates no second project.
  const [newProjectId] = useState(() => dispatch(createUuid()));
  const [createProject, creation] = useCreateProjectMutation();
  const [updateProject, update] = useUpdateProjectMutation();
  const form = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: project?.name ?? "",
      site: project?.site ?? "",
      work_type: project?.work_type ?? "tab",
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { allowLeaving } = useLeaveConfirmation(isDirty);
  const error = creation.error ?? update.error;

  async function saveNewProject(values: ProjectFormValues) {
    const { data: created } = await createProject({ id: newProjectId, ...values });
    if (!created) return;
    allowLeaving();
    await dispatch(startDownload(created.id));
    showToast({ message: "Project created" });
    if (!navigation.isFocused()) return;
    const isDownloaded =
      selectProject(store.getState(), created.id)?.download_state === "downloaded";
    if (isDownloaded) navigation.replace("ProjectTree", { projectId: created.id });
    else navigation.goBack();
  }

  async function saveChanges(id: string, values: ProjectFormValues) {
    const { data: updated } = await updateProject({ projectId: id, body: values });
    if (!updated) return;
    allowLeaving();
    showToast({ message: "Project saved" });
    if (navigation.isFocused()) navigation.goBack();
  }

  const handleSave = form.handleSubmit((values) =>
    projectId ? saveChanges(projectId, values) : saveNewProject(values),
  );

  return (
    <ScreenLayout
      header={
        <DetailHeader
          title={projectId ? "Edit project" : "New project"}
          subtitle={project?.name}
          leading="close"
          onLeadingPress={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <ActionBar
            above={
              error && (
                <InlineNotice tone="danger" title="Not saved" message={describeError(error)} />
              )
            }
          >
            <AppButton
              label={projectId ? "Save changes" : "Create project"}
              isLoading={isSubmitting}
              onPress={() => handleSave()}
              isStretched
            />
          </ActionBar>
          <KeyboardBar />
        </>
      }
    >
      <FormScrollView>
        <ConnectivityNotice
          isOnline={isOnline}
          message="Saving a project needs a connection. What you type stays here."
        />
        <ProjectFields control={form.control} onNameSubmitted={() => form.setFocus("site")} />
        {!projectId && (
          <InlineNotice message="A project starts as a draft. Add its equipment next, then assign technicians." />
        )}
      </FormScrollView>
    </ScreenLayout>
  );
}
