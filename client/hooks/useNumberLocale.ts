import type { NumberLocale } from "@/domain/entities";
import { getNumberLocale } from "@/store/adapterThunks";

import { useAppDispatch } from "./useAppStore";

export function useNumberLocale(): NumberLocale {
  return useAppDispatch()(getNumberLocale());
}
