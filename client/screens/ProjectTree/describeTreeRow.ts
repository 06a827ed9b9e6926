import type { EquipmentNode, ItemProgress, NumberLocale } from "@/domain/entities";
import { getNodeDescription } from "@/domain/nodeNames";
import { formatReadingOfDesign } from "@/domain/numberFormat";
import type { Rollup } from "@/domain/treeRollups";

interface TreeRowSummary {
  subtitle: string;
  /** From 0 to 1; null when there is nothing to test. */
  completion: number | null;
  isComplete: boolean;
}

function joinParts(...parts: string[]): string {
  return parts.filter(Boolean).join(" · ");
}

function describeItem(node: EquipmentNode, progress: ItemProgress, locale: NumberLocale): string {
  const reading = progress.primaryReading;
  if (reading && reading.value !== null && reading.designValue !== null) {
    return formatReadingOfDesign(reading.value, reading.designValue, reading.unit, locale);
  }
  const description = getNodeDescription(node);
  if (progress.isComplete) return description || "Done";
  const { answeredCount, stepCount } = progress;
  return joinParts(
    description,
    answeredCount === 0 ? "Not started" : `${answeredCount} of ${stepCount} steps`,
  );
}

/** A parent counts the complete items in its subtree, and an item its answered steps. */
export function describeTreeRow(
  node: EquipmentNode,
  { progress, rollup }: { progress: ItemProgress | null; rollup: Rollup | undefined },
  locale: NumberLocale,
): TreeRowSummary {
  if (rollup && rollup.itemCount > 0) {
    const { completeCount, itemCount } = rollup;
    return {
      subtitle: joinParts(getNodeDescription(node), `${completeCount} of ${itemCount} done`),
      completion: completeCount / itemCount,
      isComplete: completeCount === itemCount,
    };
  }
  if (progress) {
    return {
      subtitle: describeItem(node, progress, locale),
      completion: progress.answeredCount / Math.max(progress.stepCount, 1),
      isComplete: progress.isComplete,
    };
  }
  const reason = node.kind === "system" ? "Nothing to test yet" : "No template";
  return {
    subtitle: joinParts(getNodeDescription(node), reason),
    completion: null,
    isComplete: false,
  };
}
