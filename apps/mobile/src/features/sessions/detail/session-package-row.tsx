import * as domain from '@tutor/domain';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, CreditMeter, Icon, ListRow, Row, RowContainer, Text } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { formatUsage } from '../../session-packages/package-text';
import { countBookedSessions } from '../../session-packages/selectors';

export function SessionPackageRow({ session }: { session: domain.Session }): ReactElement {
  const replica = useReplica();
  const { today } = useDisplay();
  const sessionPackage = replica.findRow('packages', session.packageId);
  if (!sessionPackage) {
    return <ListRow icon={Ticket} title="No package" onPress={() => router.push(`/sessions/${session.id}/edit`)} />;
  }

  const { id, name, usedSessions, totalSessions } = sessionPackage;
  const bookedCount = countBookedSessions(replica, id);
  const expiryText = domain.formatMonthDay(sessionPackage.expiresOn, today);
  const statusTexts: Record<domain.PackageStatus, string> = {
    active: `expires ${expiryText}`,
    exhausted: 'package exhausted',
    expired: `expired ${expiryText}`,
    cancelled: 'package cancelled',
  };
  return (
    <RowContainer onPress={() => router.push(`/packages/${id}`)}>
      <Row grow gap="md" align="flex-start">
        <Icon icon={Ticket} />
        <Column grow gap="sm">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="bodyStrong" style={styles.name}>
              {name}
            </Text>
            <Text color="onSurfaceVariant">{formatUsage(sessionPackage)}</Text>
          </Row>
          <CreditMeter totalCount={totalSessions} usedCount={usedSessions} bookedCount={bookedCount} />
          <Text variant="secondary" color="onSurfaceVariant">
            {describeCreditUse(session, bookedCount)} · {statusTexts[domain.getPackageStatus(sessionPackage, today)]}
          </Text>
        </Column>
      </Row>
    </RowContainer>
  );
}

function describeCreditUse({ status, creditUsed }: domain.Session, bookedCount: number): string {
  if (status === 'scheduled') return `${bookedCount} booked`;
  return creditUsed ? '1 credit charged' : 'No credit charged';
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
