import { isPositivePrice, type SessionPackage } from '@tutor/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { Button, CardList, IconButton, NotFoundScreen, Screen, ScreenHeader } from '../../ui';
import { usePullToRefresh, useRejectedInput, useReplica } from '../../workspace';
import { EditPaymentSheet } from '../payments/edit-payment-sheet';
import { createPaymentMutation, updatePaymentMutation } from '../payments/mutations';
import { PaymentSheet } from '../payments/payment-sheet';
import { getPackageAmountDue } from '../payments/selectors';
import { StudentSessionRow } from '../students/student-session-row';
import { PackageMenu } from './package-menu';
import { openRenewal } from './package-navigation';
import { PackageOverview } from './package-overview';
import { listLinkedSessions } from './selectors';
import { useShareStatement } from './use-share-statement';

export function PackageDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sessionPackage = useReplica().findRow('packages', id);
  return sessionPackage ? <PackageDetail sessionPackage={sessionPackage} /> : <NotFoundScreen subject="Package" />;
}

function PackageDetail({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const replica = useReplica();
  const pullToRefresh = usePullToRefresh();
  const shareStatement = useShareStatement(sessionPackage);
  // This screen is also the editor of a rejected payment, whose sheet then starts open.
  const rejectedCreation = useRejectedInput(createPaymentMutation);
  const rejectedUpdate = useRejectedInput(updatePaymentMutation);
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(rejectedCreation !== undefined);
  const [editedPayment, setEditedPayment] = useState(replica.findRow('payments', rejectedUpdate?.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sessions = listLinkedSessions(replica, sessionPackage.id);
  const openPaymentSheet = (): void => setIsPaymentSheetOpen(true);

  function closePaymentSheets(): void {
    setIsPaymentSheetOpen(false);
    setEditedPayment(null);
    // Otherwise the next payment would start from the rejected input and replace it.
    if (rejectedCreation ?? rejectedUpdate) router.setParams({ rejectedMutationId: undefined });
  }

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Package"
          action={<IconButton icon={Ellipsis} label="Package actions" onPress={() => setIsMenuOpen(true)} />}
        />
      }
      footer={
        <>
          {isPositivePrice(getPackageAmountDue(replica, sessionPackage)) ? (
            <Button icon={Wallet} label="Record payment" onPress={openPaymentSheet} />
          ) : (
            <Button icon={RefreshCw} label="Renew package" onPress={() => openRenewal(sessionPackage)} />
          )}
          <Button compact variant="neutral" icon={Share} label="Share statement" onPress={shareStatement} />
        </>
      }
    >
      <CardList
        {...pullToRefresh}
        header={<PackageOverview sessionPackage={sessionPackage} onSelectPayment={setEditedPayment} />}
        items={[
          ...sessions.filter(({ creditUsed }) => creditUsed),
          ...sessions.filter(({ status }) => status === 'scheduled'),
        ]}
        getKey={(session) => session.id}
        getSectionTitle={(session) => (session.creditUsed ? 'Credits used' : 'Booked')}
        renderItem={(session) => <StudentSessionRow session={session} />}
      />
      {isMenuOpen && (
        <PackageMenu
          sessionPackage={sessionPackage}
          onRecordPayment={openPaymentSheet}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isPaymentSheetOpen && <PaymentSheet packageId={sessionPackage.id} onClose={closePaymentSheets} />}
      {editedPayment && (
        <EditPaymentSheet sessionPackage={sessionPackage} payment={editedPayment} onClose={closePaymentSheets} />
      )}
    </Screen>
  );
}
