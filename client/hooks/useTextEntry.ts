import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { formatNumber } from "@/domain/numberFormat";
import { exceedsLength } from "@/domain/text";

import { useFieldEntry, type FieldEntry, type StoredField } from "./useFieldEntry";
import { useNumberLocale } from "./useNumberLocale";

export function useTextEntry(field: StoredField<string>): FieldEntry<string> {
  const limit = formatNumber(MAX_TEXT_LENGTH, useNumberLocale());
  return useFieldEntry({
    ...field,
    format: (value) => value,
    parse: (text) =>
      exceedsLength(text, MAX_TEXT_LENGTH)
        ? { isValid: false, message: `Use at most ${limit} characters.` }
        : { isValid: true, value: text },
    // The text up to the limit stays saved, so one character too many loses nothing.
    revertsWhenInvalid: false,
  });
}
