import type { PackageStatus } from './session-packages';
import type { SessionStatus } from './sessions';
import type { StudentStatus } from './students';

/** The user's word for each status, on screens and in the export. */
export const STATUS_LABELS: Readonly<Record<StudentStatus | SessionStatus | PackageStatus, string>> = {
  invited: 'Invited',
  active: 'Active',
  archived: 'Archived',
  scheduled: 'Scheduled',
  completed: 'Completed',
  no_show: 'No-show',
  cancelled: 'Cancelled',
  exhausted: 'Exhausted',
  expired: 'Expired',
};
