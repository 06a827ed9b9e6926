import { z } from "zod";

import { createApiClient, type ApiCall } from "@/lib/api/apiClient";
import { ApiError, readFileReply } from "@/lib/api/apiError";
import { runWithTimeout } from "@/lib/api/requestTimeout";
import type { components } from "@/lib/api/schema.generated";
import type { PhotoSize } from "@/lib/database/filePaths";
import type { Refusal } from "@/lib/database/types";

import type { SyncContext } from "./types";

type Schemas = components["schemas"];
export type PushItem = Schemas["PushRequest"]["items"][number];
/** The device also makes an error result itself, when a request of one item is refused. */
export type PushResult =
  Schemas["PushReply"]["results"][number] | { id: string; status: "error"; error: Refusal };
export type PushReply = Pick<Schemas["PushReply"], "users"> & { results: PushResult[] };
export type RecordPage = Schemas["RecordPage"];

// These check only that a reply comes from the API: JSON from a captive portal must not be read
// as an empty project list or as an acknowledgement.
const arraySchema = z.custom(Array.isArray);
const projectListShape = z.object({ account: z.object({ id: z.string() }), projects: arraySchema });
const recordPageShape = z.object({
  cursor: z.string(),
  nodes: arraySchema,
  responses: arraySchema,
});
const catalogueShape = z.object({ templates: arraySchema });
const pushReplyShape = z.object({ results: arraySchema, users: arraySchema });
const photoReplyShape = z.object({ id: z.string() });
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function requireShape<Data>(shape: z.ZodType, data: Data): Data {
  if (!shape.safeParse(data).success) throw new ApiError("unexpected_reply");
  return data;
}

/** The server stores each photo as a JPEG. A download is cached, so a wrong one would stay. */
function requireJpeg(bytes: Uint8Array): void {
  const isJpeg = JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (!isJpeg) throw new ApiError("unexpected_reply");
}

function createApi({ adapters, token }: SyncContext) {
  return createApiClient({ apiUrl: adapters.apiUrl, fetch: adapters.fetch, token });
}

async function requestJson<Data>(context: SyncContext, shape: z.ZodType, call: ApiCall<Data>) {
  return requireShape(shape, await createApi(context).request(call, context.signal));
}

export function fetchProjectList(context: SyncContext) {
  return requestJson(context, projectListShape, (client) => client.GET("/projects"));
}

export function fetchCatalogue(context: SyncContext) {
  return requestJson(context, catalogueShape, (client) => client.GET("/templates"));
}

export function fetchBundle(context: SyncContext, project_id: string, device_id: string) {
  const params = { path: { project_id }, query: { device_id } };
  return requestJson(context, recordPageShape, (client) =>
    client.GET("/projects/{project_id}/bundle", { params }),
  );
}

/** Counting is linear in the remaining records, so only the first page of a series asks for it. */
export function fetchChanges(
  context: SyncContext,
  project_id: string,
  since: string,
  count_remaining: boolean,
) {
  const params = { query: { project_id, since, count_remaining } };
  return requestJson(context, recordPageShape, (client) => client.GET("/sync/pull", { params }));
}

export async function sendPushItems(context: SyncContext, device_id: string, items: PushItem[]) {
  const reply = await requestJson(context, pushReplyShape, (client) =>
    client.POST("/sync/push", { body: { device_id, items } }),
  );
  const answeredIds = new Set(reply.results.map((result) => result.id));
  if (!items.every((item) => answeredIds.has(item.id))) throw new ApiError("unexpected_reply");
  return reply;
}

export async function sendRelease(context: SyncContext, project_id: string, device_id: string) {
  const params = { path: { project_id, device_id } };
  // The reply is a 204, so any body comes from something other than the API.
  await requestJson(context, z.undefined(), (client) =>
    client.DELETE("/projects/{project_id}/downloads/{device_id}", { params }),
  );
}

export async function sendPhoto(
  context: SyncContext,
  uri: string,
  fields: { id: string; device_id: string },
) {
  const reply = await runWithTimeout((signal, restartTimeout) => {
    const transfer = createApi(context).getFileTransfer("/photos", signal);
    return context.adapters.files.upload({ ...transfer, uri, fields, onProgress: restartTimeout });
  }, context.signal);
  requireShape(photoReplyShape, readFileReply(reply));
}

export function fetchPhoto(context: SyncContext, photoId: string, size: PhotoSize, path: string) {
  return runWithTimeout((signal) => {
    const transfer = createApi(context).getFileTransfer(`/photos/${photoId}?size=${size}`, signal);
    return context.adapters.files.download({ ...transfer, validateBody: requireJpeg }, path);
  }, context.signal);
}
