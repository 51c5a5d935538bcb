import { formatCount, formatMonthDay, getRemainingCredits, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Button } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { ChoiceRow } from './choice-row';
import { listBookablePackages } from './package-options';
import type { SessionValues } from './session-values';

type PackageRowProps = {
  values: SessionValues;
  editedSession: Session | undefined;
  onChange: (packageId: string | null) => void;
};

/** Offers the student's active packages, and the one that the session already has even when that is used up. */
export function PackageRow({ values, editedSession, onChange }: PackageRowProps): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const { studentId, packageId } = values;
  const linkedPackages = replica
    .listRowsByField('packages', 'studentId', studentId)
    .filter(({ id }) => id === packageId || id === editedSession?.packageId);
  const sessionPackages = new Set([...listBookablePackages(replica, values, display), ...linkedPackages]);
  const options = Array.from(sessionPackages, (sessionPackage) => {
    const creditText = formatCount(getRemainingCredits(sessionPackage), 'credit');
    const subtitle = `${creditText} left · valid until ${formatMonthDay(sessionPackage.expiresOn, display.today)}`;
    return { value: sessionPackage.id, title: sessionPackage.name, subtitle };
  });

  return (
    <ChoiceRow
      icon={Ticket}
      label="Package"
      options={[...options, { value: null, title: 'No package' }]}
      value={packageId}
      footer={
        <Button
          variant="tonal"
          icon={Plus}
          label="New package"
          disabled={studentId === ''}
          onPress={() => router.push(`/packages/new?studentId=${studentId}`)}
        />
      }
      onChange={onChange}
    />
  );
}
