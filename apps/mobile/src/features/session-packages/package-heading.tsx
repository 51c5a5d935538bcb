import type { SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../ui';
import { useReplica } from '../../workspace';
import { AmountDueChip } from '../payments/amount-due-chip';
import { getPackageAmountDue } from '../payments/selectors';
import { SyncMark } from '../sync-status/sync-mark';
import { PackageStatusChip } from './package-status-chip';

type PackageHeadingProps = { title: string; sessionPackage: SessionPackage };

/** `title` beside the package's amount due and status, which wrap below it when the line is too short. */
export function PackageHeading({ title, sessionPackage }: PackageHeadingProps): ReactElement {
  const amountDue = getPackageAmountDue(useReplica(), sessionPackage);
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="rowTitle" style={styles.shrink}>
        {title}
      </Text>
      <Row wrap gap="xs" style={styles.shrink}>
        <SyncMark rowId={sessionPackage.id} />
        <AmountDueChip amount={amountDue} currency={sessionPackage.currency} />
        <PackageStatusChip sessionPackage={sessionPackage} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
