import { z } from "zod";

import { formatCount } from "./countFormat";
import { MAX_NAME_LENGTH } from "./limits";
import { exceedsLength, sanitiseText } from "./text";

export function describeLengthLimit(maxLength: number): string {
  return `Use at most ${formatCount(maxLength, "character")}.`;
}

/** Trimmed text that may be empty, with its length counted as the server counts it. */
export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .overwrite(sanitiseText)
    .trim()
    .refine((text) => !exceedsLength(text, maxLength), describeLengthLimit(maxLength));
}
