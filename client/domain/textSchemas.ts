import { z } from "zod";

import { MAX_NAME_LENGTH } from "./limits";
import { exceedsLength, sanitiseText } from "./text";

/** Trimmed text that may be empty, with its length counted as the server counts it. */
export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .overwrite(sanitiseText)
    .trim()
    .refine(
      (text) => !exceedsLength(text, maxLength),
      `Use at most ${maxLength.toLocaleString("en-US")} characters.`,
    );
}
