import { formatMonthDay, getPackageWarning, type LocalDate, type PackageCapacity } from '@tutor/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui';
import { useDisplay } from '../../../workspace';

type PackageWarningProps = { packageName: string; capacity: PackageCapacity; dates: readonly LocalDate[] };

export function PackageWarning({ packageName, capacity, dates }: PackageWarningProps): ReactElement | null {
  const { today } = useDisplay();
  const warning = getPackageWarning(capacity, dates);
  if (!warning) return null;

  const { reason, coveredCount } = warning;
  const titles = {
    expiry: `${packageName} is valid until ${formatMonthDay(capacity.expiresOn, today)}.`,
    credits: `${packageName} ${coveredCount === 0 ? 'has no unbooked credits' : 'will run out'}.`,
  };
  const message =
    coveredCount === 0
      ? 'You can book now and renew later.'
      : `It covers ${coveredCount} of these ${dates.length} sessions.`;
  return <Banner icon={TriangleAlert} tone="warning" title={titles[reason]} message={message} />;
}
