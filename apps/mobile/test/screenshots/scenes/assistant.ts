import { getDemoStudentId } from '../../../../server/dev/demo/demo-students';
import { createSession } from '../../../../server/test/factories';

const MIA_ID = getDemoStudentId('Mia Torres');
const MIA_PATH = `/assistant?studentId=${MIA_ID}`;
const TURNS_URL_PATTERN = '**/v1/assistant/turns';

function createExchange(phone, content) {
  return phone.client.post('/v1/assistant/turns', { content, contextStudentId: MIA_ID });
}

async function sendPrompt(phone, prompt) {
  await phone.page.getByLabel('Ask the assistant').fill(prompt);
  await phone.pressButton('Send');
}

export const scenes = [
  {
    name: 'assistant',
    isPopulated: true,
    async prepare(phone) {
      await createExchange(phone, "Summarize Mia's last session");
      await phone.openPath(MIA_PATH);
      await sendPrompt(phone, 'Find an hour on Thursday afternoon');
      await phone.page.getByText('Proposed session').waitFor();
    },
  },
  { name: 'assistant-empty', phoneOptions: {}, prepare: (phone) => phone.openPath('/assistant') },
  { name: 'assistant-student-attached', prepare: (phone) => phone.openPath(MIA_PATH) },
  {
    name: 'assistant-context',
    async prepare(phone) {
      await phone.openPath(MIA_PATH);
      await phone.pressButton(/show what the assistant sees/);
    },
  },
  {
    name: 'assistant-thinking',
    async prepare(phone) {
      await createExchange(phone, 'Find 45 minutes next week');
      await phone.openPath(MIA_PATH);
      await phone.page.getByText('Proposed session').waitFor();
      await phone.page.route(TURNS_URL_PATTERN, () => undefined);
      await sendPrompt(phone, 'Plan the next session');
    },
  },
  {
    name: 'assistant-unavailable',
    async prepare(phone) {
      await createExchange(phone, 'Find an hour on Sunday morning');
      await phone.openPath(MIA_PATH);
      await phone.server.call('callAdapter', 'assistantProvider', 'enqueueFailure');
      await sendPrompt(phone, 'Write a progress update');
      await phone.page.getByText('Assistant unavailable').waitFor();
    },
  },
  {
    name: 'assistant-limit-reached',
    async prepare(phone) {
      await Promise.all(Array.from({ length: 30 }, () => createExchange(phone, 'Plan the next session')));
      await phone.openPath(MIA_PATH);
      await sendPrompt(phone, 'Write a progress update');
      await phone.page.getByText('Assistant limit reached, try later').waitFor();
    },
  },
  {
    name: 'assistant-note-saved',
    async prepare(phone) {
      await createExchange(phone, 'Plan the next session');
      await phone.openPath('/assistant');
      await phone.pressButton('Save as note');
    },
  },
  {
    name: 'assistant-long-text-and-booked',
    async prepare(phone) {
      await phone.client.patch(`/v1/students/${MIA_ID}`, {
        name: 'Alexandria Featherstonehaugh-Cholmondeley de la Cruz',
      });
      await createExchange(phone, 'Find an hour on Thursday afternoon');
      const session = await createSession(phone.client, { studentId: MIA_ID, startsAt: '2027-01-14T20:00:00Z' });
      await createExchange(
        phone,
        'Write an update for her parents that covers the backhand and the qualifier next month',
      );
      await phone.openPath(`/assistant?sessionId=${session.id}`);
      await phone.page.getByText('Open session').waitFor();
    },
  },
  {
    name: 'assistant-times-passed-and-prompt-too-long',
    async prepare(phone) {
      await createExchange(phone, 'Find an hour today in the morning');
      await phone.openPath(MIA_PATH);
      await phone.page.getByLabel('Ask the assistant').fill('Held 12-ball backhand rallies. '.repeat(350));
    },
  },
  {
    name: 'assistant-clear-history',
    async prepare(phone) {
      await createExchange(phone, 'Plan the next session');
      await phone.openPath(MIA_PATH);
      await phone.pressButton('Clear chat');
    },
  },
  {
    name: 'assistant-loading',
    phoneOptions: {},
    async prepare(phone) {
      await phone.page.route(TURNS_URL_PATTERN, () => undefined);
      await phone.openPath('/assistant');
    },
  },
  {
    name: 'assistant-offline',
    async prepare(phone) {
      await createExchange(phone, 'Plan the next session');
      await phone.openPath(MIA_PATH);
      await phone.page.getByText('Save as note').waitFor();
      await phone.setConnected(false);
    },
  },
  {
    name: 'assistant-history-failed',
    phoneOptions: {},
    async prepare(phone) {
      await phone.page.route(TURNS_URL_PATTERN, (route) => route.abort());
      await phone.openPath('/assistant');
      await phone.page.getByText("Can't load earlier chats.").waitFor();
    },
  },
];
