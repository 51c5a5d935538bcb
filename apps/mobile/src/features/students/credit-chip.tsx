import { countActiveCredits, formatCount, LOW_CREDIT_COUNT, type Student } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';

/** Zero credits is an alert only for a student who has had a package and is not archived. */
export function CreditChip({ student, compact }: { student: Student; compact?: boolean }): ReactElement {
  const sessionPackages = useReplica().listRowsByField('packages', 'studentId', student.id);
  const creditCount = countActiveCredits(sessionPackages, useDisplay().today);
  return (
    <StatusChip
      label={`${compact ? creditCount : formatCount(creditCount, 'credit')} left`}
      tone={sessionPackages.length > 0 && student.status !== 'archived' ? getCreditTone(creditCount) : 'neutral'}
    />
  );
}

function getCreditTone(creditCount: number): Tone {
  if (creditCount === 0) return 'error';
  return creditCount <= LOW_CREDIT_COUNT ? 'warning' : 'primary';
}
