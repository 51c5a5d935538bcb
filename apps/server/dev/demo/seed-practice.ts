import { randomUUID } from 'node:crypto';
import * as domain from '@tutor/domain';
import { saveChanges } from '../../src/database/save-changes';
import { runWriteTransaction } from '../../src/database/write-transaction';
import type { Services } from '../../src/services';
import { buildStudentRows, type DemoCalendar } from './build-student-rows';
import { DEMO_STUDENTS, getDemoStudentId } from './demo-students';
import { seedNotifications } from './seed-notifications';
import { seedVideos } from './seed-videos';

const PROFILE = {
  bio: 'Former college player. Twelve years of coaching juniors and adults at Riverside Club.',
  disciplines: ['Tennis', 'Footwork'],
  sessionTypes: ['Private lesson', 'Footwork', 'Match review', 'Assessment'],
};

/** Fills an account with a tennis coach's practice, relative to the current date. */
export async function seedPractice(services: Services, professionalId: string): Promise<void> {
  await runWriteTransaction(services, { professionalId }, async (transaction) => {
    const { database, now, timeZone } = transaction;
    const calendar = { now, timeZone, today: domain.getLocalDate(now, timeZone) };
    await database.updateTable('professionals').set(PROFILE).where('id', '=', professionalId).execute();
    await saveChanges(transaction, [
      ...buildStudentChanges(calendar),
      ...buildAvailabilityChanges(calendar),
      ...buildMessageChanges(calendar),
    ]);
    await seedVideos(services, transaction);
    await seedNotifications(transaction);
  });
}

function buildStudentChanges(calendar: DemoCalendar): domain.RowChange[] {
  return DEMO_STUDENTS.flatMap((student) => {
    const id = getDemoStudentId(student.profile.name);
    const { packages, sessions, payments, sessionRecords } = buildStudentRows(id, student, calendar);
    return [
      ...domain.createStudent({ input: { ...student.profile, id }, status: student.status, now: calendar.now }),
      ...packages.flatMap((row) => domain.insertRow('packages', row)),
      ...sessions.flatMap((row) => domain.insertRow('sessions', row)),
      ...payments.flatMap((row) => domain.insertRow('payments', row)),
      ...sessionRecords.flatMap((row) => domain.insertRow('sessionRecords', row)),
    ];
  });
}

function buildAvailabilityChanges({ today }: DemoCalendar): domain.RowChange[] {
  const slots = [
    ...[0, 1, 2, 3].map((dayOffset) => ({ dayOffset, startTime: '09:00', endTime: '18:30' })),
    { dayOffset: 4, startTime: '09:00', endTime: '13:00' },
    { dayOffset: 6, startTime: '09:00', endTime: '12:00' },
    { dayOffset: 6, startTime: '14:00', endTime: '18:30' },
  ];
  const exceptions = [
    { dayOffset: 3, allDay: false, startTime: '13:00', endTime: '18:30' },
    ...[9, 10, 11].map((dayOffset) => ({ dayOffset, allDay: true, startTime: null, endTime: null })),
  ];
  return [
    ...slots.flatMap(({ dayOffset, ...times }) => {
      const weekday = domain.getWeekday(domain.addDays(today, dayOffset));
      return domain.insertRow('availabilitySlots', { ...times, id: randomUUID(), weekday });
    }),
    ...exceptions.flatMap(({ dayOffset, ...times }) =>
      domain.insertRow('availabilityExceptions', {
        ...times,
        id: randomUUID(),
        date: domain.addDays(today, dayOffset),
      }),
    ),
  ];
}

function buildMessageChanges({ today, timeZone }: DemoCalendar): domain.RowChange[] {
  const messages = [
    { daysAgo: 20, kind: 'note', body: 'Switched to a lighter racket. Watch the follow-through for a few weeks.' },
    { daysAgo: 12, kind: 'update', body: 'Won both singles matches at the club ladder this weekend.' },
    { daysAgo: 6, kind: 'question', body: 'Could Mia add a third session in the week before the qualifier?' },
    {
      daysAgo: 4,
      kind: 'plan',
      body: 'Regional qualifier next month: two weeks of serve and return, then match play.',
    },
  ] as const;
  return messages.flatMap(({ daysAgo, ...content }) =>
    domain.insertRow('messages', {
      ...content,
      id: randomUUID(),
      studentId: getDemoStudentId('Mia Torres'),
      sessionId: null,
      videoId: null,
      createdAt: domain.getInstant(domain.addDays(today, -daysAgo), '18:45', timeZone),
    }),
  );
}
