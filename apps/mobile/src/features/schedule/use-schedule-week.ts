import type { LocalDate, ScheduleDay } from '@tutor/domain';
import { useMemo } from 'react';
import { useDisplay, useReplica } from '../../workspace';
import { getScheduleWeek } from './selectors';

export function useScheduleWeek(weekStartDate: LocalDate): ScheduleDay[] {
  const replica = useReplica();
  const { timeZone } = useDisplay();
  return useMemo(() => getScheduleWeek(replica, weekStartDate, timeZone), [replica, weekStartDate, timeZone]);
}
