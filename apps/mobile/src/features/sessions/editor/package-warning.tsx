import * as domain from '@tutor/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, ChoiceChip } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { getPackageCapacity } from './package-options';

type PackageWarningProps = {
  sessionPackage: domain.SessionPackage;
  dates: readonly domain.LocalDate[];
  editedSession: domain.Session | undefined;
  onSelectPackage: (packageId: string) => void;
};

/** Says why the package does not cover all of `dates`, and offers another package that covers more of them. */
export function PackageWarning({
  sessionPackage,
  dates,
  editedSession,
  onSelectPackage,
}: PackageWarningProps): ReactElement | null {
  const replica = useReplica();
  const { today } = useDisplay();
  const findWarning = (row: domain.SessionPackage): domain.PackageWarning | null =>
    domain.getPackageWarning(getPackageCapacity(replica, row, editedSession), dates);
  const warning = findWarning(sessionPackage);
  if (!warning) return null;

  const { name, expiresOn, studentId } = sessionPackage;
  const { reason, coveredCount } = warning;
  const otherPackage = domain
    .listActivePackages(replica.listRowsByField('packages', 'studentId', studentId), today)
    .find((row) => (findWarning(row)?.coveredCount ?? dates.length) > coveredCount);
  const titles = {
    expiry: `${name} is valid until ${domain.formatMonthDay(expiresOn, today)}.`,
    credits: `${name} ${coveredCount === 0 ? 'is fully booked' : 'will run out'}.`,
  };
  const sentences = [
    coveredCount > 0 && `It covers ${coveredCount} of these ${dates.length} sessions.`,
    otherPackage ? 'Another package has credits.' : 'You can renew later.',
  ];

  return (
    <Banner icon={TriangleAlert} tone="warning" title={titles[reason]} message={sentences.filter(Boolean).join(' ')}>
      {otherPackage && (
        <ChoiceChip
          label={otherPackage.name === name ? 'Use the other package' : `Use ${otherPackage.name}`}
          onPress={() => onSelectPackage(otherPackage.id)}
        />
      )}
    </Banner>
  );
}
