import { createInvalidInputError, DomainError } from '../domain-error';
import type { Payment } from '../payments/payment';
import type { Session } from '../sessions/session';
import { insertRow, updateRow, updateRowAsSideEffect, type RowChange } from '../sync';
import type { Instant } from '../time';
import { getExpiryDate, getValidityDays } from './credits';
import type { CreatePackageInput, SessionPackage, UpdatePackageInput } from './session-package';

type CreatePackageParameters = {
  input: CreatePackageInput;
  /** The rows of `input.movedSessionIds`. */
  movedSessions?: readonly Session[];
  now: Instant;
};

/** A moved session that another device has since marked or given to another student is left unchanged. */
export function createPackage({ input, movedSessions = [], now }: CreatePackageParameters): RowChange[] {
  const { validityDays, initialUsedSessions = 0, movedSessionIds, ...fields } = input;
  if (initialUsedSessions > input.totalSessions) {
    throw createInvalidInputError(
      'initialUsedSessions',
      `must be at most totalSessions (${input.totalSessions}), received ${initialUsedSessions}`,
    );
  }
  const packageChanges = insertRow('packages', {
    ...fields,
    initialUsedSessions,
    usedSessions: initialUsedSessions,
    expiresOn: getExpiryDate(input.startsOn, validityDays),
    cancelled: false,
    createdAt: now,
  });
  const sessionChanges = movedSessions
    .filter((session) => session.status === 'scheduled' && session.studentId === input.studentId)
    .flatMap((session) => updateRowAsSideEffect('sessions', session, { packageId: input.id }));
  return [...packageChanges, ...sessionChanges];
}

type UpdatePackageParameters = {
  sessionPackage: SessionPackage;
  payments: readonly Payment[];
  input: UpdatePackageInput;
};

export function updatePackage({ sessionPackage, payments, input }: UpdatePackageParameters): RowChange[] {
  const {
    startsOn = sessionPackage.startsOn,
    validityDays = getValidityDays(sessionPackage),
    totalSessions = sessionPackage.totalSessions,
    initialUsedSessions = sessionPackage.initialUsedSessions,
    currency = sessionPackage.currency,
    ...fields
  } = input;
  // A payment has no currency of its own, so a change would relabel money that was already received.
  if (currency !== sessionPackage.currency && payments.length > 0) {
    throw createInvalidInputError(
      'currency',
      `must remain ${sessionPackage.currency} while the package has payments, received ${currency}`,
    );
  }
  const usedSessions = sessionPackage.usedSessions - sessionPackage.initialUsedSessions + initialUsedSessions;
  if (totalSessions < usedSessions) {
    throw new DomainError(
      'total_below_used',
      `totalSessions must be at least usedSessions (${usedSessions}), received ${totalSessions}`,
      { usedSessions },
    );
  }
  return updateRow('packages', sessionPackage, {
    ...fields,
    currency,
    startsOn,
    expiresOn: getExpiryDate(startsOn, validityDays),
    totalSessions,
    initialUsedSessions,
    usedSessions,
  });
}

type CancelPackageParameters = { sessionPackage: SessionPackage; linkedSessions: readonly Session[] };

/** Sessions that are no longer scheduled stay linked, as the package's history. */
export function cancelPackage({ sessionPackage, linkedSessions }: CancelPackageParameters): RowChange[] {
  return [
    ...updateRow('packages', sessionPackage, { cancelled: true }),
    ...linkedSessions
      .filter((session) => session.status === 'scheduled')
      .flatMap((session) => updateRowAsSideEffect('sessions', session, { packageId: null })),
  ];
}
