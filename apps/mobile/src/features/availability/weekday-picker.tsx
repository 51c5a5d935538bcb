import { formatWeekday, listWeekdays } from '@tutor/domain';
import type { ReactElement } from 'react';
import { ChoiceChip, Row } from '../../ui';
import { useDisplay } from '../../workspace';

type WeekdayPickerProps = { selectedWeekdays: readonly number[]; onChange: (weekdays: number[]) => void };

export function WeekdayPicker({ selectedWeekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { firstWeekday } = useDisplay();

  function toggleWeekday(weekday: number): void {
    const isSelected = selectedWeekdays.includes(weekday);
    onChange(isSelected ? selectedWeekdays.filter((other) => other !== weekday) : [...selectedWeekdays, weekday]);
  }

  return (
    <Row wrap gap="xxs">
      {listWeekdays(firstWeekday).map((weekday) => (
        <ChoiceChip
          key={weekday}
          grow
          multiple
          label={formatWeekday(weekday, 'ddd')}
          accessibilityLabel={formatWeekday(weekday)}
          selected={selectedWeekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </Row>
  );
}
