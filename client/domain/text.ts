// The u flag is avoided: Babel's translation of it also consumes the character before a surrogate.
const SURROGATE_PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Removes U+0000 and lone surrogates, which PostgreSQL cannot store. */
export function sanitiseText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, "$1");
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

// Hermes constructs a collator for each localeCompare call, which makes a sort many times slower.
const NAME_COLLATOR = new Intl.Collator();

export function compareNames(left: string, right: string): number {
  return NAME_COLLATOR.compare(left, right);
}
