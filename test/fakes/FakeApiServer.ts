import { randomUUID } from "node:crypto";

import type { Account, ResponseContent } from "@/domain/entities";

import { ACCOUNT_ROUTES, readToken } from "./accountRoutes";
import { AUTHOR_ROUTES } from "./authorRoutes";
import { createJsonResponse, type FakeRoutes } from "./fakeRoute";
import { advanceTimestamp, FakeApiError, FakeState, type FakeProject } from "./fakeState";
import { PHOTO_ROUTES } from "./photoRoutes";
import { PULL_ROUTES } from "./pullRoutes";
import { PUSH_ROUTES } from "./pushRoute";
import type { FirstAuthor, SeedServer } from "../support/seed/SeedServer";
import { TestOrganisation } from "../support/seed/TestOrganisation";

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const ROUTES: FakeRoutes = {
  ...ACCOUNT_ROUTES,
  ...AUTHOR_ROUTES,
  ...PHOTO_ROUTES,
  ...PULL_ROUTES,
  ...PUSH_ROUTES,
};

/** forward() lets the fake handle the request. Throwing makes fetch reject. */
type Interceptor = (
  request: Request,
  forward: () => Promise<Response>,
) => Response | Promise<Response>;

/** The API in memory, as a fetch function. test/contract checks that it behaves as the server does. */
export class FakeApiServer implements SeedServer {
  readonly apiUrl = "http://api.plenum.test";
  /** The route of each request so far, such as "GET /projects/:id/bundle". */
  readonly requestedRoutes: string[] = [];
  readonly mailbox = {
    waitForSignInCode: async (email: string) => this.state.signInCodesByEmail.get(email)!,
  };
  private readonly state = new FakeState();
  private readonly interceptorsByRoute = new Map<string, Interceptor>();

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input as RequestInfo, init);
    if (request.signal.aborted) throw new Error("The request was aborted");
    const route = `${request.method} ${new URL(request.url).pathname.replace(UUID_PATTERN, ":id")}`;
    this.requestedRoutes.push(route);
    const forward = () => this.createReply(route, request.clone() as Request);
    const interceptor = this.interceptorsByRoute.get(route);
    return interceptor ? interceptor(request.clone() as Request, forward) : forward();
  };

  createOrganisation(name?: string): Promise<TestOrganisation> {
    return TestOrganisation.create(this, name);
  }

  async createFirstAuthor(author: FirstAuthor): Promise<void> {
    const id = randomUUID();
    this.state.usersById.set(id, { ...author, id, role: "author", org_id: randomUUID() });
  }

  /** The next response that is pushed finds that user has just saved content for the same step. */
  forceConflict(user: Account, content: Partial<ResponseContent>): void {
    this.state.forcedConflict = { user, content };
  }

  /** Handles route, which the fake need not know, until the returned function is called. */
  intercept(route: string, interceptor: Interceptor): () => void {
    this.interceptorsByRoute.set(route, interceptor);
    return () => void this.interceptorsByRoute.delete(route);
  }

  /** Stands in for the review actions: Return, Mark complete and Reopen. */
  updateProject(projectId: string, changes: Partial<FakeProject["summary"]>): void {
    const project = this.state.projectsById.get(projectId)!;
    Object.assign(project.summary, changes);
    advanceTimestamp(project);
  }

  expireToken(token: string): void {
    this.state.userIdsByToken.delete(token);
  }

  setPageRecordCount(recordCount: number): void {
    this.state.pageRecordCount = recordCount;
  }

  private async createReply(route: string, request: Request): Promise<Response> {
    try {
      const result = await this.callHandler(route, request);
      if (result instanceof Response) return result;
      return result ? createJsonResponse(result) : new Response(null, { status: 204 });
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return createJsonResponse({ error: error.describe() }, error.status);
    }
  }

  private callHandler(routeName: string, request: Request): unknown {
    const route = ROUTES[routeName];
    if (!route) throw new FakeApiError(404, "not_found");
    const { state } = this;
    const url = new URL(request.url);
    const pathIds = url.pathname.match(UUID_PATTERN) ?? [];
    const fakeRequest = { state, request, pathIds, query: url.searchParams };
    if (route.access === "public") return route.handle(fakeRequest);

    const user = state.usersById.get(state.userIdsByToken.get(readToken(request)) ?? "");
    if (!user) throw new FakeApiError(401, "unauthenticated");
    if (route.access === "author" && user.role !== "author")
      throw new FakeApiError(403, "forbidden");
    return route.handle({ ...fakeRequest, user });
  }
}
