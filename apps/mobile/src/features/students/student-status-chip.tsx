import type { StudentStatus } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip, type Tone } from '../../ui';

const STUDENT_STATUS_CHIPS: Record<StudentStatus, { label: string; tone: Tone }> = {
  invited: { label: 'Invited', tone: 'info' },
  active: { label: 'Active', tone: 'neutral' },
  archived: { label: 'Archived', tone: 'neutral' },
};

export function StudentStatusChip({ status }: { status: StudentStatus }): ReactElement {
  return <StatusChip {...STUDENT_STATUS_CHIPS[status]} />;
}
