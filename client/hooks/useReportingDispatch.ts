import type { AppThunk } from "@/store/types";

import { useAppDispatch } from "./useAppStore";
import { useErrorToast } from "./useErrorToast";

/** The returned function dispatches a thunk. If it rejects, it shows why and resolves to null. */
export function useReportingDispatch() {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();

  return function dispatchAndReport<Result>(
    thunk: AppThunk<Promise<Result>>,
  ): Promise<Result | null> {
    return dispatch(thunk).catch((error: unknown) => {
      showError(error);
      return null;
    });
  };
}
