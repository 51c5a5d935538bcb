import { getInstant, getLocalDateTime, type Instant, type LocalDate, type LocalTime } from '@tutor/domain';
import type { ReactElement } from 'react';
import { DateRow, Divider, TimeRow } from '../../../ui';
import { useDisplay } from '../../../workspace';

type StartRowsProps = { startsAt: Instant; onChange: (startsAt: Instant) => void };

export function StartRows({ startsAt, onChange }: StartRowsProps): ReactElement {
  const display = useDisplay();
  const { date, time } = getLocalDateTime(startsAt, display.timeZone);

  function selectLocalStart(nextDate: LocalDate, nextTime: LocalTime): void {
    // In a repeated DST hour, converting an unchanged local time again would move the later instant to the earlier.
    if (nextDate !== date || nextTime !== time) onChange(getInstant(nextDate, nextTime, display.timeZone));
  }

  return (
    <>
      <DateRow label="Date" today={display.today} value={date} onChange={(value) => selectLocalStart(value, time)} />
      <Divider />
      <TimeRow label="Start" format={display} value={time} onChange={(value) => selectLocalStart(date, value)} />
    </>
  );
}
