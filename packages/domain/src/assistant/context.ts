import { compareSessionRecords, type SessionRecord } from '../session-records';
import type { Session } from '../sessions';
import type { Student } from '../students';
import { compareStrings } from '../text';
import { getLocalDate, type LocalDate } from '../time';

const MAX_RECORD_COUNT = 5;
// Five records of the maximum length would exceed the context window of a small self-hosted model.
const MAX_FIELD_LENGTH = 1_500;

type ContextRecord = Pick<SessionRecord, 'summary' | 'goals' | 'nextSteps'> & { date: LocalDate };

/** Everything about a student that the model receives. `records` is newest first. */
export type AssistantContext = {
  student: Pick<Student, 'name' | 'level' | 'goals' | 'notes'>;
  records: ContextRecord[];
};

type ContextParameters = {
  student: Student;
  /** Records of later sessions are left out. */
  contextSession: Session | null;
  sessions: readonly Session[];
  records: readonly SessionRecord[];
  timeZone: string;
};

/** The server sends the result to the model, and the app shows it to the user. */
export function buildAssistantContext(parameters: ContextParameters): AssistantContext {
  const { student, timeZone } = parameters;
  return {
    student: {
      name: student.name,
      level: student.level,
      goals: student.goals && truncateContextText(student.goals),
      notes: student.notes && truncateContextText(student.notes),
    },
    records: selectRecords(parameters).map(({ record, session }) => ({
      date: getLocalDate(session.startsAt, timeZone),
      summary: truncateContextText(record.summary),
      goals: record.goals && truncateContextText(record.goals),
      nextSteps: record.nextSteps && truncateContextText(record.nextSteps),
    })),
  };
}

function selectRecords(parameters: ContextParameters): { record: SessionRecord; session: Session }[] {
  const { student, contextSession, sessions, records } = parameters;
  const sessionsById = new Map(
    sessions
      .filter(({ studentId }) => studentId === student.id)
      .filter(({ startsAt }) => !contextSession || startsAt <= contextSession.startsAt)
      .map((session) => [session.id, session]),
  );
  return records
    .flatMap((record) => {
      const session = sessionsById.get(record.sessionId);
      return session && !record.private ? [{ record, session }] : [];
    })
    .sort(
      (left, right) =>
        compareStrings(right.session.startsAt, left.session.startsAt) ||
        compareSessionRecords(right.record, left.record),
    )
    .slice(0, MAX_RECORD_COUNT);
}

export function truncateContextText(text: string): string {
  const codePoints = Array.from(text);
  return codePoints.length > MAX_FIELD_LENGTH ? `${codePoints.slice(0, MAX_FIELD_LENGTH).join('')}…` : text;
}
