import { sql } from 'kysely';
import { seedPractice } from '../../dev/demo/seed-practice';
import { runWriteTransaction } from '../../src/database/write-transaction';
import { createNotification } from '../../src/features/notifications/create-notification';
import { setAccountStatus } from '../../src/features/professionals/commands';
import { JOBS } from '../../src/registry';
import { createAccount } from '../test-server';

/** What a test can do inside a forked server, through `server.call(name, ...parameters)`. */
export function createServerControls(server) {
  const { services } = server;
  return {
    callAdapter: (adapterName, methodName, ...parameters) => server.adapters[adapterName][methodName](...parameters),
    createAccount: (fields) => createAccount(services, fields),
    createNotification: (professionalId, content) =>
      runWriteTransaction(services, { professionalId }, (transaction) => createNotification(transaction, content)),
    getDatabaseUrl: () => server.config.databaseUrl,
    listSentEmails: () => server.mailer.sentEmails,
    runJob: (name, payload) => JOBS.find((job) => job.name === name).run(services, payload),
    runSql: async (text) => (await sql.raw(text).execute(services.database)).rows,
    seedPractice: (professionalId) => seedPractice(services, professionalId),
    setAccountStatus: (professionalId, status, reason) => setAccountStatus(services, professionalId, status, reason),
    setNow: (now) => server.clock.setNow(now),
  };
}
