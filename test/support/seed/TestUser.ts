import createClient, { type Client } from "openapi-fetch";

import type { Account } from "@/domain/entities";
import type { paths } from "@/lib/api/schema.generated";

import type { SeedServer } from "./SeedServer";

export interface TestUser extends Account {
  token: string;
  /** Throws unless the status is 2xx. */
  api: Client<paths>;
}

function createApi(server: SeedServer, token?: string): Client<paths> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const api = createClient<paths>({ baseUrl: server.apiUrl, fetch: server.fetch, headers });
  api.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return api;
}

/** Signs in through the API, with the code from the mailbox. */
export async function signInUser(server: SeedServer, email: string): Promise<TestUser> {
  const publicApi = createApi(server);
  await publicApi.POST("/auth/request", { body: { email } });
  const code = await server.mailbox.waitForSignInCode(email);
  const { data } = await publicApi.POST("/auth/verify", { body: { email, code } });
  const { account, token } = data!;
  return { ...account, token, api: createApi(server, token) };
}

export function getSession({ token, api: _api, ...account }: TestUser) {
  return { token, account };
}
