import { addDays, DAYS_PER_WEEK, getWeekStartDate, isValidLocalDate, type LocalDate } from '@tutor/domain';
import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useRoute, type RouteProp } from 'expo-router/react-navigation';
import { useEffect, useMemo, useState } from 'react';
import { useDisplay } from '../../workspace';

export type ScheduleMode = 'day' | 'week';

export type ScheduleNavigation = {
  mode: ScheduleMode;
  selectedDate: LocalDate;
  weekStartDate: LocalDate;
  setMode: (mode: ScheduleMode) => void;
  selectDate: (date: LocalDate) => void;
  /** Selects today in the current week, and the first day in any other. */
  selectWeek: (weekStartDate: LocalDate) => void;
  /** Moves by days or by weeks, according to `mode`. */
  movePages: (pageCount: number) => void;
};

type TabParams = { index: { date?: string } | undefined };

export function useScheduleNavigation(): ScheduleNavigation {
  const { today, firstWeekday } = useDisplay();
  const { params } = useRoute<RouteProp<TabParams>>();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const [mode, setMode] = useState<ScheduleMode>('day');
  const [selectedDate, selectDate] = useState(today);

  // A schedule that shows today moves on at midnight.
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    if (selectedDate === previousToday) selectDate(today);
  }

  // Every link creates a new `params` object, so a second link to the same date also takes effect.
  const [previousParams, setPreviousParams] = useState<TabParams['index']>();
  if (params !== previousParams) {
    setPreviousParams(params);
    if (params?.date && isValidLocalDate(params.date)) selectDate(params.date);
  }

  useEffect(
    () =>
      tabNavigation.addListener('tabPress', () => {
        if (tabNavigation.isFocused()) selectDate(today);
      }),
    [tabNavigation, today],
  );

  // A stable object lets the header and the pagers skip the renders that a replica change causes.
  return useMemo(() => {
    const weekStartDate = getWeekStartDate(selectedDate, firstWeekday);

    function selectWeek(startDate: LocalDate): void {
      selectDate(startDate === getWeekStartDate(today, firstWeekday) ? today : startDate);
    }

    function movePages(pageCount: number): void {
      if (mode === 'day') selectDate(addDays(selectedDate, pageCount));
      else selectWeek(addDays(weekStartDate, pageCount * DAYS_PER_WEEK));
    }

    return { mode, selectedDate, weekStartDate, setMode, selectDate, selectWeek, movePages };
  }, [mode, selectedDate, today, firstWeekday]);
}
