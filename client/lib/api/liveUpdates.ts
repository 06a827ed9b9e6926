import { io } from "socket.io-client";

import type { LiveUpdates } from "@/lib/device/adapters";

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    subscribe(token, listener) {
      // HTTP long-polling would need sticky sessions across gunicorn workers.
      const socket = io(apiUrl, {
        transports: ["websocket"],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on("connect", () => listener.onConnect());
      socket.on("project_changed", (event: { project_id: string }) =>
        listener.onProjectChanged(event.project_id),
      );
      // The client reconnects by itself after a lost connection, but not after a refused one.
      let retryTimeout: ReturnType<typeof setTimeout> | undefined;
      socket.on("connect_error", (error) => {
        if (error.message !== "service_unavailable") return;
        retryTimeout = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
      });
      return () => {
        clearTimeout(retryTimeout);
        socket.disconnect();
      };
    },
  };
}
