import { useEffect } from "react";

import { syncAutomatically } from "@/store/sync/syncTriggers";

import { useAppDispatch } from "./useAppStore";

export function useSyncOnLeave(): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(syncAutomatically()), [dispatch]);
}
