import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createSession } from '../../../../server/test/factories';

const STUDENT_ID = getDemoStudentId('Mia Torres');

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
    name: 'sync-waiting',
    async prepare(phone) {
      await editGoalsOffline(phone);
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
  { name: 'unexpected-error', prepare: (phone) => openWithPull(phone, answerWithoutStudents, 'Something went wrong') },
];
