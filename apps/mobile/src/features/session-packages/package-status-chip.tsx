import { getPackageStatus, STATUS_LABELS, type PackageStatus, type SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';
import { useDisplay } from '../../workspace';

const STATUS_TONES: Record<PackageStatus, Tone> = {
  active: 'primary',
  exhausted: 'neutral',
  expired: 'neutral',
  cancelled: 'warning',
};

export function PackageStatusChip({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const { today } = useDisplay();
  const status = getPackageStatus(sessionPackage, today);
  return <StatusChip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
