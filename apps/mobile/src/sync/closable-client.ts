import type { AccountClient } from '../api/account-client';

type ClosableClient = AccountClient & { closeClient(): void };

/** Refuses requests once closed, so a cycle that is running at sign-out cannot send an edit that the user discards. */
export function createClosableClient(client: AccountClient): ClosableClient {
  let isClosed = false;

  return {
    ...client,
    sendRequest: (request) =>
      isClosed ? Promise.reject(new Error('The client is closed')) : client.sendRequest(request),
    closeClient() {
      isClosed = true;
    },
  };
}
