import { useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { toFailure, type Failure } from "@/lib/api/apiError";
import { describeError } from "@/lib/api/errorMessages";
import { selectIsOnline } from "@/store/device";
import type { AppThunk } from "@/store/types";

/** Tracks one request of a sign-in form. Connectivity is only a hint, so it never blocks one. */
export function useSignInRequest() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isUnreachable = failure?.kind === "offline";

  /** Resolves to null on success. */
  async function send(thunk: AppThunk): Promise<Failure | null> {
    setIsPending(true);
    setFailure(null);
    const result = await dispatch(thunk).then(() => null, toFailure);
    setFailure(result);
    setIsPending(false);
    return result;
  }

  return {
    send,
    isPending,
    needsConnection: !isOnline || isUnreachable,
    errorMessage: failure && !isUnreachable ? describeError(failure) : null,
    clearFailure: () => setFailure(null),
  };
}
