import { listWeekdays } from '@tutor/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { Banner, Button, RowGroup, Screen, ScreenHeader, Section } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { getTimeZoneLabel } from '../profile/time-zone-options';
import { SyncBanner } from '../sync-status/sync-banner';
import { ExceptionRangeRow } from './exception-range-row';
import { listExceptionRanges } from './selectors';
import { WeekdayRow } from './weekday-row';

export function AvailabilityScreen(): ReactElement {
  const replica = useReplica();
  const { firstWeekday, today, timeZone } = useDisplay();
  const exceptionRanges = useMemo(() => listExceptionRanges(replica, today), [replica, today]);

  return (
    <Screen header={<ScreenHeader title="Availability" />}>
      <SyncBanner />
      {replica.countRows('availabilitySlots') === 0 && (
        <Banner
          icon={Clock}
          tone="primary"
          title="When do you work?"
          message="With your hours set, you get free times to choose from when you book."
        >
          <Button compact label="Set your hours" onPress={() => router.push('/availability/hours/new')} />
        </Banner>
      )}
      <Section title={`Weekly hours · ${getTimeZoneLabel(timeZone)} time`}>
        <RowGroup>
          {listWeekdays(firstWeekday).map((weekday) => (
            <WeekdayRow key={weekday} weekday={weekday} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Time off">
        {exceptionRanges.length > 0 && (
          <RowGroup>
            {exceptionRanges.map((range) => (
              <ExceptionRangeRow key={range.ids[0]} range={range} />
            ))}
          </RowGroup>
        )}
        <Button
          variant="tonal"
          icon={Plus}
          label="Add time off"
          onPress={() => router.push('/availability/time-off/new')}
        />
      </Section>
    </Screen>
  );
}
