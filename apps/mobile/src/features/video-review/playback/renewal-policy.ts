import { addMinutes, type Instant } from '@tutor/domain';
import type { Clock } from '../../../adapters/core/core-adapters';

const MIN_RENEWAL_INTERVAL_MIN = 1;

export type RenewalPolicy = { canRenew(): boolean; recordRenewal(): void; recordLoad(): void };

/**
 * A player does not report why a source failed, so a first failure is treated as an expired URL. The next renewal
 * is allowed only a minute after the renewed source has loaded, so a file that cannot play never causes a loop.
 */
export function createRenewalPolicy(clock: Clock): RenewalPolicy {
  let hasRenewed = false;
  let loadedAt: Instant | null = null;
  return {
    canRenew: () =>
      !hasRenewed || (loadedAt !== null && clock.getNow() >= addMinutes(loadedAt, MIN_RENEWAL_INTERVAL_MIN)),
    recordRenewal() {
      hasRenewed = true;
      loadedAt = null;
    },
    recordLoad() {
      loadedAt = clock.getNow();
    },
  };
}
