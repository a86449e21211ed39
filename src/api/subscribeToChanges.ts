import { io } from "socket.io-client";

import { computeBackoffDelay } from "@/lib/computeBackoffDelay";
import type { Unsubscribe } from "@/lib/createEmitter";

const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Calls `listener` whenever the journal may have changed, which includes each (re)connection. */
export function subscribeToChanges(
  apiUrl: string,
  token: string,
  listener: () => void,
): Unsubscribe {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let refusalCount = 0;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on("changed", () => listener());
  socket.on("connect", () => {
    refusalCount = 0;
    listener();
  });
  socket.on("connect_error", (error) => {
    // Socket.IO retries a network failure by itself, but not a refusal by the server.
    if (socket.active) return;
    refusalCount += 1;
    reconnectionTimer = setTimeout(() => socket.connect(), computeBackoffDelay(refusalCount));
    if (error.message === "unauthorized") listener();
  });

  return () => {
    clearTimeout(reconnectionTimer);
    socket.disconnect();
  };
}
