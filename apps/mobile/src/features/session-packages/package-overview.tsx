import type { Payment, SessionPackage } from '@tutor/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, Card, Column, ListRow, RowGroup } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { PaymentsSection } from '../payments/payments-section';
import { SyncBanner } from '../sync-status/sync-banner';
import { PackageSummary } from './package-summary';
import { formatStart } from './package-text';

type PackageOverviewProps = { sessionPackage: SessionPackage; onSelectPayment: (payment: Payment) => void };

/** The part of the package screen above its sessions. */
export function PackageOverview({ sessionPackage, onSelectPayment }: PackageOverviewProps): ReactElement {
  const { today } = useDisplay();
  const student = useReplica().getRow('students', sessionPackage.studentId);
  return (
    <Column gap="lg">
      <Column gap="sm">
        <SyncBanner />
        <RowGroup>
          <ListRow
            title={student.name}
            subtitle={formatStart(sessionPackage, today)}
            leading={<Avatar person={student} size={40} />}
            onPress={() => router.push(`/students/${student.id}?tab=packages`)}
          />
        </RowGroup>
        <Card>
          <PackageSummary sessionPackage={sessionPackage} />
        </Card>
      </Column>
      <PaymentsSection sessionPackage={sessionPackage} onSelectPayment={onSelectPayment} />
    </Column>
  );
}
