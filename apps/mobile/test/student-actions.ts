import { createPackage, createSession, createStudent } from '../../server/test/factories';
import { pressButton } from './user-actions';

export async function openProfile(app, studentFields) {
  const phone = await app.createPhone();
  const student = await createStudent(phone.client, studentFields);
  await phone.launchApp(`/students/${student.id}`);
  return { phone, student };
}

/** The student has an unused package of 10 sessions, and one session later today. */
export async function openProfileWithSession(app) {
  const phone = await app.createPhone();
  const sessionPackage = await createPackage(phone.client, { totalSessions: 10 });
  await createSession(phone.client, { sessionPackage, startsAt: '2027-01-12T10:00:00.000Z' });
  await phone.launchApp(`/students/${sessionPackage.studentId}`);
  return phone;
}

export async function chooseStudentAction(label) {
  await pressButton('Student actions');
  await pressButton(label);
}
