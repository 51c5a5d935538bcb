import DateTimePicker from '@react-native-community/datetimepicker';
import { LIMITS } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useAppTheme } from '../../ui/theme';
import type { DateTimePickerProps } from './core-adapters';
import { nativeDevice } from './native-device';

type Mode = DateTimePickerProps['mode'];

const DATE_RANGE = {
  minimumDate: convertToDate('date', `${LIMITS.minYear}-01-01`),
  maximumDate: convertToDate('date', `${LIMITS.maxYear}-12-31`),
};

// The picker runs in UTC, so neither the device's zone nor DST can shift the wall-clock value.
function convertToDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`);
}

function convertToValue(mode: Mode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  // The library resets its dialog whenever a prop changes, so the element is created once.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={convertToDate(mode, value)}
      timeZoneName="UTC"
      {...DATE_RANGE}
      is24Hour={nativeDevice.getRegionalSettings().uses24HourClock}
      onValueChange={(_event, date) => onConfirm(convertToValue(mode, date))}
      onDismiss={onCancel}
      onError={onCancel}
    />
  ));
  return dialog;
}

function IosPicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const theme = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(() => convertToDate(mode, value));
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        timeZoneName="UTC"
        {...DATE_RANGE}
        minuteInterval={5}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(convertToValue(mode, selectedDate))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
