import type { Instant } from '../time';

export const ACCOUNT_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const DEFAULT_SESSION_TYPES: readonly string[] = ['Private lesson', 'Assessment', 'Review', 'Consultation'];

export type Professional = {
  id: string;
  email: string;
  name: string;
  photoKey: string | null;
  bio: string;
  disciplines: string[];
  sessionTypes: string[];
  timezone: string;
  status: AccountStatus;
  statusReason: string | null;
  deletionRequestedAt: Instant | null;
  createdAt: Instant;
};

export type AuthTokens = { accessToken: string; refreshToken: string };
