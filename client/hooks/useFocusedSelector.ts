import { useIsFocused } from "@react-navigation/native";

import type { AppState } from "@/store/types";

import { useAppSelector } from "./useAppStore";

/** Holds its value while another screen covers this one, so that typing there re-renders nothing here. */
export function useFocusedSelector<Value>(selector: (state: AppState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
