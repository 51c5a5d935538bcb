import { randomUUID } from 'node:crypto';
import { listDates } from '@tutor/domain';
import { postOrThrow } from './factories';

export function buildSlot(fields = {}) {
  return { id: randomUUID(), weekday: 1, startTime: '09:00', endTime: '12:00', ...fields };
}

export async function createSlot(client, fields) {
  const slot = buildSlot(fields);
  await postOrThrow(client, '/v1/availability-slots', { slots: [slot] });
  return slot;
}

export function buildExceptionRange({ startDate = '2027-02-15', endDate = startDate, ...fields } = {}) {
  return { ids: listDates(startDate, endDate).map(() => randomUUID()), startDate, endDate, allDay: true, ...fields };
}

export function createExceptionRange(client, fields) {
  return postOrThrow(client, '/v1/availability-exceptions', buildExceptionRange(fields));
}
