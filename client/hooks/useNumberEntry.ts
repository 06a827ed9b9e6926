import { formatNumberInput } from "@/domain/numberFormat";
import { createNumberSchema } from "@/domain/numbers";
import { allowsNegative } from "@/domain/units";

import {
  useFieldEntry,
  type EntryController,
  type ParsedEntry,
  type StoredField,
} from "./useFieldEntry";
import { useNumberLocale } from "./useNumberLocale";

/** The start of a number, which is not saved but needs no error message yet. */
const INCOMPLETE_NUMBER_PATTERN = /^-?[.,]?$/;

interface NumberEntryOptions extends StoredField<number | null> {
  unit: string;
  /** Overrides the unit's rule, for the design value of a calculated step. */
  isNegativeAllowed?: boolean;
}

export interface NumberEntry extends EntryController<number | null> {
  toggleSign(): void;
}

export function useNumberEntry(options: NumberEntryOptions): NumberEntry {
  const { unit, isNegativeAllowed = allowsNegative(unit), ...field } = options;
  const locale = useNumberLocale();

  const schema = createNumberSchema({ locale, allowsNegative: isNegativeAllowed });

  function parse(text: string): ParsedEntry<number | null> {
    const { success, data, error } = schema.safeParse(text);
    if (success) return { isValid: true, value: data };
    const message = INCOMPLETE_NUMBER_PATTERN.test(text) ? null : error.issues[0]?.message;
    return { isValid: false, message: message ?? null };
  }

  const entry = useFieldEntry({
    ...field,
    parse,
    format: (value) => formatNumberInput(value, locale),
    revertsWhenInvalid: true,
  });

  function toggleSign(): void {
    entry.handleChangeText(entry.text.startsWith("-") ? entry.text.slice(1) : `-${entry.text}`);
  }

  return { ...entry, toggleSign };
}
