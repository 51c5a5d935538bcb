import WebSocket from 'ws';
import { nodeFetch } from '../../../server/test/http-client';

/** Real HTTP and WebSocket connections, with an airplane mode. */
export class FakeNetwork {
  isConnected = true;
  /** Every request that the app started, as "METHOD /path". */
  requests = [];
  listeners = new Set();
  sockets = new Set();
  /** Replace it to drop, repeat or answer a request. `sendRequest()` sends it to the server. */
  interceptRequest = (sendRequest, _request) => sendRequest();

  setConnected(isConnected) {
    this.isConnected = isConnected;
    if (!isConnected) for (const socket of this.sockets) socket.terminate();
    for (const listener of this.listeners) listener(isConnected);
  }

  /** Delays every request, as a weak signal does, until the returned function is called. */
  pauseRequests() {
    let resumeRequests;
    const resumption = new Promise((resolve) => (resumeRequests = resolve));
    this.interceptRequest = (sendRequest) => resumption.then(sendRequest);
    return resumeRequests;
  }

  async fetch(url, init) {
    const request = { ...init, path: new URL(url).pathname };
    this.requests.push(`${request.method} ${request.path}`);
    if (!this.isConnected) throw new Error('Network request failed');
    return this.interceptRequest(() => nodeFetch(url, init), request);
  }

  createWebSocket(url) {
    const socket = new WebSocket(url);
    // Unlike the phone's WebSocket, `ws` throws when an error has no listener.
    socket.on('error', () => undefined);
    socket.on('close', () => this.sockets.delete(socket));
    this.sockets.add(socket);
    if (!this.isConnected) socket.terminate();
    return socket;
  }

  subscribeToConnection(listener) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }
}
