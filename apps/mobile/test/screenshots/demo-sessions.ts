import { getDemoStudentId } from '../../../server/dev/demo/demo-students';
import { fetchRows } from '../../../server/test/factories';

/** Returns the demo student's session that starts on `utcDate`. */
export async function fetchDemoSession(phone, studentName, utcDate = '2027-01-12') {
  const sessions = await fetchRows(phone.client, 'sessions');
  return sessions.find(
    ({ studentId, startsAt }) => studentId === getDemoStudentId(studentName) && startsAt.startsWith(utcDate),
  );
}

export async function openDemoSession(phone, studentName, utcDate) {
  await phone.openPath(`/sessions/${(await fetchDemoSession(phone, studentName, utcDate)).id}`);
}
