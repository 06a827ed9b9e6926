import type { Account } from "@/domain/entities";

import type { FakeState } from "./fakeState";

export interface FakeRequest {
  state: FakeState;
  request: Request;
  /** The id segments of the path, in order. */
  pathIds: string[];
  query: URLSearchParams;
}

export interface AuthenticatedRequest extends FakeRequest {
  user: Account;
}

/** A handler returns a Response, the JSON body of a 200, or nothing for a 204. */
type FakeRoute =
  | { access: "public"; handle(request: FakeRequest): unknown }
  | { access: "user" | "author"; handle(request: AuthenticatedRequest): unknown };

/** Keyed by method and path, with ":id" for each UUID: "GET /projects/:id/bundle". */
export type FakeRoutes = Record<string, FakeRoute>;

export function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(status: number, code: string, details = {}): Response {
  return createJsonResponse({ error: { code, message: "", details } }, status);
}
