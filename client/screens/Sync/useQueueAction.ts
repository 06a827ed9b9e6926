import { useToast } from "@/components";
import { useAppDispatch } from "@/hooks/useAppStore";
import { describeError } from "@/lib/api/errorMessages";
import type { AppThunk } from "@/store/types";

/** Returns a function that runs a thunk. If the thunk fails, it shows why and resolves to null. */
export function useQueueAction() {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return function runAction<Result>(action: AppThunk<Promise<Result>>): Promise<Result | null> {
    return dispatch(action).catch((error: unknown) => {
      showToast({ tone: "danger", message: describeError(error) });
      return null;
    });
  };
}
