import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createPackage, createSession, createStudent } from '../../../../server/test/factories';

function openProfile(phone, name, tab = 'sessions') {
  return phone.openPath(`/students/${getDemoStudentId(name)}?tab=${tab}`);
}

async function openArchiveSheet(phone) {
  await phone.pressButton('Student actions');
  await phone.pressButton('Archive student');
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
  {
    name: 'student-details',
    async prepare(phone) {
      await openProfile(phone, 'Mia Torres');
      await phone.pressButton(/^Goals/);
    },
  },
  {
    name: 'student-two-phone-numbers',
    async prepare(phone) {
      await phone.client.patch(`/v1/students/${getDemoStudentId('Mia Torres')}`, { phone: '+1 212 555 0188' });
      await openProfile(phone, 'Mia Torres', 'videos');
      await phone.pressButton('Text');
    },
  },
  {
    name: 'student-no-phone-number',
    async prepare(phone) {
      await openProfile(phone, 'Omar Haddad');
      await phone.pressButton('Call');
    },
  },
  {
    name: 'student-menu',
    async prepare(phone) {
      await openProfile(phone, 'Omar Haddad');
      await phone.pressButton('Student actions');
    },
  },
  {
    name: 'student-archive',
    async prepare(phone) {
      await openProfile(phone, 'Mia Torres');
      await openArchiveSheet(phone);
    },
  },
  {
    name: 'student-archived-offline',
    async prepare(phone) {
      await openProfile(phone, 'Mia Torres');
      await phone.setConnected(false);
      await openArchiveSheet(phone);
      await phone.pressButton(/^Archive and cancel/);
    },
  },
  { name: 'student-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath('/students/unknown') },
];
