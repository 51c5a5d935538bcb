import type http from 'node:http';

/** The browser preview is served from another port of the same host, so it needs CORS headers. A phone does not. */
export function allowPreviewOrigin(httpServer: http.Server): void {
  httpServer.prependListener('request', ({ headers }, response) => {
    const { origin = '', host = '' } = headers;
    if (!URL.canParse(origin)) return;
    const { hostname } = new URL(origin);
    if (hostname !== 'localhost' && hostname !== '127.0.0.1' && !host.startsWith(`${hostname}:`)) return;
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Methods', 'GET, HEAD, POST, PUT, PATCH, DELETE');
    response.setHeader('Access-Control-Allow-Headers', headers['access-control-request-headers'] ?? '');
    response.setHeader('Access-Control-Expose-Headers', '*');
    response.setHeader('Access-Control-Max-Age', '600');
  });
}
