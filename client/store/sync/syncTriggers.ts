import { setupListeners } from "@reduxjs/toolkit/query";

import type { Unsubscribe } from "@/lib/device/adapters";

import { authorApi } from "../authorApi";
import { connectivityChanged, refreshFreeStorage, selectIsOnline } from "../device";
import { selectPreferences } from "../preferences";
import { selectIsSessionExpired, selectSessionStatus } from "../session/sessionSlice";
import type { AppState, AppThunk } from "../types";
import { invalidateProjectQueries } from "./syncContext";
import { pullNow, syncNow } from "./syncThunks";

function canSyncAutomatically(state: AppState): boolean {
  return (
    selectSessionStatus(state) === "signed_in" &&
    !selectIsSessionExpired(state) &&
    selectPreferences(state).isAutomaticSyncEnabled
  );
}

export function syncAutomatically(): AppThunk {
  return async (dispatch, getState) => {
    if (canSyncAutomatically(getState()) && selectIsOnline(getState())) await dispatch(syncNow());
  };
}

/** Replaces the session's socket with one that uses its current token. */
export function subscribeToLiveUpdates(): AppThunk<void> {
  return (dispatch, getState, services) => {
    const session = services.getSession();

    function pullAutomatically(): void {
      if (canSyncAutomatically(getState())) void dispatch(pullNow());
    }

    session.unsubscribeFromLiveUpdates();
    session.unsubscribeFromLiveUpdates = services.adapters.liveUpdates.subscribe(session.token, {
      // Reaching the server again is a reconnect, even if the device never reported being offline.
      onConnect() {
        // Events sent while the socket was closed are lost.
        dispatch(authorApi.util.invalidateTags(["Project"]));
        void dispatch(syncAutomatically());
      },
      onProjectChanged(projectId) {
        dispatch(invalidateProjectQueries(projectId));
        pullAutomatically();
      },
    });
  };
}

/** Tracks connectivity and free storage, and syncs on reconnect and on foreground. */
export function subscribeToDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { adapters }) =>
    setupListeners(dispatch, (_dispatch, { onOnline }) => {
      function handleConnectivityChange(isOnline: boolean): void {
        if (isOnline === selectIsOnline(getState())) return;
        dispatch(connectivityChanged(isOnline));
        if (!isOnline) return;
        dispatch(onOnline());
        void dispatch(syncAutomatically());
      }

      function readDeviceState(): void {
        void dispatch(refreshFreeStorage());
        adapters.connectivity
          .isOnline()
          .then(handleConnectivityChange, adapters.crashReporter.reportError);
      }

      readDeviceState();
      const unsubscribeFromConnectivity = adapters.connectivity.subscribe(handleConnectivityChange);
      const unsubscribeFromForeground = adapters.lifecycle.subscribeToForeground(() => {
        readDeviceState();
        void dispatch(syncAutomatically());
      });
      return () => {
        unsubscribeFromConnectivity();
        unsubscribeFromForeground();
      };
    });
}
