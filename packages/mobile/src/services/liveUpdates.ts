import "./messageEventPolyfill";

import ReconnectingWebSocket from "partysocket/ws";
import * as z from "zod/mini";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
// The server publishes prices every 60 s, so a socket that is silent for this long is dead.
const IDLE_TIMEOUT_MS = 150_000;

const liveEventSchema = z.object({ topics: z.array(z.string()) });

type SocketHandlers = {
  /** Returns the first message of a connection. */
  getSubscription: () => { accessToken: string; dataAgeMs: number | null };
  /** The first call of each connection confirms the subscription. */
  onEvent: (topics: string[]) => void;
  /** The socket reconnects by itself, unless the server rejected the access token. */
  onClose: (isUnauthenticated: boolean) => void;
};

export type LiveUpdates = {
  /** Returns a function that closes the socket. */
  openSocket: (handlers: SocketHandlers) => () => void;
};

export function createLiveUpdates(
  apiUrl: string,
  webSocketClass: unknown = WebSocket,
): LiveUpdates {
  const url = `${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/v1/live`;

  return {
    openSocket({ getSubscription, onEvent, onClose }) {
      const socket = new ReconnectingWebSocket(url, undefined, {
        WebSocket: webSocketClass,
        connectionTimeout: 15_000,
        // The jitter spreads out the reconnections that follow a server restart.
        minReconnectionDelay: 1_000 + Math.random() * 2_000,
        maxReconnectionDelay: 30_000,
        reconnectionDelayGrowFactor: 2,
        shouldReconnectOnClose: ({ code }) =>
          code !== UNAUTHENTICATED_CLOSE_CODE,
      });
      let idleTimer: ReturnType<typeof setTimeout> | undefined;

      socket.onopen = () => socket.send(JSON.stringify(getSubscription()));
      socket.onmessage = ({ data }) => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => socket.reconnect(), IDLE_TIMEOUT_MS);
        onEvent(liveEventSchema.parse(JSON.parse(String(data))).topics);
      };
      socket.onclose = ({ code }) => {
        clearTimeout(idleTimer);
        onClose(code === UNAUTHENTICATED_CLOSE_CODE);
      };
      return () => socket.close();
    },
  };
}
