import { AIRFLOW_STEP, type TestOrganisation } from "./TestOrganisation";
import type { TestUser } from "./TestUser";

/** One system whose three outlets have a design airflow of 500 CFM ±10% and no readings. */
export async function seedThreeOutlets(organisation: TestOrganisation, technician: TestUser) {
  const template = await organisation.createTemplate({ steps: [AIRFLOW_STEP] });
  const project = await organisation.createProject({ assignees: [technician] });
  const system = await project.addNode({ name: "AHU-1 supply air" });
  const outlets = await project.addNodes(
    ["SD-1", "SD-2", "SD-3"].map((tag) => ({
      parent: system,
      name: "Supply diffuser",
      tag,
      template,
      designValues: { Airflow: 500 },
    })),
  );

  /** Saves one airflow for each outlet, in order. */
  function saveAirflows(...airflows: number[]) {
    return project.saveResponses(
      technician,
      airflows.map((value_num, index) => ({
        node: outlets[index]!,
        stepLabel: "Airflow",
        value_num,
      })),
    );
  }

  return { template, project, system, outlets, saveAirflows };
}
