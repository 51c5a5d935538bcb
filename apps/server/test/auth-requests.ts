import { randomInt, randomUUID } from 'node:crypto';

const BATCH_SIZE = 35;

export const generateEmail = () => `${randomUUID()}@example.com`;
export const generateIpAddress = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;

/** Posts to `/v1/auth/<action>`. Each call has its own address by default, so tests share no rate limit. */
export function postAuth(server, action, body, ipAddress = generateIpAddress()) {
  return server.createAnonymousClient().post(`/v1/auth/${action}`, body, { 'X-Forwarded-For': ipAddress });
}

/** Sends `requestCount` requests in concurrent batches and returns the number of responses per status. */
export async function countStatuses(requestCount, sendRequest) {
  const countsByStatus = {};
  for (let remainingCount = requestCount; remainingCount > 0; remainingCount -= BATCH_SIZE) {
    const batch = Array.from({ length: Math.min(remainingCount, BATCH_SIZE) }, () => sendRequest());
    for (const { status } of await Promise.all(batch)) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

export function findLastEmail(sentEmails, email) {
  return sentEmails.findLast(({ to }) => to === email);
}

export function readSignUpCode(sentEmails, email) {
  return findLastEmail(sentEmails, email).text.match(/\d{6}/)[0];
}

export function readResetUrl(sentEmails, email) {
  return findLastEmail(sentEmails, email).text.match(/http\S+/)[0];
}

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}
