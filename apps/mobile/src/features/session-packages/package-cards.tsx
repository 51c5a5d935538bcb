import { isPositivePrice, type SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, ListRow, Row, RowContainer, RowGroup } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { getPackageAmountDue } from '../payments/selectors';
import { SyncMark } from '../sync-status/sync-mark';
import { openPackage, openRenewal } from './package-navigation';
import { PackageStatusChip } from './package-status-chip';
import { PackageSummary } from './package-summary';
import { formatExpiry, formatUsage } from './package-text';
import { useShareStatement } from './use-share-statement';

type PackageCardProps = { sessionPackage: SessionPackage; onRecordPayment: () => void };

export function PackageCard({ sessionPackage, onRecordPayment }: PackageCardProps): ReactElement {
  const isUnpaid = isPositivePrice(getPackageAmountDue(useReplica(), sessionPackage));
  const shareStatement = useShareStatement(sessionPackage);
  return (
    <Card style={styles.card}>
      <RowContainer onPress={() => openPackage(sessionPackage)}>
        <Column grow>
          <PackageSummary sessionPackage={sessionPackage} />
        </Column>
      </RowContainer>
      <Row align="stretch" style={styles.actions}>
        {isUnpaid ? (
          <Button compact grow variant="tonal" label="Record payment" onPress={onRecordPayment} />
        ) : (
          <Button compact grow variant="tonal" label="Renew" onPress={() => openRenewal(sessionPackage)} />
        )}
        <Button compact grow variant="neutral" label="Share statement" onPress={shareStatement} />
      </Row>
    </Card>
  );
}

export function CompactPackageCard({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const { today } = useDisplay();
  return (
    <RowGroup>
      <ListRow
        title={sessionPackage.name}
        subtitle={`${formatUsage(sessionPackage)} · ${formatExpiry(sessionPackage.expiresOn, today)}`}
        trailing={
          <Row>
            <SyncMark rowId={sessionPackage.id} />
            <PackageStatusChip sessionPackage={sessionPackage} />
          </Row>
        }
        onPress={() => openPackage(sessionPackage)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
});
