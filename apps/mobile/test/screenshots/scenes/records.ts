import { randomUUID } from 'node:crypto';
import { createMessage, createRecord } from '../../../../server/test/record-factories';
import { fetchDemoSession, openDemoSession } from '../demo-sessions';
import { failStorageWrites } from '../fail-storage-writes';

const SUMMARY = 'Held 12-ball backhand rallies. The split step is still late on fast feeds.';

async function openRecordEditor(phone) {
  await openDemoSession(phone, 'Mia Torres');
  await phone.pressButton('Add record');
}

function fillField(phone, label, text) {
  return phone.page.getByLabel(label, { exact: true }).fill(text);
}

async function openSessionWithRecord(phone, recordFields) {
  const session = await fetchDemoSession(phone, 'Mia Torres');
  const record = await createRecord(phone.client, { sessionId: session.id, ...recordFields });
  await phone.openPath(`/sessions/${session.id}`);
  return record;
}

function scrollToRecords(phone) {
  return phone.page.getByRole('heading', { name: 'This session' }).evaluate((heading) => heading.scrollIntoView());
}

/** The offline edit loses to a later edit from another device. */
async function openRejectedEdit(phone) {
  const record = await openSessionWithRecord(phone);
  await phone.pressButton('Edit record');
  await fillField(phone, 'Summary', SUMMARY);
  await phone.setConnected(false);
  await phone.pressButton('Save record');
  await phone.client.patch(`/v1/session-records/${record.id}`, { summary: 'Edited on the tablet.' });
  await phone.server.call('runSql', `update session_records set updated_at = '2027-01-13' where id = '${record.id}'`);
  await phone.setConnected(true);
  await phone.pressButton("1 change didn't sync");
  await phone.page.getByText('Record saved').waitFor({ state: 'hidden' });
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
    isPopulated: true,
    async prepare(phone) {
      const { id: sessionId, studentId } = await fetchDemoSession(phone, 'Mia Torres');
      await createRecord(phone.client, {
        sessionId,
        summary: SUMMARY,
        goals: 'Backhand timing',
        nextSteps: 'Ladder footwork.',
      });
      await createRecord(phone.client, { sessionId, summary: 'Seemed tired. Exams next week.', private: true });
      await createMessage(phone.client, { studentId, sessionId, kind: 'plan', body: 'Regional qualifier on Feb 6' });
      await phone.openPath(`/sessions/${sessionId}`);
      await scrollToRecords(phone);
    },
  },
  {
    name: 'session-records-long-text-and-draft',
    async prepare(phone) {
      await openSessionWithRecord(phone, { summary: `${SUMMARY} `.repeat(4), goals: SUMMARY, nextSteps: SUMMARY });
      await phone.pressButton('Edit record');
      await fillField(phone, 'Goals worked on', 'Split step');
      await phone.pressButton('Close');
      await phone.pressButton('Keep draft');
      await scrollToRecords(phone);
    },
  },
  {
    name: 'record-delete',
    async prepare(phone) {
      await openSessionWithRecord(phone);
      await phone.pressButton('Delete record');
    },
  },
  {
    name: 'session-records-waiting-to-sync',
    async prepare(phone) {
      await openRecordEditor(phone);
      await phone.setConnected(false);
      await fillField(phone, 'Summary', SUMMARY);
      await phone.pressButton('Save record');
      await scrollToRecords(phone);
    },
  },
  { name: 'record-rejected', prepare: openRejectedEdit },
  {
    name: 'record-editor-rejected-edit',
    async prepare(phone) {
      await openRejectedEdit(phone);
      await phone.pressButton('Edit');
    },
  },
  {
    name: 'record-editor-failed-save',
    async prepare(phone) {
      await openRecordEditor(phone);
      await fillField(phone, 'Summary', SUMMARY);
      await failStorageWrites(phone.page);
      await phone.pressButton('Save record');
    },
  },
  { name: 'record-not-found', phoneOptions: {}, prepare: (phone) => phone.openPath(`/records/${randomUUID()}/edit`) },
];
