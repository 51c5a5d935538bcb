import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { fetchRows } from '../../../../server/test/factories';
import { createMessage } from '../../../../server/test/record-factories';

const MIA_ID = getDemoStudentId('Mia Torres');
const THREAD_PATH = `/students/${MIA_ID}?tab=thread`;
const LONG_BODY = 'The toss drifts left in the second set, so the second serve loses its kick. '.repeat(6);

async function createLinkedMessage({ client }) {
  const findRowId = async (table) => (await fetchRows(client, table)).find(({ studentId }) => studentId === MIA_ID)?.id;
  return createMessage(client, {
    studentId: MIA_ID,
    kind: 'update',
    body: 'The knee bend on the backhand is much deeper than in November.',
    sessionId: await findRowId('sessions'),
    videoId: await findRowId('videos'),
  });
}

function scrollToThread({ page }) {
  return page.getByRole('tab', { name: 'Thread' }).evaluate((tab) => tab.scrollIntoView());
}

export const scenes = [
  {
    name: 'thread',
    isPopulated: true,
    async prepare(phone) {
      await createLinkedMessage(phone);
      await phone.openPath(THREAD_PATH);
      await phone.page.getByText(/knee bend/).waitFor();
      await scrollToThread(phone);
    },
  },
  {
    name: 'message-editor',
    isPopulated: true,
    prepare: async (phone) => phone.openPath(`/messages/${(await createLinkedMessage(phone)).id}/edit`),
  },
  {
    name: 'thread-empty',
    async prepare(phone) {
      await phone.openPath(`/students/${getDemoStudentId('Noah Kim')}?tab=thread`);
      await phone.page.getByText('Nothing in the thread yet').waitFor();
      await scrollToThread(phone);
    },
  },
  {
    name: 'thread-no-results',
    phoneOptions: {},
    async prepare(phone) {
      const { studentId } = await createMessage(phone.client);
      await phone.openPath(`/students/${studentId}?tab=thread`);
      await phone.page.getByRole('radio', { name: 'Plans' }).click();
    },
  },
  {
    name: 'thread-long-text-waiting-to-sync',
    async prepare(phone) {
      await phone.openPath(THREAD_PATH);
      await phone.pressButton('Add to thread');
      await phone.setConnected(false);
      await phone.page.getByLabel('Message', { exact: true }).fill(LONG_BODY);
      await phone.pressButton('Save note');
      await scrollToThread(phone);
    },
  },
  {
    name: 'thread-message-actions',
    async prepare(phone) {
      await phone.openPath(THREAD_PATH);
      await phone.pressButton('Plan options');
    },
  },
  {
    name: 'message-editor-field-errors',
    async prepare(phone) {
      await phone.openPath(`/messages/new?studentId=${MIA_ID}`);
      await phone.pressButton('Save note');
    },
  },
  {
    name: 'message-rejected',
    async prepare(phone) {
      const { id } = await createLinkedMessage(phone);
      await phone.openPath(`/messages/${id}/edit`);
      await phone.page.getByLabel('Message', { exact: true }).fill('The knee bend is deeper than in November.');
      await phone.setConnected(false);
      await phone.pressButton('Save update');
      await phone.client.patch(`/v1/messages/${id}`, { body: 'Edited on the tablet.' });
      await phone.server.call('runSql', `update messages set updated_at = '2027-01-13' where id = '${id}'`);
      await phone.setConnected(true);
      await phone.pressButton("1 change didn't sync");
    },
  },
  {
    name: 'message-editor-session-picker',
    async prepare(phone) {
      await phone.openPath(`/messages/new?studentId=${MIA_ID}`);
      await phone.pressButton('Session, None');
    },
  },
  {
    name: 'message-editor-video-picker',
    async prepare(phone) {
      await phone.openPath(`/messages/${(await createLinkedMessage(phone)).id}/edit`);
      await phone.pressButton(/^Video,/);
    },
  },
  { name: 'message-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath('/messages/unknown/edit') },
];
