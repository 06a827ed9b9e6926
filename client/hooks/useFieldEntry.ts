import { useRef, useState } from "react";

import { describeError } from "@/lib/api/errorMessages";

import { useUnsavedReport } from "./useUnsavedReport";

export type SaveState = "idle" | "saving" | "saved" | "not_saved";

export type ParsedEntry<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string | null };

export interface StoredField<Value> {
  /** Names the field in the toast that reports text left unsaved by an unmount. */
  label: string;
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

export interface EntryController<Value> {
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

interface Draft<Value> {
  text: string;
  saveState: SaveState;
  errorMessage: string | null;
  /** The stored value from when the input gained focus. */
  focusValue: Value;
  /** True until the save of text, or the save that restores focusValue, has finished. */
  isWriting: boolean;
}

/** What the input displayed when it gained focus. A pull changes neither field. */
interface FocusSnapshot<Value> {
  value: Value;
  baseRev: number | null;
  hasSaved: boolean;
}

/** Saves a text input on each keystroke, so that no value depends on a blur event. */
export function useFieldEntry<Value>(options: FieldEntryOptions<Value>): EntryController<Value> {
  const { label, value, baseRev, save, format, parse, revertsWhenInvalid } = options;
  const [draft, setDraft] = useState<Draft<Value> | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const snapshotRef = useRef<FocusSnapshot<Value> | null>(null);
  const errorMessage = draft?.errorMessage ?? null;
  const reportIfUnmounted = useUnsavedReport(label, errorMessage);

  const isNotSaved = draft?.saveState === "not_saved";
  const isDraftShown = draft !== null && (isFocused || isNotSaved || draft.saveState === "saving");
  const text = isDraftShown ? draft.text : format(value);
  const parsedDraft = isDraftShown && draft.saveState !== "idle" && parse(text);

  // A Fill or a pull that changes an unfocused field replaces any text that was left unsaved.
  // This input's own saves, which may commit after the blur, do not.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (!isFocused && isNotSaved && !draft.isWriting && value !== draft.focusValue) setDraft(null);
  }

  /** Text that is not saved hides a pulled value, so its snapshot outlives the focus. */
  function resolveSnapshot(): FocusSnapshot<Value> {
    const snapshot = isFocused || isNotSaved ? snapshotRef.current : null;
    snapshotRef.current = snapshot ?? { value, baseRev, hasSaved: false };
    return snapshotRef.current;
  }

  /** Applies the outcome of a save, unless a later keystroke has replaced its draft. */
  function settleDraft(savedDraft: Draft<Value>, outcome: Partial<Draft<Value>>): void {
    setDraft((current) =>
      current === savedDraft ? { ...current, ...outcome, isWriting: false } : current,
    );
  }

  function handleChangeText(nextText: string): void {
    const snapshot = resolveSnapshot();
    const parsed = parse(nextText);
    const nextDraft: Draft<Value> = {
      text: nextText,
      saveState: parsed.isValid ? "saving" : "not_saved",
      errorMessage: parsed.isValid ? null : parsed.message,
      focusValue: snapshot.value,
      isWriting: parsed.isValid || (revertsWhenInvalid && snapshot.hasSaved),
    };
    setDraft(nextDraft);
    if (!nextDraft.isWriting) return;

    snapshot.hasSaved = true;
    save(parsed.isValid ? parsed.value : snapshot.value, snapshot.baseRev).then(
      () => settleDraft(nextDraft, parsed.isValid ? { saveState: "saved" } : {}),
      (error: unknown) => {
        settleDraft(nextDraft, { saveState: "not_saved", errorMessage: describeError(error) });
        reportIfUnmounted(describeError(error));
      },
    );
  }

  function handleFocus(): void {
    setIsFocused(true);
    if (isNotSaved) return;
    snapshotRef.current = { value, baseRev, hasSaved: false };
    if (draft?.saveState === "saving") return;
    setDraft({ text, saveState: "idle", errorMessage: null, focusValue: value, isWriting: false });
  }

  return {
    text,
    value: parsedDraft ? (parsedDraft.isValid ? parsedDraft.value : null) : value,
    errorMessage,
    saveState: draft?.saveState ?? "idle",
    isFocused,
    handleChangeText,
    handleFocus,
    handleBlur: () => setIsFocused(false),
    retrySave: () => handleChangeText(text),
  };
}
