import { SOCKET_CLOSE_CODES, SOCKET_PATH, type ClientSocketMessage, type ServerSocketMessage } from '@tutor/domain';
import type { Network } from '../adapters/core/core-adapters';
import { getBackoffDelayMs } from './backoff';

type SyncSocket = {
  ensureConnection(accessToken: string): void;
  /** Closes the current connection, so that the next `ensureConnection` opens a new one. */
  dropConnection(): void;
  closeSocket(): void;
};

type SyncSocketOptions = {
  apiUrl: string;
  network: Network;
  onVersion: (version: number) => void;
  /** The next sync cycle learns why the socket closed, and reconnects it when the cycle succeeds. */
  requestSync: () => void;
};

export function createSyncSocket({ apiUrl, network, onVersion, requestSync }: SyncSocketOptions): SyncSocket {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function handleClose({ code }: CloseEvent): void {
    socket = null;
    const isAccessRevoked = failureCount === 0 && Object.values<number>(SOCKET_CLOSE_CODES).includes(code);
    reconnectTimer = setTimeout(requestSync, isAccessRevoked ? 0 : getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  function dropConnection(): void {
    if (!socket) return;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  return {
    dropConnection,
    ensureConnection(accessToken) {
      if (socket || isClosed) return;
      clearTimeout(reconnectTimer);
      const message: ClientSocketMessage = { type: 'authenticate', accessToken };
      const newSocket = network.createWebSocket(`${apiUrl.replace(/^http/, 'ws')}${SOCKET_PATH}`);
      newSocket.onopen = () => newSocket.send(JSON.stringify(message));
      newSocket.onmessage = ({ data }: MessageEvent<string>) => {
        failureCount = 0;
        onVersion((JSON.parse(data) as ServerSocketMessage).version);
      };
      newSocket.onclose = handleClose;
      socket = newSocket;
    },
    closeSocket() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      dropConnection();
    },
  };
}
