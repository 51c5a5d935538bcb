import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createSession, createStudent } from '../../../../server/test/factories';

const STUDENT_ID = getDemoStudentId('Mia Torres');
const FREE_START = '2027-01-12T20:00:00.000Z';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Torre';

async function editGoalsOffline(phone) {
  await phone.openPath(`/students/${STUDENT_ID}/edit`);
  await phone.setConnected(false);
  await phone.page.getByLabel('Goals').fill('Qualify for regionals with a reliable kick serve.');
  await phone.pressButton('Save student');
}

async function causeConflict(phone, otherEditedAt) {
  await editGoalsOffline(phone);
  await phone.client.patch(`/v1/students/${STUDENT_ID}`, { goals: 'Enjoy the winter league.' });
  const condition = `professional_id = '${phone.account.professionalId}'`;
  await phone.server.call('runSql', `update students set updated_at = '${otherEditedAt}' where ${condition}`);
  await phone.setConnected(true);
}

async function openEditorOffline(phone, studentId) {
  await phone.openPath(`/sessions/new?studentId=${studentId}&startsAt=${FREE_START}`);
  await phone.setConnected(false);
}

async function bookSessionOffline(phone) {
  await openEditorOffline(phone, getDemoStudentId('Aisha Rahman'));
  await phone.pressButton('Save session');
}

async function openWithPull(phone, handlePull, expectedText) {
  await phone.page.route('**/v1/sync?*', handlePull);
  await phone.page.goto(phone.previewUrl);
  await phone.page.getByText(expectedText).waitFor();
}

async function answerWithoutStudents(route) {
  const response = await route.fetch();
  const page = await response.json();
  await route.fulfill({ response, json: { ...page, rows: { ...page.rows, students: [] } } });
}

async function answerWithServerError(route) {
  await route.fulfill({ response: await route.fetch(), status: 500, json: { error: { code: 'internal_error' } } });
}

export const scenes = [
  {
    name: 'sync-rejected',
    isPopulated: true,
    async prepare(phone) {
      await causeConflict(phone, '2027-01-13');
      await phone.pressButton("1 change didn't sync");
    },
  },
  {
    name: 'sync-conflict-won',
    async prepare(phone) {
      await causeConflict(phone, '2027-01-11');
      await phone.pressButton('Your edit replaced an earlier one');
    },
  },
  {
    name: 'sync-discard',
    async prepare(phone) {
      await causeConflict(phone, '2027-01-13');
      await phone.pressButton("1 change didn't sync");
      await phone.pressButton('Discard');
    },
  },
  {
    name: 'sync-overlap-long-name',
    async prepare(phone) {
      await bookSessionOffline(phone);
      await phone.pressButton(/Aisha Rahman.*Scheduled/);
      await phone.pressButton('Add record');
      await phone.page.getByLabel('Summary', { exact: true }).fill('Worked on the kick serve and the toss.');
      await phone.pressButton('Save record');
      await phone.client.patch(`/v1/students/${STUDENT_ID}`, { name: LONG_NAME });
      await createSession(phone.client, { studentId: STUDENT_ID, startsAt: FREE_START });
      await phone.setConnected(true);
      await phone.openPath('/sync');
      await phone.page.getByText(/^Overlaps Max/).waitFor();
    },
  },
  {
    name: 'sync-waiting',
    async prepare(phone) {
      await bookSessionOffline(phone);
      await phone.pressButton(/You're offline/);
    },
  },
  {
    name: 'sync-waiting-series',
    phoneOptions: {},
    async prepare(phone) {
      await openEditorOffline(phone, (await createStudent(phone.client)).id);
      await phone.pressButton(/^Repeat/);
      await phone.page.getByRole('radio', { name: 'Weekly', exact: true }).click();
      await phone.pressButton('Done');
      await phone.pressButton(/^Save \d+ sessions/);
      await phone.pressButton(/You're offline/);
    },
  },
  {
    name: 'sync-after-restore',
    phoneOptions: {},
    isPopulated: true,
    async prepare(phone) {
      const session = await createSession(phone.client, { startsAt: '2027-01-13T20:00:00.000Z' });
      await phone.openPath(`/sessions/${session.id}/edit`);
      await phone.setConnected(false);
      await phone.pressButton(/^Location/);
      await phone.page.getByRole('textbox', { name: /^Location/ }).fill('Court 5');
      await phone.pressButton('Done');
      await phone.pressButton(/^Save/);
      await phone.server.call('runSql', `delete from sessions where id = '${session.id}'`);
      await phone.server.call(
        'runSql',
        `update professionals set sync_epoch = gen_random_uuid() where id = '${phone.account.professionalId}'`,
      );
      await phone.setConnected(true);
      await phone.pressButton("1 change didn't sync");
    },
  },
  { name: 'sync-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/sync') },
  {
    name: 'first-sync-loading',
    phoneOptions: {},
    prepare: (phone) => openWithPull(phone, () => undefined, 'Getting ready'),
  },
  {
    name: 'first-sync-offline',
    phoneOptions: {},
    prepare: (phone) => openWithPull(phone, (route) => route.abort(), 'Retry'),
  },
  {
    name: 'first-sync-failed',
    phoneOptions: {},
    prepare: (phone) => openWithPull(phone, answerWithServerError, 'Retry'),
  },
  {
    name: 'sync-failed',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/sync');
      await phone.page.route('**/v1/sync?*', answerWithServerError);
      await phone.client.patch('/v1/me', { bio: 'Tennis coach' });
      await phone.page.getByText('The last sync failed.').waitFor();
    },
  },
  { name: 'page-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath('/unknown/page') },
  {
    name: 'unexpected-error',
    isErrorExpected: true,
    prepare: (phone) => openWithPull(phone, answerWithoutStudents, 'Something went wrong'),
  },
];
