import { STATUS_LABELS, type SessionStatus } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';

const STATUS_TONES: Record<SessionStatus, Tone> = {
  scheduled: 'neutral',
  completed: 'primary',
  no_show: 'error',
  cancelled: 'warning',
};

export function SessionStatusChip({ status }: { status: SessionStatus }): ReactElement {
  return <StatusChip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
