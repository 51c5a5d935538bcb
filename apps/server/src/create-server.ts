import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_MAX_REQUESTS_PER_MINUTE, type ServerConfig } from './config';
import { connectDatabase } from './database/connection';
import { EXPORT_POOL_SIZE } from './features/data-export/snapshot';
import { startSocketServer } from './features/sync/socket-server';
import { createUploadLocker } from './features/videos/upload-locker';
import { createHttpApp } from './http/create-http-app';
import { createTokenServices } from './http/tokens';
import { startJobRunner } from './jobs/job-runner';
import { JOBS, ROUTES } from './registry';
import type { ServerAdapters, Services } from './services';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 s idle timeout of common proxies, so the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type RunningServer = {
  url: string;
  httpServer: http.Server;
  services: Services;
  startJobs(): Promise<void>;
  /** Stops accepting connections and waits for running requests and jobs. */
  close(): Promise<void>;
};

/** Starts listening. The database must already be migrated. */
export async function createServer(config: ServerConfig, adapters: ServerAdapters): Promise<RunningServer> {
  const tokenServices = await createTokenServices(config.jwtSecret, adapters.clock);
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  await once(httpServer.listen(config.port, config.host), 'listening');
  const url = `http://${config.host}:${(httpServer.address() as AddressInfo).port}`;

  const services: Services = {
    ...adapters,
    ...connectDatabase(config.databaseUrl, adapters.logger),
    config: { maxRequestsPerMinute: DEFAULT_MAX_REQUESTS_PER_MINUTE, ...config, publicUrl: config.publicUrl ?? url },
    exportConnection: connectDatabase(config.databaseUrl, adapters.logger, EXPORT_POOL_SIZE),
    ...tokenServices,
    uploadLocker: createUploadLocker(config.databaseUrl, adapters.logger),
  };
  const handleRequest = createHttpApp(services, ROUTES).callback();
  // A handler can outlive its connection, so closing the HTTP server does not wait for it.
  const runningHandlers = new Set<Promise<void>>();
  httpServer.on('request', (request, response) => {
    const handler = handleRequest(request, response).finally(() => runningHandlers.delete(handler));
    runningHandlers.add(handler);
  });
  const stopSocketServer = await startSocketServer(services, httpServer);
  let stopJobRunner: (() => Promise<void>) | undefined;

  return {
    url,
    httpServer,
    services,
    async startJobs() {
      stopJobRunner = await startJobRunner(services, JOBS);
    },
    async close() {
      const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // A keep-alive connection becomes idle only when its running request ends.
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
      await Promise.all([once(httpServer.close(), 'close'), stopSocketServer(), stopJobRunner?.()]);
      clearTimeout(shutdownTimer);
      clearInterval(idleTimer);
      await Promise.race([Promise.all(runningHandlers), sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
      await Promise.all([services.pool.end(), services.exportConnection.pool.end(), services.uploadLocker.close()]);
    },
  };
}
