import type { Price } from '../money';
import type { Instant, LocalDate } from '../time';

export type PackageStatus = 'active' | 'exhausted' | 'expired' | 'cancelled';

/** The status depends on the date, so it is not a field: call `getPackageStatus`. */
export type SessionPackage = {
  id: string;
  studentId: string;
  name: string;
  totalSessions: number;
  usedSessions: number;
  /** The part of `usedSessions` that was used before the package was entered. */
  initialUsedSessions: number;
  price: Price;
  currency: string;
  startsOn: LocalDate;
  expiresOn: LocalDate;
  cancelled: boolean;
  createdAt: Instant;
};

export type PackageTerms = {
  name: string;
  totalSessions: number;
  startsOn: LocalDate;
  validityDays: number;
  price: Price;
  currency: string;
  initialUsedSessions?: number;
};

export type CreatePackageInput = PackageTerms & {
  id: string;
  studentId: string;
  /** Scheduled sessions of the student that are linked to the new package. */
  movedSessionIds?: string[];
};

export type UpdatePackageInput = Partial<PackageTerms>;
