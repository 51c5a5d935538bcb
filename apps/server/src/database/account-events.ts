import { Client } from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from './connection';
import { executeSql } from './execute-sql';
import type { Database } from './schema';

const CHANNEL = 'account_events';
const RECONNECT_DELAY_MS = 500;

export type AccountEvent =
  | { type: 'version_changed'; professionalId: string; version: number }
  /** The account's status changed or one of its refresh tokens was revoked. */
  | { type: 'access_changed'; professionalId: string };

/** Inside a transaction, PostgreSQL delivers `event` to every server process at commit. */
export async function publishAccountEvent(database: Database, event: AccountEvent): Promise<void> {
  await executeSql(database, 'select pg_notify($1, $2)', [CHANNEL, JSON.stringify(event)]);
}

type SubscriptionOptions = {
  databaseUrl: string;
  logger: Logger;
  onEvent: (event: AccountEvent) => void;
  /** Events published while the connection was down are lost. */
  onReconnect: () => void;
};

/** Holds a LISTEN connection, replacing it whenever it ends. Returns the function that unsubscribes. */
export async function subscribeToAccountEvents(options: SubscriptionOptions): Promise<() => Promise<void>> {
  const { databaseUrl, logger, onEvent, onReconnect } = options;
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('notification', ({ payload = '' }) => onEvent(JSON.parse(payload) as AccountEvent));
    client.on('error', scheduleReconnect);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function scheduleReconnect(error: unknown): void {
    if (isClosed) return;
    logger.warn({ err: error }, 'LISTEN connection failed');
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      void client.end();
      connectClient().then(onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  return async () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
