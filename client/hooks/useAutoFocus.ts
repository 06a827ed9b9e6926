import { useEffect, useState, type RefObject } from "react";
import { Platform, type TextInput } from "react-native";

/**
 * On Android a sheet is a window of its own, and the window focus moves only after it has opened or
 * closed. An input that is focused before then gets a caret but no keyboard.
 */
export const AUTO_FOCUS_DELAY_MS = Platform.OS === "android" ? 300 : 0;

/** Replaces autoFocus for an input that mounts as a sheet opens or closes. Reads isEnabled once. */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled = true): void {
  const [wasEnabledOnMount] = useState(isEnabled);

  useEffect(() => {
    if (!wasEnabledOnMount) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, wasEnabledOnMount]);
}
