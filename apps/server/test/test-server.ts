import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { AccountStatus } from '@tutor/domain';
import { createTemporaryDatabase, dropDatabase } from '../dev/database-server';
import { FakeAssistantProvider } from '../dev/fakes/fake-assistant-provider';
import { FakeMailer } from '../dev/fakes/fake-mailer';
import { FakePushSender } from '../dev/fakes/fake-push-sender';
import { createServer } from '../src/create-server';
import { migrateDatabase } from '../src/database/migrate';
import { issueAuthTokens } from '../src/features/auth/auth-tokens';
import { hashPassword } from '../src/features/auth/passwords';
import { createProfessional } from '../src/features/professionals/commands';
import { createLogger } from '../src/logger';
import type { Services } from '../src/services';
import { FakeClock } from './fake-clock';

export const TEST_PASSWORD = 'correct horse battery';
const TEST_JWT_SECRET = 'test-only-secret-0123456789-abcdefghijklmnop';

/** Starts a server on a free port, with its own database, media directory and fakes. Jobs run after `startJobs()`. */
export async function startTestServer<Overrides extends object>(adapterOverrides?: Overrides) {
  const adapters = {
    assistantProvider: new FakeAssistantProvider(),
    clock: new FakeClock(),
    logger: createLogger('error'),
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    ...adapterOverrides,
  };
  const config = {
    databaseUrl: await createTemporaryDatabase(),
    jwtSecret: TEST_JWT_SECRET,
    mediaDirectory: await fs.mkdtemp(path.join(os.tmpdir(), 'tutor-media-')),
    host: '127.0.0.1',
    port: 0,
    trustedProxyCount: 1,
  };
  await migrateDatabase(config.databaseUrl, adapters.logger);
  const server = await createServer(config, adapters);
  return {
    ...server,
    ...adapters,
    adapters,
    config,
    async close() {
      await server.close();
      await dropDatabase(config.databaseUrl);
      await fs.rm(config.mediaDirectory, { recursive: true });
    },
  };
}

export type AccountFields = {
  email?: string;
  name?: string;
  timezone?: string;
  status?: AccountStatus;
  statusReason?: string;
};

/** Creates a signed-in account without any rows. It is approved and in UTC unless `fields` says otherwise. */
export async function createAccount(services: Services, fields: AccountFields = {}) {
  const { email = `${randomUUID()}@example.com`, name = 'Dana Whitfield', timezone = 'UTC' } = fields;
  const { status = 'approved', statusReason = null } = fields;
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const { userId, professionalId } = await createProfessional(services, { email, passwordHash, name, timezone });
  await services.database
    .updateTable('professionals')
    .set({ status, statusReason })
    .where('id', '=', professionalId)
    .execute();
  return { userId, professionalId, email, password: TEST_PASSWORD, ...(await issueAuthTokens(services, userId)) };
}
