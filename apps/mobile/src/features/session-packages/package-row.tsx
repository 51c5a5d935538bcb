import type { SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Avatar, Column, ListRow, Row } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { AmountDueChip } from '../payments/amount-due-chip';
import { getPackageAmountDue } from '../payments/selectors';
import { SyncMark } from '../sync-status/sync-mark';
import { openPackage } from './package-navigation';
import { PackageStatusChip } from './package-status-chip';
import { formatExpiry, formatUsage } from './package-text';

export function PackageRow({ sessionPackage }: { sessionPackage: SessionPackage }): ReactElement {
  const replica = useReplica();
  const { today } = useDisplay();
  const { id, studentId, name, currency, expiresOn } = sessionPackage;
  const student = replica.getRow('students', studentId);
  return (
    <ListRow
      title={student.name}
      subtitle={`${formatUsage(sessionPackage)} · ${formatExpiry(expiresOn, today)}\n${name}`}
      leading={<Avatar person={student} size={40} />}
      trailing={
        <Row>
          <SyncMark rowId={id} />
          <Column gap="xs" align="flex-end">
            <AmountDueChip amount={getPackageAmountDue(replica, sessionPackage)} currency={currency} />
            <PackageStatusChip sessionPackage={sessionPackage} />
          </Column>
        </Row>
      }
      onPress={() => openPackage(sessionPackage)}
    />
  );
}
