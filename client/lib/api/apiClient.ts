import createClient, { type Client } from "openapi-fetch";

import type { FileTransfer } from "@/lib/device/adapters";

import { ApiError, createReplyError } from "./apiError";
import { runWithTimeout } from "./requestTimeout";
import type { paths } from "./schema.generated";

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  token: string | null;
}

export type ApiCall<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface ApiClient {
  /** Resolves to the reply's data, and rejects with ApiError. The timeout includes the body. */
  request<Data>(call: ApiCall<Data>, signal?: AbortSignal): Promise<Data>;
  /** The arguments for FileStorage.upload and FileStorage.download. */
  getFileTransfer(path: string, signal: AbortSignal): FileTransfer;
}

export function createApiClient({ apiUrl, fetch, token }: ApiClientOptions): ApiClient {
  const baseUrl = apiUrl.replace(/\/$/, "");
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

  async function sendRequest<Data>(call: ApiCall<Data>, signal: AbortSignal): Promise<Data> {
    const client = createClient<paths>({
      baseUrl,
      headers,
      fetch: (request) => fetch(request, { signal }),
    });
    const { data, error, response } = await call(client);
    if (!response.ok) throw createReplyError(response.status, error);
    // If the connection drops after the headers, Android's fetch resolves with an empty body.
    if (data === undefined && response.status !== 204) throw new ApiError("unexpected_reply");
    return data as Data;
  }

  return {
    request: (call, parentSignal) =>
      runWithTimeout((signal) => sendRequest(call, signal), parentSignal),
    getFileTransfer: (path, signal) => ({ url: baseUrl + path, headers, signal }),
  };
}
