import { formatInstantTime, formatWeekdayDate, type Instant, type LocalDate } from '@tutor/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, ChoiceChip, SPACING } from '../../ui';
import { useDisplay } from '../../workspace';
import type { FreeDay } from './selectors';

const CARD_PADDING = 14;

type FreeTimePickerProps = { freeDays: readonly FreeDay[]; onConfirm: (startsAt: Instant) => void };

/** The earliest time is selected until the user chooses another, and again when that one is no longer free. */
export function FreeTimePicker({ freeDays, onConfirm }: FreeTimePickerProps): ReactElement | null {
  const display = useDisplay();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [chosenStart, setChosenStart] = useState<Instant | null>(null);
  const selectedDay = freeDays.find(({ date }) => date === chosenDate) ?? freeDays[0];
  const selectedStart = selectedDay?.starts.find((start) => start === chosenStart) ?? selectedDay?.starts[0];

  if (!selectedDay || !selectedStart) return null;
  return (
    <>
      {freeDays.length > 1 && (
        <ChipRow label="Day">
          {freeDays.map(({ date }) => (
            <ChoiceChip
              key={date}
              label={formatWeekdayDate(date, display.today)}
              selected={date === selectedDay.date}
              onPress={() => setChosenDate(date)}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow key={selectedDay.date} label="Start time">
        {selectedDay.starts.map((start) => (
          <ChoiceChip
            key={start}
            label={formatInstantTime(start, display)}
            selected={start === selectedStart}
            onPress={() => setChosenStart(start)}
          />
        ))}
      </ChipRow>
      <Button compact variant="tonal" label="Review and confirm" onPress={() => onConfirm(selectedStart)} />
    </>
  );
}

function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

// The chips scroll to the edges of the card.
const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -CARD_PADDING },
  rowContent: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING },
});
