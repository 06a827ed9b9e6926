// With the u flag, the surrogate range matches only code units that are not part of a pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Removes U+0000 and lone surrogates, which PostgreSQL cannot store. */
export function sanitiseText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

/** Counts as Python and PostgreSQL do; String.length counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

export function isBlank(text: string | null): boolean {
  return text === null || text.trim() === "";
}
