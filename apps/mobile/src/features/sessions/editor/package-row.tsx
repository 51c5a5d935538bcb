import { formatCount, formatMonthDay, getRemainingCredits, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useAdapters } from '../../../adapters/adapters-context';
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
  const openNewPackage = useNewPackage(studentId, onChange);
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
      // Selecting a new package remounts the row, which closes its sheet.
      key={packageId}
      icon={Ticket}
      label="Package"
      options={[...options, { value: null, title: 'No package' }]}
      value={packageId}
      footer={
        <Button variant="tonal" icon={Plus} label="New package" disabled={studentId === ''} onPress={openNewPackage} />
      }
      onChange={onChange}
    />
  );
}

/** Returns the tap handler that opens the package editor. `onCreated` runs once that package is saved. */
function useNewPackage(studentId: string, onCreated: (packageId: string) => void): () => void {
  const { device } = useAdapters();
  const [newId, setNewId] = useState<string | null>(null);
  const createdId = useReplica().findRow('packages', newId)?.id;
  const handleCreated = useEffectEvent(onCreated);
  useEffect(() => {
    if (createdId) handleCreated(createdId);
  }, [createdId]);

  return () => {
    const id = device.generateId();
    setNewId(id);
    router.push(`/packages/new?studentId=${studentId}&newId=${id}`);
  };
}
