import type { ReviewPage } from "@/store/review/reviewApi";
import { FakeApiServer } from "@test/fakes/FakeApiServer";
import { createJsonResponse } from "@test/fakes/fakeRoute";

import { renderApp } from "./renderApp";
import { createTestAdapters } from "../device/testAdapters";
import { getSession } from "../seed/TestUser";

export const REVIEW_ROUTE = "GET /projects/:id/review";

const EMPTY_COUNTS: ReviewPage["counts"] = {
  item_count: 0,
  incomplete_item_count: 0,
  passed_count: 0,
  flagged_count: 0,
  na_count: 0,
  open_deficiency_count: 0,
  corrected_deficiency_count: 0,
  late_count: 0,
  deleted_subtree_count: 0,
  deleted_response_count: 0,
};

interface PageOverrides extends Partial<Pick<ReviewPage, "items" | "next_cursor">> {
  project?: Partial<ReviewPage["project"]>;
  counts?: Partial<ReviewPage["counts"]>;
}

/** Opens Review of a submitted project. getPage answers each request for a page. */
export async function renderReview(getPage: (query: URLSearchParams) => PageOverrides) {
  const server = new FakeApiServer();
  const organisation = await server.createOrganisation();
  const { project } = await (await organisation.createProject()).getRecords();
  server.intercept(REVIEW_ROUTE, async (request) => {
    const overrides = getPage(new URL(request.url).searchParams);
    const page: ReviewPage = {
      items: [],
      next_cursor: null,
      ...overrides,
      project: { ...project, status: "submitted", ...overrides.project },
      counts: { ...EMPTY_COUNTS, ...overrides.counts },
    };
    return createJsonResponse(page);
  });

  const adapters = createTestAdapters({ fetch: server.fetch });
  const { navigate } = await renderApp({ adapters, session: getSession(organisation.author) });
  await navigate("Review", { projectId: project.id });

  /** Answers route with reply, and returns the list that collects the bodies of its requests. */
  function stubRoute(route: string, reply: object, status = 200): unknown[] {
    const bodies: unknown[] = [];
    server.intercept(route, async (request) => {
      bodies.push(JSON.parse((await request.text()) || "null"));
      return createJsonResponse(reply, status);
    });
    return bodies;
  }

  return { server, adapters, projectId: project.id, stubRoute };
}
