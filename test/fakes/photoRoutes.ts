import type { AuthenticatedRequest, FakeRoutes } from "./fakeRoute";
import { FakeApiError, requireWriteAccess } from "./fakeState";

const JPEG_SIGNATURE = [0xff, 0xd8];

async function pushPhoto({ state, request, user }: AuthenticatedRequest) {
  // React Native's FormData type, which has no getters, hides the standard one.
  const form = (await request.formData()) as unknown as Map<string, string | Blob>;
  const id = form.get("id") as string;
  const photo = state.photosById.get(id);
  if (!photo) throw new FakeApiError(404, "not_found");
  const project = state.getOrganisationProject(user, photo.projectId);
  requireWriteAccess(user, project, form.get("device_id") as string);
  if (photo.content) return { id };

  const content = await (form.get("file") as Blob).arrayBuffer();
  const bytes = new Uint8Array(content);
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new FakeApiError(422, "invalid_photo");
  }
  photo.content = content;
  return { id };
}

function downloadPhoto({ state, user, pathIds }: AuthenticatedRequest) {
  const photo = state.photosById.get(pathIds[0]!);
  if (photo) state.getReadableProject(user, photo.projectId);
  if (!photo?.content) throw new FakeApiError(404, "not_found");
  return new Response(photo.content, { headers: { "Content-Type": "image/jpeg" } });
}

export const PHOTO_ROUTES: FakeRoutes = {
  "POST /photos": { access: "user", handle: pushPhoto },
  "GET /photos/:id": { access: "user", handle: downloadPhoto },
};
