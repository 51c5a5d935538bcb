import { randomUUID } from 'node:crypto';
import { addMinutes, insertRow, MINUTES_PER_DAY, type NotificationContent } from '@tutor/domain';
import { saveChanges } from '../../src/database/save-changes';
import type { WriteTransaction } from '../../src/database/write-transaction';
import { getDemoStudentId } from './demo-students';

const PAST_NOTIFICATIONS: readonly (NotificationContent & { daysAgo: number })[] = [
  {
    daysAgo: 2,
    kind: 'operational',
    title: 'Courts 3 and 4 are being resurfaced',
    body: 'They reopen next month. Courts 1 and 2 and the gym are open as usual.',
    targetType: null,
    targetId: null,
  },
  {
    daysAgo: 9,
    kind: 'operational',
    title: 'New student connected',
    body: 'Omar Haddad was linked to you.',
    targetType: 'student',
    targetId: getDemoStudentId('Omar Haddad'),
  },
];

/** Reminders and package notices are not seeded: the notification job derives them from the demo's rows. */
export async function seedNotifications(transaction: WriteTransaction): Promise<void> {
  const changes = PAST_NOTIFICATIONS.flatMap(({ daysAgo, ...content }) => {
    const createdAt = addMinutes(transaction.now, -daysAgo * MINUTES_PER_DAY);
    return insertRow('notifications', { ...content, id: randomUUID(), read: true, createdAt });
  });
  await saveChanges(transaction, changes);
}
