import { getPackageStatus, type PackageStatus, type SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';
import { useDisplay } from '../../workspace';

const PACKAGE_STATUS_CHIPS: Record<PackageStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'primary' },
  exhausted: { label: 'Exhausted', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

export function PackageStatusChip({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const { today } = useDisplay();
  return <StatusChip {...PACKAGE_STATUS_CHIPS[getPackageStatus(sessionPackage, today)]} />;
}
