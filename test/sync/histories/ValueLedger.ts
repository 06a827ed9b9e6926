import type { ResponseContent } from "@/domain/entities";

/** A reading, note, photo id, name or design value. No value occurs twice in a history. */
export type UniqueValue = string | number;

export function listResponseValues(response: Partial<ResponseContent>): UniqueValue[] {
  return [response.value_num, response.note, ...(response.photo_ids ?? [])].flatMap(
    (value) => value || [],
  );
}

/** Every string and number inside a payload or record. */
export function listNestedValues(value: unknown): UniqueValue[] {
  if (typeof value === "string" || typeof value === "number") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(listNestedValues) : [];
}

/**
 * The model of the guarantee. It knows nothing of revisions or queues: only which values the app
 * showed as saved, and which of them a user later saw and chose to replace.
 */
export class ValueLedger {
  private readonly savedValues = new Set<UniqueValue>();
  private readonly replacedValues = new Set<UniqueValue>();
  // Starts above every revision, design value and sort position that a history is seeded with.
  private nextNumber = 1000;

  createNumber(): number {
    return this.nextNumber++;
  }

  createText(): string {
    return `text-${this.createNumber()}`;
  }

  recordSaved(value: UniqueValue | null): void {
    if (value) this.savedValues.add(value);
  }

  recordReplaced(values: readonly (UniqueValue | null | undefined)[]): void {
    values.forEach((value) => value && this.replacedValues.add(value));
  }

  listLostValues(presentValues: readonly UniqueValue[]): UniqueValue[] {
    const present = new Set(presentValues);
    return [...this.savedValues].filter(
      (value) => !present.has(value) && !this.replacedValues.has(value),
    );
  }
}
