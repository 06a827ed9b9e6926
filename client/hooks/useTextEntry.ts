import { MAX_TEXT_LENGTH } from "@/domain/limits";
import { exceedsLength } from "@/domain/text";
import { describeLengthLimit } from "@/domain/textSchemas";

import { useFieldEntry, type EntryController, type StoredField } from "./useFieldEntry";

export function useTextEntry(field: StoredField<string>): EntryController<string> {
  return useFieldEntry({
    ...field,
    format: (value) => value,
    parse: (text) =>
      exceedsLength(text, MAX_TEXT_LENGTH)
        ? { isValid: false, message: describeLengthLimit(MAX_TEXT_LENGTH) }
        : { isValid: true, value: text },
    // The text up to the limit stays saved, so one character too many loses nothing.
    revertsWhenInvalid: false,
  });
}
