import {
  formatCount,
  formatMoney,
  getPackageBalance,
  getRemainingCredits,
  isPositivePrice,
  type SessionPackage,
} from '@tutor/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { Replica } from '../../sync/replica';
import { ActionSheet, useOverlays, type SheetAction } from '../../ui';
import { useEnqueueMutation, useReplica } from '../../workspace';
import { listPayments } from '../payments/selectors';
import { cancelPackageMutation } from './mutations';
import { openRenewal } from './package-navigation';
import { countBookedSessions } from './selectors';

type PackageMenuProps = { sessionPackage: SessionPackage; onRecordPayment: () => void; onClose: () => void };

export function PackageMenu({ sessionPackage, onRecordPayment, onClose }: PackageMenuProps): ReactElement {
  const replica = useReplica();
  const enqueueMutation = useEnqueueMutation();
  const { requestConfirmation } = useOverlays();
  const { id, name, cancelled } = sessionPackage;

  async function cancelPackage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this package?',
      message: describeCancellation(replica, sessionPackage),
      confirmLabel: 'Cancel package',
      cancelLabel: 'Keep package',
      isDestructive: true,
    });
    if (isConfirmed) await enqueueMutation(cancelPackageMutation, { id });
  }

  const actions: SheetAction[] = [
    { label: 'Edit package', icon: Pencil, onPress: () => router.push(`/packages/${id}/edit`) },
    { label: 'Record payment', icon: Wallet, onPress: onRecordPayment },
    { label: 'Renew package', icon: RefreshCw, onPress: () => openRenewal(sessionPackage) },
  ];
  if (!cancelled) actions.push({ label: 'Cancel package', icon: Ban, isDestructive: true, onPress: cancelPackage });
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}

function describeCancellation(replica: Replica, sessionPackage: SessionPackage): string {
  const { id, currency } = sessionPackage;
  const creditCount = getRemainingCredits(sessionPackage);
  const bookedCount = countBookedSessions(replica, id);
  const { amountDue } = getPackageBalance({ ...sessionPackage, cancelled: true }, listPayments(replica, id));
  const sentences = [
    creditCount > 0 && `${formatCount(creditCount, 'unused credit')} will be lost.`,
    bookedCount > 0 && `${formatCount(bookedCount, 'booked session')} will stay on the schedule without a package.`,
    isPositivePrice(amountDue) && `${formatMoney(amountDue, currency)} stays due for the sessions used.`,
  ];
  const paragraphs = [sentences.filter(Boolean).join(' '), "Its history and payments are kept. This can't be undone."];
  return paragraphs.filter(Boolean).join('\n\n');
}
