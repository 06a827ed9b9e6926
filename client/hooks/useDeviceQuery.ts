import { useEffect, useState } from "react";

import { toFailure, type Failure } from "@/lib/api/apiError";
import { selectReloadCount } from "@/store/projects/projectsSlice";
import type { AppThunk } from "@/store/types";

import { useAppDispatch, useAppSelector } from "./useAppStore";

interface QueryResult<Data> {
  /** Undefined until the first result. A reload keeps the previous one until the next arrives. */
  data: Data | undefined;
  failure: Failure | null;
}

/** Reads from the device database, and again when `query` changes or a sync changes the data. */
export function useDeviceQuery<Data>(
  query: AppThunk<Promise<Data>>,
  { isPaused = false } = {},
): QueryResult<Data> & { reload(): void } {
  const dispatch = useAppDispatch();
  const projectReloadCount = useAppSelector(selectReloadCount);
  const [manualReloadCount, setManualReloadCount] = useState(0);
  const [result, setResult] = useState<QueryResult<Data>>({ data: undefined, failure: null });

  useEffect(() => {
    if (isPaused) return;
    let isCurrent = true;
    dispatch(query).then(
      (data) => isCurrent && setResult({ data, failure: null }),
      (error: unknown) => isCurrent && setResult({ data: undefined, failure: toFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, isPaused, projectReloadCount, manualReloadCount]);

  return { ...result, reload: () => setManualReloadCount((count) => count + 1) };
}
