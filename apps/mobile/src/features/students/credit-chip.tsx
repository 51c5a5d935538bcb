import { countActiveCredits, formatCount, LOW_CREDIT_COUNT, type SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';
import { useDisplay } from '../../workspace';

type CreditChipProps = { sessionPackages: readonly SessionPackage[]; compact?: boolean };

/** Zero credits is an alert only for a student who has had a package. */
export function CreditChip({ sessionPackages, compact }: CreditChipProps): ReactElement {
  const creditCount = countActiveCredits(sessionPackages, useDisplay().today);
  return (
    <StatusChip
      label={`${compact ? creditCount : formatCount(creditCount, 'credit')} left`}
      tone={sessionPackages.length > 0 ? getCreditTone(creditCount) : 'neutral'}
    />
  );
}

function getCreditTone(creditCount: number): Tone {
  if (creditCount === 0) return 'error';
  return creditCount <= LOW_CREDIT_COUNT ? 'warning' : 'primary';
}
