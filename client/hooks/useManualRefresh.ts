import { useState } from "react";

import { selectSyncState } from "@/store/sync/syncSlice";
import { syncNow } from "@/store/sync/syncThunks";

import { useAppDispatch, useAppStore } from "./useAppStore";
import { useErrorToast } from "./useErrorToast";

/** Pull-to-refresh for a list that shows the device database: syncs, and reports a failure. */
export function useManualRefresh() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
    const { failure } = selectSyncState(store.getState());
    if (failure) showError(failure);
  }

  return { isRefreshing, handleRefresh };
}
