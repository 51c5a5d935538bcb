import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { systemClock } from '../src/adapters/clock';
import { createServer } from '../src/create-server';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { allowPreviewOrigin } from './allow-preview-origin';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database-server';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, seedDemoAccounts } from './demo/demo-accounts';
import { FakeAssistantProvider } from './fakes/fake-assistant-provider';
import { FakeMailer } from './fakes/fake-mailer';
import { FakePushSender } from './fakes/fake-push-sender';

async function main(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const logger = createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);

  const server = await createServer(
    {
      databaseUrl,
      // Refresh tokens are in the database, so a new secret at each start signs nobody out.
      jwtSecret: randomBytes(32).toString('hex'),
      mediaDirectory: path.resolve('.data/media'),
      host: process.env.HOST ?? '127.0.0.1',
      port: Number(process.env.PORT ?? 3000),
      publicUrl: process.env.PUBLIC_URL,
      trustedProxyCount: 0,
    },
    {
      assistantProvider: new FakeAssistantProvider(),
      clock: systemClock,
      logger,
      mailer: new FakeMailer(({ to, subject, text }) => console.log(`Email to ${to}: ${subject}\n${text}`)),
      pushSender: new FakePushSender(),
    },
  );
  allowPreviewOrigin(server.httpServer);
  await seedDemoAccounts(server.services);
  await server.startJobs();

  console.log(`API: ${server.services.config.publicUrl}`);
  console.log(`Demo accounts (password: ${DEMO_PASSWORD})`);
  for (const { email, description } of DEMO_ACCOUNTS) console.log(`  ${email.padEnd(24)}${description}`);
}

void main();
