// Paths are relative to the document directory and derived from ids, so they outlive a move of
// that directory.

export type PhotoSize = "full" | "thumbnail";

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getProjectDirectory(userId: string, projectId: string): string {
  return `${getUserDirectory(userId)}/projects/${projectId}`;
}

export function getPhotoPath(
  userId: string,
  projectId: string,
  photoId: string,
  size: PhotoSize = "full",
): string {
  return `${getProjectDirectory(userId, projectId)}/${photoId}.${size}.jpg`;
}
