import { once } from 'node:events';
import { SOCKET_PATH } from '@tutor/domain';
import { WebSocket } from 'ws';

type SocketCredentials = { baseUrl: string; accessToken: string };

/** Opens a socket and sends the token. `closeCode` resolves when the socket closes. */
export async function openSocket({ baseUrl, accessToken }: SocketCredentials) {
  const socket = new WebSocket(`${baseUrl}${SOCKET_PATH}`);
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  return { socket, closeCode };
}

/** `openSocket`, resolved once the server has accepted the token. */
export async function connectSocket(credentials: SocketCredentials) {
  const connection = await openSocket(credentials);
  await once(connection.socket, 'message');
  return connection;
}
