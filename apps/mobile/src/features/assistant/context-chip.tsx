import { formatMonthDay, getLocalDate } from '@tutor/domain';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, MIN_TOUCH_SIZE, RADII, SPACING, Text, Touchable } from '../../ui';
import { useDisplay } from '../../workspace';
import { SessionPickerSheet } from '../messages/session-picker-sheet';
import { StudentPickerSheet } from '../students/student-picker-sheet';
import { ContextSheet } from './context-sheet';
import type { ContextRows } from './selectors';
import { NO_CONTEXT, type ContextSelection } from './use-context-selection';

export function ContextChip({ contextRows, selectContext }: ContextSelection): ReactElement {
  const [openSheet, setOpenSheet] = useState<'context' | 'student' | 'session' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {contextRows ? (
        <SelectedChip
          contextRows={contextRows}
          onPress={() => setOpenSheet('context')}
          onRemove={() => selectContext(NO_CONTEXT)}
        />
      ) : (
        <EmptyChip onPress={() => setOpenSheet('student')} />
      )}
      {openSheet === 'student' && (
        <StudentPickerSheet
          selectedId={contextRows?.student.id}
          onSelect={(contextStudentId) => selectContext({ contextStudentId, contextSessionId: null })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'session' && contextRows && (
        <SessionPickerSheet
          studentId={contextRows.student.id}
          selectedId={contextRows.session?.id ?? null}
          onSelect={(contextSessionId) => selectContext({ contextStudentId: contextRows.student.id, contextSessionId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'context' && contextRows && (
        <ContextSheet
          contextRows={contextRows}
          onChangeStudent={() => setOpenSheet('student')}
          onChangeSession={() => setOpenSheet('session')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function EmptyChip({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <View style={styles.background} />
      <Touchable aria-label="Attach a student" onPress={onPress} style={[styles.button, styles.soleButton]}>
        <Icon icon={Plus} size={16} color="onSurface" />
        <Text variant="secondaryStrong" numberOfLines={1} style={styles.label}>
          Attach a student
        </Text>
      </Touchable>
    </View>
  );
}

type SelectedChipProps = { contextRows: ContextRows; onPress: () => void; onRemove: () => void };

function SelectedChip({ contextRows: { student, session }, onPress, onRemove }: SelectedChipProps): ReactElement {
  const styles = useStyles();
  const { timeZone, today } = useDisplay();
  const label = session
    ? `${student.name} · ${formatMonthDay(getLocalDate(session.startsAt, timeZone), today)}`
    : student.name;
  return (
    <View style={styles.chip}>
      <View style={[styles.background, styles.selectedBackground]} />
      <Touchable aria-label={`${label}, show what the assistant sees`} onPress={onPress} style={styles.button}>
        <Icon icon={Eye} size={16} color="primary" />
        <Text variant="secondaryStrong" color="primary" numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <Touchable aria-label={`Remove ${student.name}`} onPress={onRemove} style={styles.removeButton}>
        <Icon icon={X} size={16} color="primary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%' },
  // The chip is drawn shorter than its touch targets.
  background: {
    position: 'absolute',
    top: 6,
    right: 0,
    bottom: 6,
    left: 0,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceVariant,
  },
  selectedBackground: { backgroundColor: colors.primaryContainer },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
  soleButton: { paddingRight: SPACING.md },
  label: { flexShrink: 1 },
  removeButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
}));
