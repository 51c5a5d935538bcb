import fs from 'node:fs/promises';
import dotenv from 'dotenv';
import pino from 'pino';
import { systemClock } from './adapters/clock';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createSmtpMailer } from './adapters/mailer';
import { createOpenAiAssistantProvider } from './adapters/openai-assistant-provider';
import { ConfigError, createServerConfig, parseEnvironment } from './config';
import { createServer } from './create-server';
import { isDatabaseUnavailable } from './database/database-errors';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './logger';

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  const environment = parseEnvironment(process.env);
  // Buffering saves one system call per request.
  const logger = createLogger('info', pino.destination({ sync: false, minLength: 4_096, periodicFlush: 200 }));
  await fs.mkdir(environment.MEDIA_DIRECTORY, { recursive: true });
  await migrateDatabase(environment.DATABASE_URL, logger);

  const server = await createServer(createServerConfig(environment), {
    assistantProvider: createOpenAiAssistantProvider({
      url: environment.ASSISTANT_URL,
      model: environment.ASSISTANT_MODEL,
      apiKey: environment.ASSISTANT_API_KEY,
    }),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM }),
    pushSender: createExpoPushSender({ url: environment.PUSH_URL, logger }),
  });
  await server.startJobs();
  const shutdownSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ url: server.url }, 'Server started');

  await shutdownSignal;
  await server.close();
  logger.info('Server stopped');
  // pino's own flush at exit retries forever when the reader of standard output has gone.
  await new Promise((resolve) => logger.flush(resolve));
}

main().catch((error: unknown) => {
  if (error instanceof ConfigError) console.error(error.message);
  else if (isDatabaseUnavailable(error)) console.error('Cannot connect to PostgreSQL at DATABASE_URL.');
  else console.error(error);
  process.exit(1);
});
