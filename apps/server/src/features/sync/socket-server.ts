import { once } from 'node:events';
import type http from 'node:http';
import { SOCKET_CLOSE_CODES, SOCKET_PATH, type ServerSocketMessage } from '@tutor/domain';
import { WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import { subscribeToAccountEvents, type AccountEvent } from '../../database/account-events';
import { ApiError } from '../../http/api-error';
import { APPROVED_ONLY, authorizeAccount } from '../../http/authentication';
import { ACCESS_PURPOSE, verifyToken, type TokenClaims } from '../../http/tokens';
import type { Services } from '../../services';

const MAX_MESSAGE_SIZE_BYTES = 4_096;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
const GENERIC_CLOSE_CODE = 1008;

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), accessToken: z.string() });

type Connection = { socket: WebSocket; claims: TokenClaims };

/** Tells connected devices when their professional's version changes. Returns the function that stops it. */
export async function startSocketServer(services: Services, httpServer: http.Server): Promise<() => Promise<void>> {
  const connectionsByProfessionalId = new Map<string, Set<Connection>>();

  async function acceptSocket(socket: WebSocket): Promise<void> {
    const claims = await verifyToken(services, ACCESS_PURPOSE, await readAccessToken(socket));
    const { professional } = await authorizeAccount(services.database, claims, APPROVED_ONLY);
    if (socket.readyState !== WebSocket.OPEN) return;

    const connection = { socket, claims };
    const connections = connectionsByProfessionalId.get(professional.id) ?? new Set();
    connectionsByProfessionalId.set(professional.id, connections.add(connection));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) connectionsByProfessionalId.delete(professional.id);
    });
    // An event published between the first check and the registration was missed.
    await reauthorizeConnection(connection);
  }

  async function reauthorizeConnection({ socket, claims }: Connection): Promise<void> {
    const { syncVersion } = await authorizeAccount(services.database, claims, APPROVED_ONLY);
    sendVersion(socket, syncVersion);
  }

  function handleEvent(event: AccountEvent): void {
    for (const connection of connectionsByProfessionalId.get(event.professionalId) ?? []) {
      if (event.type === 'version_changed') sendVersion(connection.socket, event.version);
      else reauthorizeConnection(connection).catch((error: unknown) => closeSocket(connection.socket, error));
    }
  }

  function terminateSockets(): void {
    for (const socket of server.clients) socket.terminate();
  }

  const unsubscribe = await subscribeToAccountEvents({
    databaseUrl: services.config.databaseUrl,
    logger: services.logger,
    onEvent: handleEvent,
    // Reconnecting makes each device authenticate and pull again, which replaces the lost events.
    onReconnect: terminateSockets,
  });
  const server = new WebSocketServer({ server: httpServer, path: SOCKET_PATH, maxPayload: MAX_MESSAGE_SIZE_BYTES });
  const stopHeartbeat = startHeartbeat(server);
  server.on('connection', (socket) => {
    // ws closes the socket itself after a protocol error, but throws when the event has no listener.
    socket.on('error', (error) => services.logger.debug({ err: error }, 'Socket failed'));
    acceptSocket(socket).catch((error: unknown) => closeSocket(socket, error));
  });

  return async () => {
    stopHeartbeat();
    server.close();
    terminateSockets();
    await unsubscribe();
  };
}

/** The token is the first message, not part of the URL, so it never reaches a proxy's log. */
async function readAccessToken(socket: WebSocket): Promise<string> {
  const signal = AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS);
  const [data] = (await once(socket, 'message', { signal })) as [Buffer];
  return authenticateMessageSchema.parse(JSON.parse(data.toString())).accessToken;
}

function sendVersion(socket: WebSocket, version: number): void {
  socket.send(JSON.stringify({ type: 'version_changed', version } satisfies ServerSocketMessage));
}

function closeSocket(socket: WebSocket, error: unknown): void {
  if (!(error instanceof ApiError)) socket.close(GENERIC_CLOSE_CODE);
  else socket.close(error.status === 403 ? SOCKET_CLOSE_CODES.notApproved : SOCKET_CLOSE_CODES.unauthenticated);
}

/** Terminates sockets that did not answer the previous ping, such as those of phones that lost signal. */
function startHeartbeat(server: WebSocketServer): () => void {
  const unansweredSockets = new WeakSet<WebSocket>();
  server.on('connection', (socket) => socket.on('pong', () => unansweredSockets.delete(socket)));
  const timer = setInterval(() => {
    for (const socket of server.clients) {
      if (unansweredSockets.has(socket)) socket.terminate();
      else socket.ping();
      unansweredSockets.add(socket);
    }
  }, PING_INTERVAL_MS);
  return () => clearInterval(timer);
}
