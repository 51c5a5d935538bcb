import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createPackage, createSession, createStudent } from '../../../../server/test/factories';

function openProfile(phone, name, tab = 'sessions') {
  return phone.openPath(`/students/${getDemoStudentId(name)}?tab=${tab}`);
}

async function pressButtons(phone, buttonNames) {
  for (const buttonName of buttonNames) await phone.pressButton(buttonName);
}

/** A scene that opens the student's profile and presses `buttonNames` in order. */
function createProfileScene(name, studentName, buttonNames) {
  return {
    name,
    async prepare(phone) {
      await openProfile(phone, studentName);
      await pressButtons(phone, buttonNames);
    },
  };
}

async function openNewProfile(phone, tab) {
  const student = await createStudent(phone.client);
  await phone.openPath(`/students/${student.id}?tab=${tab}`);
}

export const scenes = [
  { name: 'student-packages', isPopulated: true, prepare: (phone) => openProfile(phone, 'Mia Torres', 'packages') },
  {
    name: 'student-sessions',
    isPopulated: true,
    async prepare(phone) {
      await createSession(phone.client, {
        studentId: getDemoStudentId('Mia Torres'),
        startsAt: '2027-03-02T19:00:00Z',
      });
      await openProfile(phone, 'Mia Torres');
      await phone.page.getByRole('tab', { name: 'Sessions' }).evaluate((tab) => tab.scrollIntoView());
    },
  },
  {
    name: 'student-editor',
    isPopulated: true,
    prepare: (phone) => phone.openPath(`/students/${getDemoStudentId('Mia Torres')}/edit`),
  },
  { name: 'student-sessions-empty', phoneOptions: {}, prepare: (phone) => openNewProfile(phone, 'sessions') },
  { name: 'student-packages-empty', phoneOptions: {}, prepare: (phone) => openNewProfile(phone, 'packages') },
  {
    name: 'student-long-text',
    phoneOptions: {},
    async prepare(phone) {
      const { id: studentId } = await createStudent(phone.client, {
        name: 'Alexandria Featherstonehaugh-Cholmondeley de la Cruz',
        level: 'Under 18 · National performance squad, second year',
        notes: 'Prefers early mornings and needs a long warm-up after the shoulder injury. '.repeat(6),
        email: 'alexandria.featherstonehaugh-cholmondeley@example.com',
      });
      const name = 'Winter indoor performance block with match analysis and fitness';
      await createPackage(phone.client, {
        studentId,
        name,
        totalSessions: 100,
        initialUsedSessions: 42,
        price: '99999.99',
        currency: 'CHF',
        validityDays: 60,
      });
      await createPackage(phone.client, { studentId, price: '10000.00', currency: 'JPY' });
      await phone.openPath(`/students/${studentId}?tab=packages`);
    },
  },
  createProfileScene('student-details', 'Mia Torres', [/^Goals/]),
  {
    name: 'student-two-phone-numbers',
    async prepare(phone) {
      await phone.client.patch(`/v1/students/${getDemoStudentId('Mia Torres')}`, { phone: '+1 212 555 0188' });
      await openProfile(phone, 'Mia Torres', 'videos');
      await phone.pressButton('Text');
    },
  },
  createProfileScene('student-no-phone-number', 'Omar Haddad', ['Call']),
  createProfileScene('student-menu', 'Omar Haddad', ['Student actions']),
  createProfileScene('student-archive', 'Mia Torres', ['Student actions', 'Archive student']),
  {
    name: 'student-archived-offline',
    async prepare(phone) {
      await openProfile(phone, 'Mia Torres');
      await phone.setConnected(false);
      await pressButtons(phone, ['Student actions', 'Archive student', /^Archive and cancel/]);
    },
  },
  { name: 'student-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath('/students/unknown') },
];
