import { formatMoney, getPackageStatus, isExpiringSoon, type SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, CreditMeter, Row, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { PackageHeading } from './package-heading';
import { formatDaysUntil, formatExpiry } from './package-text';
import { countBookedSessions } from './selectors';

/** The name, status, credits, price and expiry of a package, for the inside of a card. */
export function PackageSummary({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const replica = useReplica();
  const { today } = useDisplay();
  const { id, name, usedSessions, totalSessions, price, currency, expiresOn } = sessionPackage;
  const bookedCount = countBookedSessions(replica, id);
  const isActive = getPackageStatus(sessionPackage, today) === 'active';

  return (
    <Column gap="sm">
      <PackageHeading title={name} sessionPackage={sessionPackage} />
      <Row wrap align="baseline">
        <Text variant="display">{`${usedSessions}/${totalSessions}`}</Text>
        <Text color="onSurfaceVariant" style={styles.usage}>
          {bookedCount > 0 ? `used · ${bookedCount} booked` : 'used'}
        </Text>
        <Text variant="bodyStrong">{formatMoney(price, currency)}</Text>
      </Row>
      <CreditMeter totalCount={totalSessions} usedCount={usedSessions} bookedCount={bookedCount} />
      {!sessionPackage.cancelled && (
        <Text variant="secondary" color={isExpiringSoon(sessionPackage, today) ? 'warning' : 'onSurfaceVariant'}>
          {formatExpiry(expiresOn, today)}
          {isActive && ` · ${formatDaysUntil(expiresOn, today)}`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ usage: { flexGrow: 1 } });
