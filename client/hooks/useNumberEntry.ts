import { formatNumberInput } from "@/domain/numberFormat";
import { parseNumberInput } from "@/domain/numbers";
import { allowsNegative } from "@/domain/units";

import {
  useFieldEntry,
  type FieldEntry,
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

export interface NumberEntry extends FieldEntry<number | null> {
  toggleSign(): void;
}

export function useNumberEntry(options: NumberEntryOptions): NumberEntry {
  const { unit, isNegativeAllowed = allowsNegative(unit), ...field } = options;
  const locale = useNumberLocale();

  function parse(text: string): ParsedEntry<number | null> {
    const parsed = parseNumberInput(text, { locale, allowsNegative: isNegativeAllowed });
    const isIncomplete = !parsed.isValid && INCOMPLETE_NUMBER_PATTERN.test(text);
    return isIncomplete ? { isValid: false, message: null } : parsed;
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
