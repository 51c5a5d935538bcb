import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AssistantProvider } from './adapters/assistant-provider';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/push-sender';
import type { ServerConfig } from './config';
import type { DatabaseConnection } from './database/connection';
import type { Database } from './database/schema';
import type { UploadLocker } from './features/videos/upload-locker';
import type { TokenServices } from './http/tokens';

/** Everything outside the process except PostgreSQL and the media volume. An entry point passes these in. */
export type ServerAdapters = {
  assistantProvider: AssistantProvider;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
};

/** What routes and jobs receive. */
export type Services = ServerAdapters &
  TokenServices & {
    config: Required<ServerConfig>;
    database: Database;
    exportConnection: DatabaseConnection;
    pool: Pool;
    uploadLocker: UploadLocker;
  };
