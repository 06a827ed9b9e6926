import { act } from "@testing-library/react-native";

import type { ResponseEdit } from "@/lib/database";
import { attachPhoto, saveResponses } from "@/store/openProject/editThunks";
import { openProject } from "@/store/openProject/loadThunks";
import { FakeApiServer } from "@test/fakes/FakeApiServer";

import { renderSignedIn } from "./renderSignedIn";
import { getStep, type TestNode } from "../seed/TestProject";

/** Shows the Sync tab of a technician who has downloaded a project with the items SD-1 and SD-2. */
export async function renderSyncScreen() {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const technician = await organisation.createUser();
  const template = await organisation.createTemplate();
  const project = await organisation.createProject({ assignees: [technician] });
  const fields = { kind: "equipment", template, designValues: { Airflow: 500 } } as const;
  const firstItem = await project.addNode({ name: "SD-1", ...fields });
  const secondItem = await project.addNode({ name: "SD-2", ...fields });

  const { store, adapters, navigate, runSync } = await renderSignedIn(
    server,
    technician,
    project.id,
  );
  await act(() => store.dispatch(openProject(project.id)));
  await navigate("Tabs", { screen: "Sync" });

  const getTarget = (node: TestNode) => ({
    nodeId: node.id,
    step: getStep(template, "Airflow"),
    baseRev: null,
  });

  /** Runs edit while another tab is shown, as a user's edits are. */
  async function editOnOtherScreen(edit: () => Promise<unknown>) {
    await navigate("Tabs", { screen: "Projects" });
    await act(edit);
    await navigate("Tabs", { screen: "Sync" });
  }

  return {
    server,
    organisation,
    technician,
    project,
    firstItem,
    secondItem,
    adapters,
    store,
    runSync,
    saveResponse: (node: TestNode, changes: ResponseEdit["changes"]) =>
      editOnOtherScreen(() =>
        store.dispatch(saveResponses([{ ...getTarget(node), changes, entryMethod: "typed" }])),
      ),
    takePhoto: (node: TestNode) =>
      editOnOtherScreen(() =>
        store.dispatch(attachPhoto(getTarget(node), adapters.files.createCapturedPhoto())),
      ),
  };
}
