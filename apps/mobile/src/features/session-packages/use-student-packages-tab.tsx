import { isPositivePrice, listActivePackages, type SessionPackage, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, SPACING } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { PaymentSheet } from '../payments/payment-sheet';
import { getPackageAmountDue } from '../payments/selectors';
import type { ProfileTab } from '../students/profile-list';
import { CompactPackageCard, PackageCard } from './package-cards';
import { listStudentPackages } from './selectors';

/** The active, unpaid and newest packages come first, as full cards. */
export function useStudentPackagesTab(student: Student): ProfileTab<SessionPackage> {
  const replica = useReplica();
  const { today } = useDisplay();
  const [paymentPackageId, setPaymentPackageId] = useState<string | null>(null);
  const sessionPackages = listStudentPackages(replica, student.id);
  const expandedPackages = new Set([
    ...listActivePackages(sessionPackages, today),
    ...sessionPackages.filter((sessionPackage) => isPositivePrice(getPackageAmountDue(replica, sessionPackage))),
    ...sessionPackages.slice(0, 1),
  ]);
  const openNewPackage = (): void => router.push(`/packages/new?studentId=${student.id}`);

  function renderPackage(sessionPackage: SessionPackage): ReactElement {
    if (!expandedPackages.has(sessionPackage)) return <CompactPackageCard sessionPackage={sessionPackage} />;
    return (
      <PackageCard sessionPackage={sessionPackage} onRecordPayment={() => setPaymentPackageId(sessionPackage.id)} />
    );
  }

  return {
    appearance: 'cards',
    items: Array.from(new Set([...expandedPackages, ...sessionPackages])),
    getKey: (sessionPackage) => sessionPackage.id,
    renderItem: renderPackage,
    footer:
      sessionPackages.length > 0 ? (
        <View style={styles.footer}>
          <Button compact variant="text" icon={Plus} label="New package" onPress={openNewPackage} />
        </View>
      ) : undefined,
    emptyState: (
      <EmptyState
        icon={Ticket}
        title="No packages yet"
        message="Sell a block of sessions to track credits and payments."
      >
        <Button compact label="New package" onPress={openNewPackage} />
      </EmptyState>
    ),
    sheet: paymentPackageId && <PaymentSheet packageId={paymentPackageId} onClose={() => setPaymentPackageId(null)} />,
  };
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.sm } });
