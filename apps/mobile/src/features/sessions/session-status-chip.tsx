import type { SessionStatus } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';

export const SESSION_STATUS_CHIPS: Record<SessionStatus, { label: string; tone: Tone }> = {
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'primary' },
  no_show: { label: 'No-show', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'warning' },
};

export function SessionStatusChip({ status }: { status: SessionStatus }): ReactElement {
  return <StatusChip {...SESSION_STATUS_CHIPS[status]} />;
}
