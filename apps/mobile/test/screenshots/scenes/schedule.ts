import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createSession, createStudent, fetchRows, postOrThrow } from '../../../../server/test/factories';

async function openWeek(phone, path = '/') {
  await phone.openPath(path);
  await phone.page.getByRole('tab', { name: 'Week' }).click();
}

/** Adds a session in progress with long texts, which overlaps the next one, and a cancelled session. */
async function addUnusualSessions({ client }) {
  const confirmedOverlapIds = (await fetchRows(client, 'sessions')).map(({ id }) => id);
  const student = await createStudent(client, { name: 'Alexandria Featherstonehaugh-Cholmondeley de la Cruz' });
  await createSession(client, {
    studentId: student.id,
    startsAt: '2027-01-12T18:30:00.000Z',
    type: 'Tournament preparation and match analysis',
    location: 'Riverside Racquet and Fitness Club, indoor court 12',
    confirmedOverlapIds,
  });
  const session = await createSession(client, {
    studentId: getDemoStudentId('Ethan Cole'),
    startsAt: '2027-01-12T17:00:00.000Z',
  });
  await postOrThrow(client, `/v1/sessions/${session.id}/cancel`, { reason: 'Illness' });
}

export const scenes = [
  { name: 'day', isPopulated: true, prepare: (phone) => phone.openPath('/') },
  { name: 'week', isPopulated: true, prepare: (phone) => openWeek(phone) },
  {
    name: 'day-empty-offline',
    async prepare(phone) {
      await phone.openPath('/?date=2027-01-17');
      await phone.setConnected(false);
    },
  },
  { name: 'day-past', prepare: (phone) => phone.openPath('/?date=2026-12-30') },
  { name: 'day-time-off', prepare: (phone) => phone.openPath('/?date=2027-01-15') },
  {
    name: 'day-long-text',
    async prepare(phone) {
      await addUnusualSessions(phone);
      await phone.openPath('/');
    },
  },
  {
    name: 'week-overlap',
    async prepare(phone) {
      await addUnusualSessions(phone);
      await openWeek(phone);
    },
  },
  { name: 'onboarding', phoneOptions: {}, prepare: (phone) => phone.openPath('/') },
  {
    name: 'onboarding-other-time-zone',
    phoneOptions: { timezone: 'Europe/Rome' },
    async prepare(phone) {
      await createSession(phone.client, { startsAt: '2027-01-12T22:30:00.000Z' });
      await phone.openPath('/?date=2027-01-13');
    },
  },
  { name: 'week-time-off', prepare: (phone) => openWeek(phone, '/?date=2027-01-21') },
  { name: 'week-empty', prepare: (phone) => openWeek(phone, '/?date=2027-03-30') },
  {
    name: 'cancel-day',
    async prepare(phone) {
      await phone.openPath('/?date=2027-01-13');
      await phone.pressButton('Cancel this day');
    },
  },
  { name: 'wrap-up', isPopulated: true, prepare: (phone) => phone.openPath('/wrap-up') },
  {
    name: 'wrap-up-done',
    async prepare(phone) {
      await phone.openPath('/wrap-up');
      await phone.pressButton('No-show: Ethan Cole');
      await phone.pressButton('Completed: Aisha Rahman');
    },
  },
];
