import { isValidLocalDate, LIMITS } from '@tutor/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import {
  COMPACT_MAX_FONT_SCALE,
  Icon,
  RADII,
  Row,
  SegmentedControl,
  SPACING,
  Text,
  Touchable,
  useOverlays,
} from '../../ui';
import { NotificationBell } from '../notifications/notification-bell';
import type { ScheduleMode, ScheduleNavigation } from './use-schedule-navigation';

const MODE_OPTIONS: readonly { value: ScheduleMode; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

/** The width that the large type style needs per character, including a share of the chevron. */
const DISPLAY_CHARACTER_WIDTH = 20;

type ScheduleHeaderProps = { title: string; caption: string; navigation: ScheduleNavigation };

export const ScheduleHeader = memo(function ScheduleHeader({ title, caption, navigation }: ScheduleHeaderProps) {
  const { DateTimePicker } = useAdapters();
  const { showSnackbar } = useOverlays();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [titleWidth, setTitleWidth] = useState(Infinity);

  function jumpToDate(date: string): void {
    setIsPickerOpen(false);
    if (isValidLocalDate(date)) navigation.selectDate(date);
    else showSnackbar({ message: `Choose a date from ${LIMITS.minYear} to ${LIMITS.maxYear}` });
  }

  return (
    <Row gap="xxs" style={styles.header}>
      <Touchable
        aria-label={`Go to date, ${title}, ${caption}`}
        accessibilityActions={[
          { name: 'next', label: `Next ${navigation.mode}` },
          { name: 'previous', label: `Previous ${navigation.mode}` },
        ]}
        onAccessibilityAction={({ nativeEvent }) => navigation.movePages(nativeEvent.actionName === 'next' ? 1 : -1)}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}
      >
        <Text
          variant="secondaryStrong"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {caption}
        </Text>
        <Row gap="xxs" style={styles.titleRow} onLayout={({ nativeEvent }) => setTitleWidth(nativeEvent.layout.width)}>
          <Text
            variant={title.length * DISPLAY_CHARACTER_WIDTH > titleWidth ? 'title' : 'display'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon icon={ChevronDown} size={18} />
        </Row>
      </Touchable>
      <HeaderControls mode={navigation.mode} setMode={navigation.setMode} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Go to date"
          value={navigation.selectedDate}
          onConfirm={jumpToDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
});

const HeaderControls = memo(function HeaderControls({ mode, setMode }: Pick<ScheduleNavigation, 'mode' | 'setMode'>) {
  return (
    <>
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <NotificationBell />
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  titleButton: { flex: 1, paddingLeft: SPACING.sm, borderRadius: RADII.chip },
  titleRow: { minHeight: 36 },
  title: { flexShrink: 1 },
});
