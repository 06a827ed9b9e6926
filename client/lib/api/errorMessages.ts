import { formatInteger } from "@/domain/countFormat";
import { MAX_NODES_PER_PROJECT, MAX_PHOTOS_PER_RESPONSE, MAX_TREE_DEPTH } from "@/domain/limits";

import { toFailure, type Failure } from "./apiError";

export const PHOTO_LIMIT_MESSAGE = `A step can have up to ${MAX_PHOTOS_PER_RESPONSE} photos.`;

/** Maps the server's error codes, and those of EditRefusedError, to the user's words. */
const ERROR_MESSAGES: Record<string, string> = {
  invalid_request: "The server could not accept these details.",
  forbidden: "You no longer have access to this. Ask a plan author.",
  not_found: "This no longer exists on the server.",
  request_too_large: "This is too large to send.",
  rate_limited: "Too many tries. Wait a few minutes, then try again.",
  internal_error: "The server had a problem with this.",

  invalid_code: "That code is wrong or has expired.",
  email_in_use: "That e-mail address already has an account.",
  last_author: "An organisation needs at least one active plan author.",

  invalid_schedule: "Some rows have problems. Correct them, then import again.",
  project_not_open: "A submitted or complete project keeps its version. Return or reopen it first.",
  template_archived: "This template is archived. Restore it to use it.",
  template_not_on_device: "This template is not on this device yet. Sync, then try again.",
  template_version_conflict: "Someone else saved a newer version of this template.",

  invalid_status_change: "The project’s status has changed, so this is no longer possible.",
  plan_update_required: "The test plan has changed. Apply the update, then submit again.",
  project_changed: "New results have arrived. Review them first.",
  project_complete: "The project is complete. Ask a plan author to reopen it.",
  project_incomplete: "Some required steps have no answer yet.",
  project_not_on_device: "This project is not on this device. Download it first.",
  report_failed: "The server could not finish building it.",
  stale_review_round: "The project was returned after you submitted it. Submit it again.",
  unsynced_changes: "This project has changes that are not synced yet.",

  cycle: "An item cannot be moved inside itself.",
  invalid_node: "Check the name, tag and design values.",
  invalid_parent: "The item no longer fits at this position in the tree.",
  kind_not_allowed: "Systems hold systems and equipment. Equipment holds equipment and points.",
  node_limit_exceeded: `A project can have up to ${formatInteger(MAX_NODES_PER_PROJECT)} systems, equipment and points.`,
  node_not_found: "This item has been deleted.",
  parent_not_found: "The parent item has been deleted.",
  too_deep: `The tree can have up to ${MAX_TREE_DEPTH} levels.`,

  invalid_response: "This answer does not fit its step.",
  invalid_photo: "The server could not read this photo.",
  photo_file_missing: "This photo is no longer on this device.",
  photo_too_large: "This photo is too large.",
  too_many_photos: PHOTO_LIMIT_MESSAGE,
};

const KIND_MESSAGES: Record<Failure["kind"], string> = {
  offline: "Can’t reach the server. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
  aborted: "This was stopped before it finished.",
  unexpected_reply: "This network did not reach the server. It may need a Wi-Fi sign-in.",
  unauthorized: "Your sign-in has expired. Sign in again to sync.",
  unavailable: "The server is busy. Try again in a few minutes.",
  refused: "The server did not accept this.",
  local: "Something went wrong on this device. Check that it has free storage, then try again.",
};

export function describeErrorCode(code: string): string {
  return ERROR_MESSAGES[code] ?? KIND_MESSAGES.refused;
}

export function describeError(error: unknown): string {
  const { kind, code } = toFailure(error);
  return ERROR_MESSAGES[code ?? ""] ?? KIND_MESSAGES[kind];
}
