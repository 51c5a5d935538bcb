import { STATUS_LABELS, type StudentStatus } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip } from '../../ui';

export function StudentStatusChip({ status }: { status: StudentStatus }): ReactElement {
  return <StatusChip label={STATUS_LABELS[status]} tone={status === 'invited' ? 'info' : 'neutral'} />;
}
