import { LIMITS } from '../limits';
import type { Instant } from '../time';

export type SessionStatus = 'scheduled' | 'completed' | 'no_show' | 'cancelled';

export type Session = {
  id: string;
  studentId: string;
  packageId: string | null;
  seriesId: string | null;
  startsAt: Instant;
  durationMin: number;
  type: string;
  location: string | null;
  status: SessionStatus;
  cancelReason: string | null;
  /** True while the session holds one credit of its package. */
  creditUsed: boolean;
};

/** The ids of the sessions that the user agreed to overlap. */
export type OverlapConfirmation = { confirmedOverlapIds?: string[] };

export type SessionDetails = {
  studentId: string;
  startsAt: Instant;
  durationMin: number;
  type: string;
  location?: string | null;
  packageId?: string | null;
};

export type CreateSessionInput = SessionDetails & OverlapConfirmation & { id: string };
export type UpdateSessionInput = Partial<SessionDetails> & OverlapConfirmation;

export type SessionStatusInput = OverlapConfirmation &
  (
    | { status: 'scheduled' }
    | { status: 'completed' }
    | { status: 'no_show'; consumeCredit?: boolean }
    | { status: 'cancelled'; reason: string; consumeCredit?: boolean }
  );

export function isValidSessionDuration(durationMin: number): boolean {
  return Number.isInteger(durationMin) && durationMin >= LIMITS.minDurationMin && durationMin <= LIMITS.maxDurationMin;
}

/** Only an http(s) URL is opened as a link; any other location is plain text. */
export function isOnlineLocation(location: string | null): boolean {
  return location !== null && /^https?:\/\/\S+$/i.test(location);
}

/** Returns "Online" for a link. */
export function formatLocation(location: string): string {
  return isOnlineLocation(location) ? 'Online' : location;
}
