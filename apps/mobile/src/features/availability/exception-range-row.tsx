import { formatCount, formatExceptionDates, formatExceptionHours, type ExceptionRange } from '@tutor/domain';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo, type ReactElement } from 'react';
import { ListRow, Row, StatusChip } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { listAffectedSessions } from './selectors';

export function ExceptionRangeRow({ range }: { range: ExceptionRange }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const { timeZone, today } = display;
  const affectedCount = useMemo(
    () => listAffectedSessions(replica, range, timeZone).length,
    [replica, range, timeZone],
  );
  const [firstId = ''] = range.ids;

  return (
    <ListRow
      icon={CalendarX}
      title={formatExceptionDates(range, today)}
      subtitle={formatExceptionHours(range, display)}
      trailing={
        <Row>
          <SyncMark rowId={firstId} />
          {affectedCount > 0 && (
            <StatusChip tone="warning" label={`${formatCount(affectedCount, 'session')} affected`} />
          )}
        </Row>
      }
      onPress={() => router.push(`/availability/time-off/${firstId}/edit`)}
    />
  );
}
