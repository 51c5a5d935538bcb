import { getWeekStartDate, isValidLocalDate, type LocalDate } from '@tutor/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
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
};

type ScheduleParams = { date?: string };

export function useScheduleNavigation(): ScheduleNavigation {
  const { today, firstWeekday } = useDisplay();
  const { date: linkedDate } = useLocalSearchParams<ScheduleParams>();
  const tabNavigation = useNavigation<BottomTabNavigationProp<{ index: ScheduleParams }>>();
  const [mode, setMode] = useState<ScheduleMode>('day');
  const [selectedDate, selectDate] = useState(today);

  // A schedule that shows today moves on at midnight.
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    if (selectedDate === previousToday) selectDate(today);
  }

  const [previousLinkedDate, setPreviousLinkedDate] = useState<string>();
  if (linkedDate !== previousLinkedDate) {
    setPreviousLinkedDate(linkedDate);
    if (linkedDate && isValidLocalDate(linkedDate)) selectDate(linkedDate);
  }
  // Clearing the parameter lets a second link to the same date take effect.
  useEffect(() => {
    if (linkedDate) tabNavigation.setParams({ date: undefined });
  }, [linkedDate, tabNavigation]);

  useEffect(
    () =>
      tabNavigation.addListener('tabPress', () => {
        if (tabNavigation.isFocused()) selectDate(today);
      }),
    [tabNavigation, today],
  );

  function selectWeek(weekStartDate: LocalDate): void {
    selectDate(weekStartDate === getWeekStartDate(today, firstWeekday) ? today : weekStartDate);
  }

  const weekStartDate = getWeekStartDate(selectedDate, firstWeekday);
  return { mode, selectedDate, weekStartDate, setMode, selectDate, selectWeek };
}
