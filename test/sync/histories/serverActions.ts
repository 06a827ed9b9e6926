// An author's direct calls, which need a connection.
import { buildNumberStep, type History } from "./History";

export async function changeAssignees({ random, project, environment }: History) {
  await project.assign(environment.technicians.filter(() => random.drawBoolean(60)));
}

/** The next version keeps the first step and replaces the second. */
export async function updateTemplate({ project, templates, environment }: History) {
  const { status } = (await project.getRecords()).project;
  if (status === "submitted" || status === "complete") return;
  const template = templates[0]!;
  const { label, step_key } = template.latest_version.steps[0]!;
  const steps = [{ ...buildNumberStep(label), step_key }, buildNumberStep("Velocity")];
  templates[0] = await environment.organisation.saveTemplateVersion(template, steps);
  await project.updateTemplate(templates[0]);
}

export async function reopenProject({ project, environment }: History) {
  if ((await project.getRecords()).project.status !== "complete") return;
  const params = { path: { project_id: project.id } };
  await environment.organisation.author.api.POST("/projects/{project_id}/reopen", { params });
}

export async function reviewProject(history: History) {
  const { random, project, environment } = history;
  const { api } = environment.organisation.author;
  const { status, version } = (await project.getRecords()).project;
  const params = { path: { project_id: project.id } };
  if (status !== "submitted") {
    await reopenProject(history);
  } else if (random.drawBoolean(60)) {
    await api.POST("/projects/{project_id}/complete", {
      params,
      body: { reviewed_version: version },
    });
  } else {
    await api.POST("/projects/{project_id}/return", { params, body: { comment: "Recheck" } });
  }
}
