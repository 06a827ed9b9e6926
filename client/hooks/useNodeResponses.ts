import { useEffect, useId, useMemo, useState } from "react";

import { responsesRetained } from "@/store/openProject/actions";
import { retainResponses } from "@/store/openProject/loadThunks";
import { createResponsesLoadedSelector } from "@/store/openProject/selectors";

import { useAppDispatch, useAppSelector } from "./useAppStore";

interface NodeResponsesStatus {
  isLoaded: boolean;
  hasFailed: boolean;
  reload(): void;
}

/** Keeps the responses of nodeIds in the store while the caller is mounted. */
export function useNodeResponses(nodeIds: readonly string[]): NodeResponsesStatus {
  const dispatch = useAppDispatch();
  const holderId = useId();
  const [attemptCount, setAttemptCount] = useState(0);
  const [failedNodeIds, setFailedNodeIds] = useState<readonly string[] | null>(null);
  const selectIsLoaded = useMemo(() => createResponsesLoadedSelector(nodeIds), [nodeIds]);
  const isLoaded = useAppSelector(selectIsLoaded);

  useEffect(() => {
    dispatch(retainResponses(holderId, nodeIds)).catch(() => setFailedNodeIds(nodeIds));
  }, [dispatch, holderId, nodeIds, attemptCount]);

  useEffect(
    () => () => void dispatch(responsesRetained({ holderId, nodeIds: [] })),
    [dispatch, holderId],
  );

  function reload(): void {
    setFailedNodeIds(null);
    setAttemptCount(attemptCount + 1);
  }

  return { isLoaded, hasFailed: !isLoaded && failedNodeIds === nodeIds, reload };
}
