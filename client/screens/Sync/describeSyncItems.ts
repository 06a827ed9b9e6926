import { formatCount } from "@/domain/countFormat";
import { describeAnswer } from "@/domain/describeAnswer";
import type { NumberLocale, ResponseContent, Step } from "@/domain/entities";
import { DEFICIENCY_STATUS_LABELS } from "@/domain/labels";
import { getNodeTitle } from "@/domain/nodeNames";
import { formatQuantity } from "@/domain/numberFormat";
import type { DescribedSyncItem, NodePayload, ProjectSyncQueue, SyncEntity } from "@/lib/database";

const ENTITY_NOUNS: [SyncEntity, string][] = [
  ["response", "reading"],
  ["photo", "photo"],
  ["node", "equipment change"],
];

/** "11 readings · 2 photos" */
export function describeCounts({ countsByEntity }: ProjectSyncQueue): string {
  return ENTITY_NOUNS.flatMap(([entity, noun]) => {
    const count = countsByEntity[entity];
    return count ? formatCount(count, noun) : [];
  }).join(" · ");
}

function describeNodeChange(change: NodePayload): string {
  if (change.action === "add") return "Added";
  if (change.action === "move") return "Moved";
  if (change.action === "delete") return "Deleted";
  if (change.template_id !== undefined) return "Template";
  if (change.design_values) return "Design values";
  return change.name === undefined && change.tag === undefined ? "Reordered" : "Renamed";
}

/** "SD-9 · Airflow" */
export function describeTarget({ item, node, step }: DescribedSyncItem): string {
  if (item.entity === "submit") return "Submit";
  const detail = item.entity === "node" ? describeNodeChange(item.payload) : step?.label;
  return `${node ? getNodeTitle(node) : "Deleted item"} · ${detail ?? "Removed step"}`;
}

/** Like describeAnswer, but names an unticked checkbox, which is a change that the user made. */
export function describeValue(
  content: ResponseContent,
  step: Step | null,
  locale: NumberLocale,
): string | null {
  return describeAnswer(content, step, locale) ?? (step?.input === "check" ? "Not ticked" : null);
}

/** One line for each part of the response other than its value. */
export function describeDetails(
  content: ResponseContent,
  step: Step | null,
  locale: NumberLocale,
): string[] {
  const { initial_num, deficiency_status, photo_ids } = content;
  return [
    content.na && `Reason: ${content.na_reason}`,
    initial_num !== null && `Initial: ${formatQuantity(initial_num, step?.unit ?? "", locale)}`,
    content.note !== "" && `Note: ${content.note}`,
    deficiency_status !== null &&
      `${DEFICIENCY_STATUS_LABELS[deficiency_status]} deficiency: ${content.deficiency_description}`,
    photo_ids.length > 0 && formatCount(photo_ids.length, "photo"),
  ].filter((line) => line !== false);
}

/** "SD-9 · Airflow: 490 CFM", for naming what Discard loses. */
export function describeChange(described: DescribedSyncItem, locale: NumberLocale): string {
  const { item, step } = described;
  if (item.entity === "photo") return `${describeTarget(described)}: photo`;
  const value = item.entity === "response" ? describeValue(item.payload, step, locale) : null;
  return value === null ? describeTarget(described) : `${describeTarget(described)}: ${value}`;
}
