import { formatTime, formatWeekdayDate, type LocalDate, type TimeFormat } from '@tutor/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useAdapters } from '../adapters/adapters-context';
import { ValueRow } from './list-row';

type FieldProps = { label: string; value: string; onChange: (value: string) => void };

export function DateRow({ today, ...props }: FieldProps & { today: LocalDate }): ReactElement {
  return <PickerRow {...props} mode="date" valueText={formatWeekdayDate(props.value, today)} />;
}

export function TimeRow({ format, ...props }: FieldProps & { format: TimeFormat }): ReactElement {
  return <PickerRow {...props} mode="time" valueText={formatTime(props.value, format)} />;
}

type PickerRowProps = FieldProps & { mode: 'date' | 'time'; valueText: string };

function PickerRow({ label, value, onChange, mode, valueText }: PickerRowProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(nextValue: string): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ValueRow
        icon={mode === 'date' ? Calendar : Clock}
        label={label}
        value={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
