import { useRef, useState } from "react";

import { describeError } from "@/lib/api/errorMessages";

export type SaveState = "idle" | "saving" | "saved" | "not_saved";

export type ParsedEntry<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string | null };

export interface StoredField<Value> {
  value: Value;
  /** The base_rev of the displayed response; null if there is none. */
  baseRev: number | null;
  /** Resolves after the commit. */
  save(value: Value, baseRev: number | null): Promise<unknown>;
}

interface FieldEntryOptions<Value> extends StoredField<Value> {
  format(value: Value): string;
  parse(text: string): ParsedEntry<Value>;
  /** Whether invalid text puts the stored value back to what it was when the input gained focus. */
  revertsWhenInvalid: boolean;
}

export interface FieldEntry<Value> {
  text: string;
  /** The value of `text`, before its save commits; null while the text is invalid. */
  value: Value | null;
  errorMessage: string | null;
  saveState: SaveState;
  isFocused: boolean;
  handleChangeText(text: string): void;
  handleFocus(): void;
  handleBlur(): void;
  retrySave(): void;
}

interface Draft {
  text: string;
  saveState: SaveState;
  errorMessage: string | null;
}

/** What the input displayed when it gained focus. A pull changes neither field. */
interface FocusSnapshot<Value> {
  value: Value;
  baseRev: number | null;
  hasSaved: boolean;
}

/** Saves a text input on each keystroke, so that no value depends on a blur event. */
export function useFieldEntry<Value>(options: FieldEntryOptions<Value>): FieldEntry<Value> {
  const { value, baseRev, save, format, parse, revertsWhenInvalid } = options;
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const snapshotRef = useRef<FocusSnapshot<Value> | null>(null);

  // A Fill or a pull that changes an unfocused field replaces any text that was left unsaved.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (!isFocused && draft?.saveState === "not_saved") setDraft(null);
  }

  /** Applies the outcome of a save, unless a later keystroke has replaced its draft. */
  function settleDraft(savedDraft: Draft, outcome: Partial<Draft>): void {
    setDraft((current) => (current === savedDraft ? { ...current, ...outcome } : current));
  }

  function saveDraft(nextDraft: Draft, nextValue: Value, snapshot: FocusSnapshot<Value>): void {
    snapshot.hasSaved = true;
    save(nextValue, snapshot.baseRev).then(
      () => nextDraft.saveState === "saving" && settleDraft(nextDraft, { saveState: "saved" }),
      (error: unknown) =>
        settleDraft(nextDraft, { saveState: "not_saved", errorMessage: describeError(error) }),
    );
  }

  function handleChangeText(text: string): void {
    const snapshot = snapshotRef.current ?? { value, baseRev, hasSaved: false };
    const parsed = parse(text);
    const nextDraft: Draft = parsed.isValid
      ? { text, saveState: "saving", errorMessage: null }
      : { text, saveState: "not_saved", errorMessage: parsed.message };
    setDraft(nextDraft);
    if (parsed.isValid) saveDraft(nextDraft, parsed.value, snapshot);
    else if (revertsWhenInvalid && snapshot.hasSaved)
      saveDraft(nextDraft, snapshot.value, snapshot);
  }

  const isUnsaved = draft?.saveState === "saving" || draft?.saveState === "not_saved";
  const text = draft && (isFocused || isUnsaved) ? draft.text : format(value);
  const parsedDraft =
    draft && (isFocused || isUnsaved) && draft.saveState !== "idle" && parse(text);

  function handleFocus(): void {
    snapshotRef.current = { value, baseRev, hasSaved: false };
    setIsFocused(true);
    if (!isUnsaved) setDraft({ text, saveState: "idle", errorMessage: null });
  }

  function handleBlur(): void {
    snapshotRef.current = null;
    setIsFocused(false);
  }

  return {
    text,
    value: parsedDraft ? (parsedDraft.isValid ? parsedDraft.value : null) : value,
    errorMessage: draft?.errorMessage ?? null,
    saveState: draft?.saveState ?? "idle",
    isFocused,
    handleChangeText,
    handleFocus,
    handleBlur,
    retrySave: () => handleChangeText(text),
  };
}
