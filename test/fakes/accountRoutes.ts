import { randomInt, randomUUID } from "node:crypto";

import type { Account } from "@/domain/entities";

import {
  createJsonResponse,
  type AuthenticatedRequest,
  type FakeRequest,
  type FakeRoutes,
} from "./fakeRoute";
import { FakeApiError, type FakeState } from "./fakeState";

export function readToken(request: Request): string {
  return request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
}

function findUser(state: FakeState, email: string): Account | undefined {
  return [...state.usersById.values()].find((user) => user.email === email.trim().toLowerCase());
}

async function requestSignInCode({ state, request }: FakeRequest) {
  const user = findUser(state, (await request.json()).email);
  if (user) state.signInCodesByEmail.set(user.email, String(randomInt(100_000, 1_000_000)));
  return createJsonResponse({ expires_in_seconds: 600 }, 202);
}

async function verifySignInCode({ state, request }: FakeRequest) {
  const { email, code } = await request.json();
  const account = findUser(state, email);
  if (!account || state.signInCodesByEmail.get(account.email) !== code) {
    throw new FakeApiError(400, "invalid_code");
  }
  state.signInCodesByEmail.delete(account.email);
  const token = randomUUID();
  state.userIdsByToken.set(token, account.id);
  return { token, account };
}

function endSession({ state, request }: AuthenticatedRequest) {
  state.userIdsByToken.delete(readToken(request));
}

async function inviteMember({ state, request, user }: AuthenticatedRequest) {
  const { email, display_name, role } = await request.json();
  const member = { id: randomUUID(), email, display_name, role };
  state.usersById.set(member.id, { ...user, ...member });
  return createJsonResponse({ ...member, active: true }, 201);
}

function listMembers({ state, user }: AuthenticatedRequest) {
  const members = [...state.usersById.values()]
    .filter((member) => member.org_id === user.org_id)
    .map(({ id, email, display_name, role }) => ({ id, email, display_name, role, active: true }));
  return { members };
}

export const ACCOUNT_ROUTES: FakeRoutes = {
  "POST /auth/request": { access: "public", handle: requestSignInCode },
  "POST /auth/verify": { access: "public", handle: verifySignInCode },
  "POST /auth/sign-out": { access: "user", handle: endSession },
  "GET /team": { access: "author", handle: listMembers },
  "POST /team": { access: "author", handle: inviteMember },
};
