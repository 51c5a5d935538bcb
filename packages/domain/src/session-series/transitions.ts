import { createInvalidInputError } from '../domain-error';
import type { SessionPackage } from '../session-packages';
import {
  assertBatchOverlapsConfirmed,
  buildScheduledSession,
  findOverlappedSessions,
  getLinkablePackageId,
  hasSameTiming,
  mergeSessionInput,
  type OverlapConfirmation,
  type Session,
  type SessionDetails,
} from '../sessions';
import { insertRow, updateRow, type RowChange } from '../sync';
import type { Instant } from '../time';

type SeriesDetails = Omit<SessionDetails, 'startsAt'> & OverlapConfirmation;

/** With the `seriesId` of an existing series, the occurrences extend that series. */
export type CreateSeriesInput = SeriesDetails & { seriesId: string; occurrences: { id: string; startsAt: Instant }[] };

/** A start is an instant and not an offset, so applying the input twice changes nothing. */
export type UpdateSeriesInput = Partial<SeriesDetails> & { occurrences: { id: string; startsAt?: Instant }[] };

type CreateSeriesParameters = {
  input: CreateSeriesInput;
  sessionPackage: SessionPackage | null;
  nearbySessions: readonly Session[];
};

export function createSeries({ input, sessionPackage, nearbySessions }: CreateSeriesParameters): RowChange[] {
  const { seriesId, occurrences, ...details } = input;
  const sessions = occurrences.map((occurrence) => ({
    ...buildScheduledSession({ ...details, ...occurrence }, sessionPackage),
    seriesId,
  }));
  const [overlappedSession] = findOverlappedSessions(sessions, []);
  if (overlappedSession) {
    throw createInvalidInputError('occurrences', `must not overlap each other, received ${overlappedSession.startsAt}`);
  }
  assertBatchOverlapsConfirmed(sessions, nearbySessions, input.confirmedOverlapIds);
  return sessions.flatMap((session) => insertRow('sessions', session));
}

/** Returns `session` with `input` applied. Callers use it to load the rows that `updateSeries` needs. */
export function mergeSeriesInput(session: Session, { occurrences, ...details }: UpdateSeriesInput): Session {
  const startsAt = occurrences.find(({ id }) => id === session.id)?.startsAt;
  return mergeSessionInput(session, { ...details, startsAt });
}

type UpdateSeriesParameters = {
  /** The sessions that `input.occurrences` names. */
  sessions: readonly Session[];
  input: UpdateSeriesInput;
  /** The package of `input.packageId`. */
  nextPackage: SessionPackage | null;
  /** The sessions around each `mergeSeriesInput(session, input)`. */
  nearbySessions: readonly Session[];
};

/** Changes only the sessions that are still scheduled. They hold no credit, so no package changes. */
export function updateSeries({ sessions, input, nextPackage, nearbySessions }: UpdateSeriesParameters): RowChange[] {
  const edits = sessions
    .filter(({ status }) => status === 'scheduled')
    .map((session) => ({ session, nextSession: mergeSeriesInput(session, input) }));
  const movedSessions = edits
    .filter(({ session, nextSession }) => !hasSameTiming(session, nextSession))
    .map(({ nextSession }) => nextSession);
  assertBatchOverlapsConfirmed(movedSessions, nearbySessions, input.confirmedOverlapIds);

  return edits.flatMap(({ session, nextSession }) => {
    const packageId = nextPackage ? getLinkablePackageId(nextPackage, nextSession.studentId) : nextSession.packageId;
    return updateRow('sessions', session, { ...nextSession, packageId });
  });
}
