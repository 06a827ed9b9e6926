import { screen } from "@testing-library/react-native";

import type { ResponseContent, Role } from "@/domain/entities";
import { FakeApiServer } from "@test/fakes/FakeApiServer";

import { renderSignedIn } from "./renderSignedIn";
import { pressButton } from "./screenActions";
import { AIRFLOW_STEP, type StepOptions } from "../seed/TestOrganisation";
import { getStep } from "../seed/TestProject";

export const FIXED_AIRFLOW_STEP: StepOptions = {
  ...AIRFLOW_STEP,
  design_source: "fixed",
  design_fixed: 500,
};

interface TestRunOptions {
  steps?: StepOptions[];
  /** The synced responses of SD-1, keyed by step label. */
  responses?: Record<string, Partial<ResponseContent>>;
  highlightedStepLabel?: string;
  role?: Role;
}

/** Downloads a project with SD-1, a node without a template and SD-2, and opens SD-1's Test Run. */
export async function renderTestRun({
  steps = [FIXED_AIRFLOW_STEP],
  responses = {},
  highlightedStepLabel,
  role,
}: TestRunOptions = {}) {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const user = await organisation.createUser({ role });
  const template = await organisation.createTemplate({ steps });
  const project = await organisation.createProject({ assignees: [user] });
  const parent = await project.addNode({ name: "AHU-1" });
  const node = await project.addNode({ parent, name: "SD-1", template });
  const nodeWithoutTemplate = await project.addNode({ parent, name: "VAV-1" });
  await project.addNode({ parent, name: "SD-2", template });
  for (const [stepLabel, content] of Object.entries(responses)) {
    await project.saveResponse(user, node, stepLabel, content);
  }

  const app = await renderSignedIn(server, user, project.id);
  await app.navigate("TestRun", {
    projectId: project.id,
    nodeId: node.id,
    highlightedStepKey: highlightedStepLabel && getStep(template, highlightedStepLabel).step_key,
  });
  await screen.findAllByTestId(/^step-/, undefined, { timeout: 10_000 });

  /** Syncs, and resolves to the server's response for that step of SD-1. */
  async function getSyncedResponse(stepLabel: string) {
    await app.runSync();
    const { step_key } = getStep(template, stepLabel);
    const records = await project.getRecords();
    return records.responses.find((record) => record.step_key === step_key);
  }

  const { author } = organisation;
  return { ...app, server, author, project, node, nodeWithoutTemplate, getSyncedResponse };
}

export async function selectStepMenuAction(stepLabel: string, actionLabel: string): Promise<void> {
  await pressButton(`More actions for ${stepLabel}`);
  await pressButton(actionLabel);
}
