import type {
  DesignValues,
  DisplayedResponse,
  EntryMethod,
  EquipmentNode,
  ItemProgress,
  NodeKind,
  Project,
  ResponseContent,
  ResponsesByStepKey,
  Step,
  StepResponse,
  SyncItemState,
  TemplateVersion,
  WorkType,
} from "@/domain/entities";

export type DownloadState = "not_downloaded" | "partial" | "downloaded";

/** The server's reason for refusing a SyncItem. */
export interface Refusal {
  code: string;
  details: Record<string, unknown>;
}

export interface ProjectSummary extends Project {
  is_assigned: boolean;
}

export interface DeviceProject extends ProjectSummary {
  /** False once the server stops listing the project; it stays until nothing of it is unsynced. */
  is_accessible: boolean;
  download_state: DownloadState;
  last_synced_at: string | null;
  /** Nodes that have a template and are not deleted. */
  item_count: number;
  complete_count: number;
  /** Items with at least one reading out of tolerance. */
  flagged_count: number;
  open_deficiency_count: number;
  /** SyncItems in any state, so it includes conflict_count and failed_count. */
  unsynced_count: number;
  conflict_count: number;
  failed_count: number;
  is_submit_queued: boolean;
  submit_refusal: Refusal | null;
  has_plan_update: boolean;
}

export interface DisplayedNode extends EquipmentNode {
  /** Null when the node has no template. */
  progress: ItemProgress | null;
  has_conflict: boolean;
}

export type TemplateVersionsByTemplateId = Record<string, TemplateVersion>;
export type ResponsesByNodeId = Record<string, ResponsesByStepKey<DisplayedResponse>>;
export type ProgressByNodeId = Record<string, ItemProgress>;

export interface ProjectTree {
  nodes: DisplayedNode[];
  templateVersions: TemplateVersionsByTemplateId;
}

export interface CatalogueTemplate {
  id: string;
  name: string;
  work_type: WorkType;
  archived: boolean;
  latest_version: TemplateVersion;
}

export interface PlanUpdate {
  current: TemplateVersion;
  next: TemplateVersion;
}

export interface ResponseKey {
  node_id: string;
  step_key: string;
}

export interface ResponseTarget {
  nodeId: string;
  step: Step;
  /** The base_rev that the input displayed when it gained focus. */
  baseRev: number | null;
}

export interface ResponseEdit extends ResponseTarget {
  changes: Partial<Omit<ResponseContent, "photo_ids">>;
  entryMethod: EntryMethod;
}

export interface SavedResponses {
  responses: DisplayedResponse[];
  progressByNodeId: ProgressByNodeId;
  project: DeviceProject;
}

export interface NodeAddition {
  action: "add";
  parent_id: string | null;
  kind: NodeKind;
  name: string;
  tag: string;
  sort: number;
  template_id?: string | null;
  design_values?: DesignValues;
}

export interface NodePatch {
  action: "patch";
  name?: string;
  tag?: string;
  sort?: number;
  template_id?: string | null;
  /** A null value removes that key. */
  design_values?: Record<string, number | null>;
}

export interface NodeMove {
  action: "move";
  parent_id: string | null;
  sort: number;
}

export type NodeChange = NodeAddition | NodePatch | NodeMove | { action: "delete" };
export type TreeEdit = NodeChange & { nodeId: string };

export interface SavedTreeEdits {
  nodes: DisplayedNode[];
  project: DeviceProject;
}

export interface NodeCopy extends EquipmentNode {
  server_rev: number;
}

export interface ResponseCopy extends StepResponse {
  server_rev: number;
}

type OmittedWhenDefault = keyof ResponseContent | "entry_method" | "deficiency_number";

/** A ResponseCopy as the server sends it, without the fields that are at their default. */
export type ResponseRecord = Omit<ResponseCopy, OmittedWhenDefault> &
  Partial<Pick<ResponseCopy, OmittedWhenDefault>>;

export interface ResponsePayload extends Omit<StepResponse, "deficiency_number"> {
  base_rev: number | null;
}

export type NodePayload = NodeChange & { template_version_id?: string };

export interface PhotoPayload {
  photo_id: string;
  /** True once the server has accepted a revision that refers to photo_id. */
  is_referenced: boolean;
}

export interface SubmitPayload {
  review_round: number;
  template_version_ids: string[];
}

interface SyncItemFields {
  /** The idempotency key. A changed payload gets a new id. */
  id: string;
  /** The queue position; null until the item is stored. */
  sequence: number | null;
  project_id: string;
  state: SyncItemState;
  attempts: number;
  last_error: Refusal | null;
}

export interface ResponseSyncItem extends SyncItemFields, ResponseKey {
  entity: "response";
  payload: ResponsePayload;
}

export interface PhotoSyncItem extends SyncItemFields, ResponseKey {
  entity: "photo";
  payload: PhotoPayload;
}

export interface NodeSyncItem extends SyncItemFields {
  entity: "node";
  node_id: string;
  step_key: null;
  payload: NodePayload;
}

export interface SubmitSyncItem extends SyncItemFields {
  entity: "submit";
  node_id: null;
  step_key: null;
  payload: SubmitPayload;
}

export type SyncItem = ResponseSyncItem | PhotoSyncItem | NodeSyncItem | SubmitSyncItem;
export type SyncEntity = SyncItem["entity"];
export type SyncItemOf<Entity extends SyncEntity> = Extract<SyncItem, { entity: Entity }>;
