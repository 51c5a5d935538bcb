import { randomUUID } from 'node:crypto';
import { fetchRows } from '../../../../server/test/factories';
import { createMessage, createRecord } from '../../../../server/test/record-factories';

const SUMMARY = 'Held 12-ball backhand rallies. The split step is still late on fast feeds.';

/** Mia's session at 2:00 PM today. */
async function fetchDemoSession(phone) {
  return (await fetchRows(phone.client, 'sessions')).find(({ startsAt }) => startsAt === '2027-01-12T19:00:00.000Z');
}

async function openRecordEditor(phone) {
  await phone.openPath(`/sessions/${(await fetchDemoSession(phone)).id}`);
  await phone.pressButton('Add record');
}

function fillField(phone, label, text) {
  return phone.page.getByLabel(label, { exact: true }).fill(text);
}

export const scenes = [
  {
    name: 'record-editor',
    isPopulated: true,
    async prepare(phone) {
      await openRecordEditor(phone);
      await fillField(phone, 'Homework or next steps', 'Ten minutes of ladder footwork, three times this week.');
      await fillField(phone, 'Goals worked on', 'Backhand timing, split step');
      await fillField(phone, 'Summary', SUMMARY);
    },
  },
  {
    name: 'record-editor-offline-field-errors',
    async prepare(phone) {
      await openRecordEditor(phone);
      await phone.setConnected(false);
      await phone.pressButton('Save record');
    },
  },
  {
    name: 'record-editor-assistant-unavailable',
    async prepare(phone) {
      await openRecordEditor(phone);
      await phone.pressButton('Draft with assistant');
      await fillField(phone, 'What happened?', 'backhand rallies, split step late');
      await phone.server.call('callAdapter', 'assistantProvider', 'enqueueFailure');
      await phone.pressButton('Write draft');
      await phone.page.getByText('Assistant unavailable').waitFor();
    },
  },
  {
    name: 'record-editor-close',
    async prepare(phone) {
      await openRecordEditor(phone);
      await fillField(phone, 'Summary', SUMMARY);
      await phone.pressButton('Close');
    },
  },
  {
    name: 'record-editor-draft-restored',
    async prepare(phone) {
      await openRecordEditor(phone);
      await fillField(phone, 'Summary', SUMMARY);
      await phone.pressButton('Close');
      await phone.pressButton('Keep draft');
      await phone.pressButton(/Unfinished record/);
    },
  },
  {
    name: 'session-records',
    async prepare(phone) {
      const { id: sessionId, studentId } = await fetchDemoSession(phone);
      await createRecord(phone.client, {
        sessionId,
        summary: SUMMARY,
        goals: 'Backhand timing',
        nextSteps: 'Ladder footwork.',
      });
      await createRecord(phone.client, { sessionId, summary: 'Seemed tired. Exams next week.', private: true });
      await createMessage(phone.client, { studentId, sessionId, kind: 'plan', body: 'Regional qualifier on Feb 6' });
      await phone.openPath(`/sessions/${sessionId}`);
      await phone.page.getByText('Add to thread').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'session-records-waiting-to-sync',
    async prepare(phone) {
      await openRecordEditor(phone);
      await phone.setConnected(false);
      await fillField(phone, 'Summary', SUMMARY);
      await phone.pressButton('Save record');
      await phone.page.getByText('Add to thread').scrollIntoViewIfNeeded();
    },
  },
  { name: 'record-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath(`/records/${randomUUID()}/edit`) },
];
