import type { TestProject } from "@test/support/seed/TestProject";
import type { TestUser } from "@test/support/seed/TestUser";

/** Reads every page of the project straight from the API, without the app's code. */
export async function fetchServerRecords(author: TestUser, project: TestProject) {
  let page = await project.getRecords();
  const { nodes, responses } = page;
  while (page.has_more) {
    const query = { project_id: project.id, since: page.cursor };
    page = (await author.api.GET("/sync/pull", { params: { query } })).data!;
    nodes.push(...page.nodes);
    responses.push(...page.responses);
  }
  return { nodes, responses };
}
