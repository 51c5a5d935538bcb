import { randomUUID } from 'node:crypto';
import { fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { createFakeCoreAdapters } from '../../test/adapters/fake-core-adapters';
import { setUpSyncServer } from '../../test/sync/set-up-sync-server';
import { createStudentMutation } from '../features/students/mutations';
import { AccountManager } from './account-manager';

const server = setUpSyncServer();
let adapters;
let accountManager;
let client;

const getAccount = () => accountManager.authStore.getState().account;
const listReplicaKeys = async () => (await adapters.storage.getAllKeys()).filter((key) => key.includes(':replica:'));
const setStatus = (status, reason) => server.call('setAccountStatus', client.professionalId, status, reason);
const revokeTokens = () => client.post('/v1/auth/sign-out', { refreshToken: client.refreshToken });

async function signInAndSync(authTokens) {
  await accountManager.signIn(authTokens);
  await getAccount().syncEngine.runSync();
}

async function signInAgain() {
  const { body } = await client.post('/v1/auth/sign-in', { email: client.email, password: client.password });
  await signInAndSync(body);
}

async function restartApp() {
  await accountManager.closeAccount();
  await accountManager.restoreAccount();
}

function addStudentOffline() {
  adapters.network.setConnected(false);
  return getAccount().syncEngine.enqueueMutation(createStudentMutation, { id: randomUUID(), name: 'Mia Torres' });
}

function restoreConnection() {
  adapters.network.setConnected(true);
  return accountManager.checkWithServer();
}

beforeEach(async () => {
  adapters = createFakeCoreAdapters(server.url);
  accountManager = new AccountManager(adapters, [createStudentMutation]);
  client = await server.createClient();
  await signInAndSync(client);
});
afterEach(() => accountManager.closeAccount());

test('keeps the refresh token out of the plain storage', () => {
  expect([...adapters.storage.entries.values()].join()).not.toContain(client.refreshToken);
});

test('stores the replica', async () => {
  expect(await listReplicaKeys()).toContain(`account:${client.professionalId}:replica:students`);
});

test('opens the account at the next check after the keychain fails at launch', async () => {
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain unavailable'));
  await restartApp();

  await accountManager.checkWithServer();

  expect(getAccount().professional.status).toBe('approved');
});

test('opens on the cached status without a connection', async () => {
  adapters.network.setConnected(false);

  await restartApp();
  await accountManager.checkWithServer();

  expect(getAccount().professional.status).toBe('approved');
});

test('stays signed in when a captive portal answers 401', async () => {
  adapters.network.interceptRequest = () => Response.json({ error: { code: 'unauthenticated' } }, { status: 401 });

  await restartApp();
  await accountManager.checkWithServer();

  expect(getAccount().professional.status).toBe('approved');
});

describe('a deferred approval', () => {
  let endDeferral;

  beforeEach(async () => {
    client = await server.call('createAccount', { status: 'pending' });
    await accountManager.signIn(client);
    endDeferral = accountManager.deferApproval();
    await setStatus('approved');
  });

  test('is not applied by a check', async () => {
    await accountManager.checkWithServer();

    expect(getAccount().professional.status).toBe('pending');
  });

  test('is applied by the first check after the deferral ends', async () => {
    endDeferral();

    await accountManager.checkWithServer();

    expect(getAccount().professional.status).toBe('approved');
  });
});

describe('suspension', () => {
  test('stops the sync engine without a foreground check', async () => {
    await setStatus('suspended', 'Expired certificate');

    await waitUntil(() => getAccount().syncEngine === null);
    expect(getAccount().professional).toMatchObject({ status: 'suspended', statusReason: 'Expired certificate' });
  });

  test('erases the replica', async () => {
    await setStatus('suspended');

    await accountManager.reloadProfessional();

    expect(await listReplicaKeys()).toEqual([]);
  });

  test('still applies after an offline restart', async () => {
    await setStatus('suspended');
    await accountManager.reloadProfessional();
    adapters.network.setConnected(false);

    await restartApp();

    expect(getAccount()).toMatchObject({ syncEngine: null, professional: { status: 'suspended' } });
  });

  test('is not undone by a pull that was answered before it', async () => {
    adapters.network.interceptRequest = async (sendRequest) => {
      adapters.network.interceptRequest = (sendLaterRequest) => sendLaterRequest();
      const pullResponse = await sendRequest();
      await setStatus('suspended');
      await accountManager.reloadProfessional();
      return pullResponse;
    };

    await accountManager.checkWithServer();

    expect(getAccount().professional.status).toBe('suspended');
  });

  test('keeps unsent edits until it is lifted', async () => {
    await addStudentOffline();
    await setStatus('suspended');
    await restoreConnection();

    await setStatus('approved');
    await accountManager.reloadProfessional();
    await getAccount().syncEngine.runSync();

    expect(await fetchRows(client, 'students')).toMatchObject([{ name: 'Mia Torres' }]);
  });
});

describe('a refused refresh', () => {
  test('signs out', async () => {
    await revokeTokens();

    await accountManager.checkWithServer();

    expect(getAccount()).toBeNull();
  });

  test('erases the replica', async () => {
    await revokeTokens();

    await accountManager.checkWithServer();

    expect(await listReplicaKeys()).toEqual([]);
  });

  test('keeps unsent edits until the same account signs in', async () => {
    await addStudentOffline();
    await revokeTokens();
    await restoreConnection();

    await signInAgain();

    const { rows } = await getAccount().client.sendRequest({ method: 'GET', path: '/v1/sync' });
    expect(rows.students).toMatchObject([{ name: 'Mia Torres' }]);
  });
});

describe('sign-out', () => {
  test('erases the replica', async () => {
    await accountManager.signOut();

    expect(await listReplicaKeys()).toEqual([]);
  });

  test('erases the replica at the next launch after a failed erasure', async () => {
    const removeKeys = adapters.storage.multiRemove.bind(adapters.storage);
    jest
      .spyOn(adapters.storage, 'multiRemove')
      .mockImplementationOnce(removeKeys)
      .mockRejectedValueOnce(new Error('Storage write failed'));
    await accountManager.signOut();

    await restartApp();

    expect(await listReplicaKeys()).toEqual([]);
  });

  test('revokes the token when the connection returns, also after a restart', async () => {
    adapters.network.setConnected(false);
    await accountManager.signOut();
    await restartApp();

    await restoreConnection();

    expect((await client.post('/v1/auth/refresh', { refreshToken: client.refreshToken })).status).toBe(401);
  });

  test('never sends unsent edits as another account', async () => {
    const otherClient = await server.createClient();
    await addStudentOffline();
    await accountManager.signOut();
    await restoreConnection();

    await signInAndSync(otherClient);

    expect(await fetchRows(otherClient, 'students')).toEqual([]);
  });
});

test('revokes a token that the keychain kept through an uninstall', async () => {
  await accountManager.closeAccount();
  adapters.storage.entries.clear();

  await accountManager.restoreAccount();
  await accountManager.checkWithServer();

  expect((await client.post('/v1/auth/refresh', { refreshToken: client.refreshToken })).status).toBe(401);
});
