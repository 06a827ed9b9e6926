import { useState } from "react";

import { useToast } from "@/components";
import { describeError } from "@/lib/api/errorMessages";
import { selectSyncState } from "@/store/sync/syncSlice";
import { syncNow } from "@/store/sync/syncThunks";

import { useAppDispatch, useAppStore } from "./useAppStore";

/** Pull-to-refresh for a list that shows the device database: syncs, and reports a failure. */
export function useManualRefresh() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
    const { failure } = selectSyncState(store.getState());
    if (failure) showToast({ tone: "danger", message: describeError(failure) });
  }

  return { isRefreshing, refresh };
}
