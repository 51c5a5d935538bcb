import { createSession } from '../../server/test/factories';
import { createRecord } from '../../server/test/record-factories';
import { fillField } from './user-actions';

/** Opens the editor of a new record and types the summary "Good energy.". */
export async function launchRecordEditor(app) {
  const phone = await app.createPhone();
  const session = await createSession(phone.client);
  await phone.launchApp(`/records/new?sessionId=${session.id}`);
  await fillField('Summary', 'Good energy.');
  return { phone, session };
}

export async function launchSessionWithRecord(app, recordFields) {
  const phone = await app.createPhone();
  const record = await createRecord(phone.client, recordFields);
  await phone.launchApp(`/sessions/${record.sessionId}`);
  return { phone, record };
}
