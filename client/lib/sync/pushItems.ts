import { computeResponseId } from "@/domain/responses";
import type { SyncItemOf } from "@/lib/database/types";

import type { PushItem } from "./syncRequests";

/** Photos are uploaded as files, and every other item goes through POST /sync/push. */
export type PushedSyncItem = SyncItemOf<"response" | "node" | "submit">;

export function toPushItem(item: PushedSyncItem): PushItem {
  const fields = { id: item.id, project_id: item.project_id, op: "upsert" } as const;
  switch (item.entity) {
    case "response": {
      // The server takes entered_by from the token.
      const { entered_by, ...payload } = item.payload;
      const entity_id = computeResponseId(item.node_id, item.step_key);
      return { ...fields, entity: "response", entity_id, payload };
    }
    case "node":
      return item.payload.action === "delete"
        ? { ...fields, entity: "node", entity_id: item.node_id, op: "delete", payload: {} }
        : { ...fields, entity: "node", entity_id: item.node_id, payload: { ...item.payload } };
    case "submit":
      return {
        ...fields,
        entity: "submit",
        entity_id: item.project_id,
        payload: { ...item.payload },
      };
  }
}
