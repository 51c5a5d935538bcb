import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../../server/test/wait-until';
import { AccountManager } from '../../src/account/account-manager';
import { MUTATION_DEFINITIONS } from '../../src/features/mutation-definitions';
import { createStudentMutation } from '../../src/features/students/mutations';
import { createFakeCoreAdapters } from '../adapters/fake-core-adapters';

/** The app without React: the real account manager and sync engine, signed in as the account of `client`. */
export async function startHeadlessPhone(client) {
  const adapters = createFakeCoreAdapters(client.baseUrl);
  const accountManager = new AccountManager(adapters, MUTATION_DEFINITIONS);
  const getEngine = () => accountManager.authStore.getState().account.syncEngine;
  const attemptSync = () => Promise.allSettled([getEngine().runSync()]);
  await accountManager.signIn(client);
  await getEngine().runSync();

  return {
    ...adapters,
    getEngine,
    getQueueState: () => getEngine().queueStore.getState(),
    listRows: (table) => getEngine().replicaStore.getState().replica.listRows(table),
    enqueueMutation: (definition, input) => getEngine().enqueueMutation(definition, input),
    enqueueStudent: (name = 'Mia Torres') =>
      getEngine().enqueueMutation(createStudentMutation, { id: randomUUID(), name }),
    /** Runs one sync cycle and ignores its failure. */
    attemptSync,
    async attemptSyncRepeatedly(attemptCount) {
      for (let index = 0; index < attemptCount; index += 1) await attemptSync();
    },
    /** Passes the requests for `path` to `handleRequest` and delivers all others. */
    interceptPath(path, handleRequest) {
      adapters.network.interceptRequest = (sendRequest, request) =>
        request.path === path ? handleRequest(sendRequest) : sendRequest();
    },
    async restartApp() {
      await accountManager.closeAccount();
      await accountManager.restoreAccount();
      await waitUntil(() => ['complete', 'firstSync'].includes(getEngine().statusStore.getState().loadPhase));
    },
    stopApp: () => accountManager.closeAccount(),
  };
}
