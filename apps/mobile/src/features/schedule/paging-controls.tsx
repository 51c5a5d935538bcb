import { getWeekStartDate } from '@tutor/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Button, createThemedStyles, FLOATING_BUTTON_CLEARANCE, IconButton, RADII, Row, SPACING } from '../../ui';
import { useDisplay } from '../../workspace';
import type { ScheduleNavigation } from './use-schedule-navigation';

/** Floats beside the add button, within reach of the thumb. Days need no arrows, because they have the week strip. */
export function PagingControls({ navigation }: { navigation: ScheduleNavigation }): ReactElement | null {
  const { mode, selectedDate, weekStartDate, selectDate, movePages } = navigation;
  const styles = useStyles();
  const { today, firstWeekday } = useDisplay();
  const isTodayVisible =
    mode === 'day' ? selectedDate === today : weekStartDate === getWeekStartDate(today, firstWeekday);

  if (mode === 'day' && isTodayVisible) return null;
  return (
    <Row gap="none" style={styles.container}>
      {!isTodayVisible && <Button compact variant="text" label="Today" onPress={() => selectDate(today)} />}
      {mode === 'week' && (
        <>
          <IconButton icon={ChevronLeft} label="Previous week" onPress={() => movePages(-1)} />
          <IconButton icon={ChevronRight} label="Next week" onPress={() => movePages(1)} />
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    right: FLOATING_BUTTON_CLEARANCE - SPACING.xs,
    bottom: SPACING.lg + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px -4px ${colors.shadow}`,
  },
}));
