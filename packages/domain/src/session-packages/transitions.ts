import { createInvalidInputError, DomainError } from '../domain-error';
import type { Session } from '../sessions/session';
import { insertRow, updateRow, updateRowAsSideEffect, type RowChange } from '../sync';
import type { Instant } from '../time';
import { getExpiryDate, getValidityDays } from './credits';
import type { CreatePackageInput, SessionPackage, UpdatePackageInput } from './session-package';

export function createPackage({ input, now }: { input: CreatePackageInput; now: Instant }): RowChange[] {
  const { validityDays, initialUsedSessions = 0, ...fields } = input;
  if (initialUsedSessions > input.totalSessions) {
    throw createInvalidInputError(
      'initialUsedSessions',
      `must be at most totalSessions (${input.totalSessions}), received ${initialUsedSessions}`,
    );
  }
  return insertRow('packages', {
    ...fields,
    initialUsedSessions,
    usedSessions: initialUsedSessions,
    expiresOn: getExpiryDate(input.startsOn, validityDays),
    cancelled: false,
    createdAt: now,
  });
}

type UpdatePackageParameters = { sessionPackage: SessionPackage; input: UpdatePackageInput };

export function updatePackage({ sessionPackage, input }: UpdatePackageParameters): RowChange[] {
  const {
    startsOn = sessionPackage.startsOn,
    validityDays = getValidityDays(sessionPackage),
    totalSessions = sessionPackage.totalSessions,
    initialUsedSessions = sessionPackage.initialUsedSessions,
    ...fields
  } = input;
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
