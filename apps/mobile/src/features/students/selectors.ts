import { getSessionInterval, type Instant, type Session, type Student } from '@tutor/domain';
import type { Replica } from '../../sync/replica';
import { sortSessions } from '../sessions/selectors';

const NAME_COLLATOR = new Intl.Collator(undefined, { sensitivity: 'base' });

/** Invited students are listed under `active`. */
export type StudentFilter = 'active' | 'archived';

/** In name order. */
export function listStudents(replica: Replica, filter: StudentFilter): Student[] {
  return replica
    .listRows('students')
    .filter((student) => (student.status === 'archived') === (filter === 'archived'))
    .sort((left, right) => NAME_COLLATOR.compare(left.name, right.name));
}

export type SessionGroup = 'upcoming' | 'past';

/** A session in progress is upcoming until it is marked. */
export function getSessionGroup(session: Session, now: Instant): SessionGroup {
  const isUpcoming =
    session.startsAt > now || (session.status === 'scheduled' && getSessionInterval(session).end > now);
  return isUpcoming ? 'upcoming' : 'past';
}

/** Returns the upcoming sessions, soonest first, followed by the past ones, latest first. */
export function listStudentSessions(replica: Replica, studentId: string, now: Instant): Session[] {
  const sessions = sortSessions(replica.listRowsByField('sessions', 'studentId', studentId));
  return [
    ...sessions.filter((session) => getSessionGroup(session, now) === 'upcoming'),
    ...sessions.filter((session) => getSessionGroup(session, now) === 'past').reverse(),
  ];
}
