import { randomUUID } from 'node:crypto';
import * as domain from '@tutor/domain';
import { DEMO_RECORDS, type DemoPackage, type DemoStudent } from './demo-students';

const PAST_WEEK_COUNT = 8;
const FUTURE_WEEK_COUNT = 2;

export type DemoCalendar = { now: domain.Instant; today: domain.LocalDate; timeZone: string };
type StudentRows = Pick<domain.RowsByTable, 'packages' | 'sessions' | 'payments' | 'sessionRecords'>;

/** Builds one student's history, with credit counts that agree with the sessions. */
export function buildStudentRows(studentId: string, student: DemoStudent, calendar: DemoCalendar): StudentRows {
  const packages = student.packages.map((terms) => buildPackage(studentId, terms, calendar));
  const sessions = buildSessions(studentId, student, calendar);
  for (const session of sessions) linkPackage(session, packages, calendar.timeZone);

  const payments = packages.flatMap((sessionPackage, index) => {
    const paidAmount = student.packages[index]?.paidAmount;
    return paidAmount ? [buildPayment(sessionPackage, paidAmount)] : [];
  });
  const recentSessions = sessions.filter(({ status }) => status === 'completed').reverse();
  const sessionRecords = DEMO_RECORDS.flatMap((content, index) => {
    const session = recentSessions[index];
    if (!session) return [];
    const createdAt = domain.getSessionInterval(session).end;
    return [{ ...content, id: randomUUID(), sessionId: session.id, private: false, createdAt }];
  });
  return { packages, sessions, payments, sessionRecords };
}

function buildPackage(studentId: string, terms: DemoPackage, { today, timeZone }: DemoCalendar): domain.SessionPackage {
  const startsOn = domain.addDays(today, -terms.startedDaysAgo);
  return {
    id: randomUUID(),
    studentId,
    name: terms.name,
    totalSessions: terms.totalSessions,
    usedSessions: 0,
    initialUsedSessions: 0,
    price: terms.price.toFixed(2),
    currency: 'USD',
    startsOn,
    expiresOn: domain.getExpiryDate(startsOn, terms.validityDays),
    cancelled: false,
    createdAt: domain.getInstant(startsOn, '08:00', timeZone),
  };
}

function buildPayment({ id, startsOn, createdAt }: domain.SessionPackage, amount: number): domain.Payment {
  return {
    id: randomUUID(),
    packageId: id,
    amount: amount.toFixed(2),
    paidOn: startsOn,
    method: 'bank_transfer',
    createdAt,
  };
}

function buildSessions(studentId: string, student: DemoStudent, calendar: DemoCalendar): domain.Session[] {
  const isNewStudent = student.status === 'invited';
  const weekOffsets = isNewStudent
    ? [0]
    : Array.from({ length: PAST_WEEK_COUNT + FUTURE_WEEK_COUNT }, (_, index) => index - PAST_WEEK_COUNT);
  const sessions = student.weeklySessions.flatMap(({ dayOffset, time, ...details }) => {
    const seriesId = isNewStudent ? null : randomUUID();
    return weekOffsets.map((weekOffset): domain.Session => {
      const dayCount = weekOffset * 7 + dayOffset;
      const startsAt = domain.getInstant(domain.addDays(calendar.today, dayCount), time, calendar.timeZone);
      const hasEnded = domain.addMinutes(startsAt, details.durationMin) <= calendar.now;
      const status = hasEnded ? getPastStatus(dayCount, details.type) : 'scheduled';
      const creditFields = { packageId: null, creditUsed: false };
      return {
        ...details,
        ...creditFields,
        id: randomUUID(),
        studentId,
        seriesId,
        startsAt,
        status,
        cancelReason: null,
      };
    });
  });
  return sessions.sort((left, right) => domain.compareStrings(left.startsAt, right.startsAt));
}

/** Yesterday's sessions are left to wrap up, and today has one no-show. */
function getPastStatus(dayCount: number, type: string): domain.SessionStatus {
  if (dayCount === -1) return 'scheduled';
  return dayCount === 0 && type === 'Footwork' ? 'no_show' : 'completed';
}

function linkPackage(session: domain.Session, packages: readonly domain.SessionPackage[], timeZone: string): void {
  const date = domain.getLocalDate(session.startsAt, timeZone);
  const sessionPackage = domain.listActivePackages(packages, date).find(({ startsOn }) => startsOn <= date);
  if (!sessionPackage) return;
  session.packageId = sessionPackage.id;
  session.creditUsed = session.status !== 'scheduled';
  if (session.creditUsed) sessionPackage.usedSessions += 1;
}
