import { createLocalTime, getInstant, MINUTES_PER_DAY, type LocalDate } from '@tutor/domain';
import { memo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, RADII, usePressGuard } from '../../ui';
import { useDisplay } from '../../workspace';
import { openSessionEditor } from './open-session-editor';
import { convertMinuteToOffset, convertOffsetToMinute, HOUR_HEIGHT } from './week-grid-metrics';

const STEP_MIN = 30;
/** A swipe starts with a press, which must not flash the highlight. */
const PRESS_DELAY_MS = 80;

type BookingSurfaceProps = { date: LocalDate; spokenDate: string };

/** Covers a day's column under its sessions. A tap starts a booking at the half hour that it falls in. */
export const BookingSurface = memo(function BookingSurface({ date, spokenDate }: BookingSurfaceProps) {
  const styles = useStyles();
  const { timeZone } = useDisplay();
  const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);
  // Stays null when a screen reader activates the button, because that has no position.
  const pressedMinuteRef = useRef<number | null>(null);

  function handlePressIn({ nativeEvent: { locationY } }: GestureResponderEvent): void {
    const minute = Math.floor(convertOffsetToMinute(locationY) / STEP_MIN) * STEP_MIN;
    pressedMinuteRef.current = minute >= 0 && minute < MINUTES_PER_DAY ? minute : null;
    setHighlightedMinute(pressedMinuteRef.current);
  }

  const startBooking = usePressGuard(() => {
    const minute = pressedMinuteRef.current;
    pressedMinuteRef.current = null;
    openSessionEditor(minute === null ? { date } : { startsAt: getInstant(date, createLocalTime(minute), timeZone) });
  });

  return (
    <Pressable
      role="button"
      aria-label={`Book on ${spokenDate}`}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightedMinute(null)}
      onPress={startBooking}
      style={StyleSheet.absoluteFill}
    >
      {highlightedMinute !== null && (
        <View style={[styles.highlight, { top: convertMinuteToOffset(highlightedMinute) }]} />
      )}
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    height: HOUR_HEIGHT,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADII.block,
    backgroundColor: colors.primaryContainer,
    pointerEvents: 'none',
  },
}));
