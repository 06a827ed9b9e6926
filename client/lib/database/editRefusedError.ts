import type { PlacementViolation } from "@/domain/tree";

export type EditRefusalCode =
  | PlacementViolation
  | "invalid_node"
  | "invalid_response"
  | "node_limit_exceeded"
  | "node_not_found"
  | "project_not_on_device"
  | "template_archived"
  | "template_not_on_device"
  | "too_many_photos"
  | "unsynced_changes";

/** An edit that breaks a rule. The transaction that throws it writes nothing. */
export class EditRefusedError extends Error {
  readonly code: EditRefusalCode;

  constructor(code: EditRefusalCode, message: string) {
    super(message);
    this.name = "EditRefusedError";
    this.code = code;
  }
}
