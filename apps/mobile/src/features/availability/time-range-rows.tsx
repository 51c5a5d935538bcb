import { END_OF_DAY, type TimeRange } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Divider, TimeRow } from '../../ui';
import { useDisplay } from '../../workspace';

const MIDNIGHT = '00:00';

type TimeRangeRowsProps = { range: TimeRange; onChange: (field: keyof TimeRange, time: string) => void };

/** Pickers have no 24:00, so midnight as an end time means the end of the day. */
export function TimeRangeRows({ range, onChange }: TimeRangeRowsProps): ReactElement {
  const display = useDisplay();
  return (
    <>
      <TimeRow
        label="Start"
        format={display}
        value={range.startTime}
        onChange={(time) => onChange('startTime', time)}
      />
      <Divider />
      <TimeRow
        label="End"
        format={display}
        value={range.endTime === END_OF_DAY ? MIDNIGHT : range.endTime}
        onChange={(time) => onChange('endTime', time === MIDNIGHT ? END_OF_DAY : time)}
      />
    </>
  );
}
