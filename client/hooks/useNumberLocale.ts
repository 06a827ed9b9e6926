import type { NumberLocale } from "@/domain/entities";

import { useAppDispatch } from "./useAppStore";
import { getNumberLocale } from "@/store/adapterThunks";

export function useNumberLocale(): NumberLocale {
  return useAppDispatch()(getNumberLocale());
}
