import { createPackage, createSession, createStudent } from '../../../../server/test/factories';
import { fetchDemoSession, openDemoSession } from '../demo-sessions';

const STARTS_AT = '2027-01-12T17:00:00.000Z';

/** A scene that opens today's session of a demo student and presses `buttonNames` in order. */
function createScene(name, studentName, buttonNames = []) {
  return {
    name,
    async prepare(phone) {
      await openDemoSession(phone, studentName);
      for (const buttonName of buttonNames) await phone.pressButton(buttonName);
    },
  };
}

async function completeLinkedSession(phone, sessionPackage) {
  const session = await createSession(phone.client, { sessionPackage, startsAt: STARTS_AT });
  await phone.openPath(`/sessions/${session.id}`);
  await phone.pressButton('Mark completed');
}

export const scenes = [
  { ...createScene('session', 'Mia Torres'), isPopulated: true },
  { ...createScene('completion', 'Mia Torres', ['Mark completed']), isPopulated: true },
  createScene('completion-payment', 'Mia Torres', ['Mark completed', /^Record payment/]),
  createScene('completion-payment-recorded', 'Mia Torres', ['Mark completed', /^Record payment/, 'Save payment']),
  {
    name: 'completion-last-credit',
    phoneOptions: {},
    prepare: async (phone) =>
      completeLinkedSession(phone, await createPackage(phone.client, { initialUsedSessions: 9 })),
  },
  {
    name: 'completion-without-credit',
    phoneOptions: {},
    async prepare(phone) {
      const sessionPackage = await createPackage(phone.client, { initialUsedSessions: 10, price: '0' });
      await createPackage(phone.client, { studentId: sessionPackage.studentId, name: 'Spring 10-pack' });
      await completeLinkedSession(phone, sessionPackage);
    },
  },
  {
    name: 'completion-of-future-session',
    async prepare(phone) {
      await openDemoSession(phone, 'Mia Torres', '2027-01-16');
      await phone.pressButton('Mark completed');
    },
  },
  createScene('session-online', 'Priya Nair'),
  createScene('session-no-show', 'Mia Torres', ['No-show']),
  createScene('session-change-status', 'Noah Kim', ['Change status']),
  createScene('cancel-without-reason', 'Mia Torres', ['Cancel session', 'Cancel this session']),
  {
    name: 'session-cancelled',
    async prepare(phone) {
      const session = await fetchDemoSession(phone, 'Mia Torres');
      await phone.client.post(`/v1/sessions/${session.id}/cancel`, { reason: 'Courts closed for snow' });
      await phone.openPath(`/sessions/${session.id}`);
    },
  },
  createScene('cancel-completed', 'Noah Kim', ['Cancel session']),
  {
    name: 'session-offline-long-text',
    phoneOptions: {},
    async prepare(phone) {
      const student = await createStudent(phone.client, { name: 'Alexandria Featherstonehaugh-Cholmondeley' });
      const session = await createSession(phone.client, {
        studentId: student.id,
        startsAt: STARTS_AT,
        type: 'Advanced calculus and exam technique, with a full mock paper',
        location: 'Stephen A. Schwarzman Building, Rose Main Reading Room, 476 Fifth Avenue, New York',
      });
      await phone.openPath(`/sessions/${session.id}`);
      await phone.setConnected(false);
      await phone.pressButton('No-show');
    },
  },
  { name: 'session-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath('/sessions/missing') },
];
