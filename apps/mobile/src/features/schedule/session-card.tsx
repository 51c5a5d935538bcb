import { formatLocation, isOnlineLocation, STATUS_LABELS, type Session, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, Column, createThemedStyles, Icon, RADII, Row, SPACING, Text, Touchable } from '../../ui';
import { SessionStatusChip } from '../sessions/session-status-chip';
import { SyncMark } from '../sync-status/sync-mark';

type SessionCardProps = {
  session: Session;
  student: Student;
  /** For the accessible name. The visible time is outside the card. */
  timeText: string;
  /** True for the session that is in progress or next. */
  isHighlighted: boolean;
  /** From the student's previous record. */
  nextSteps?: string | null;
  /** Adds a "Mark completed" button. */
  onComplete?: () => void;
};

export const SessionCard = memo(function SessionCard(props: SessionCardProps) {
  const { session, student, timeText, isHighlighted, nextSteps, onComplete } = props;
  const styles = useStyles();
  const { id, status, type, location } = session;
  const isCancelled = status === 'cancelled';
  const labelParts = [
    student.name,
    timeText,
    type,
    location && formatLocation(location),
    STATUS_LABELS[status],
    nextSteps && `From last time: ${nextSteps}`,
  ];

  return (
    <Card style={[styles.card, isHighlighted && styles.highlightedCard]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.push(`/sessions/${id}`)}
        style={styles.content}
      >
        <Row style={styles.summary}>
          <Avatar person={student} size={36} />
          <Column grow gap="xxs">
            <Row wrap gap="xs" justify="space-between">
              <Text
                variant="rowTitle"
                color={isCancelled ? 'onSurfaceVariant' : 'onSurface'}
                numberOfLines={2}
                style={[styles.name, isCancelled && styles.cancelledName]}
              >
                {student.name}
              </Text>
              <SessionStatusChip status={status} />
            </Row>
            <Row gap="xs">
              <SessionDetails session={session} />
              <SyncMark rowId={id} />
            </Row>
          </Column>
        </Row>
        {nextSteps ? (
          <View style={styles.nextSteps}>
            <Text variant="secondary" numberOfLines={4}>
              <Text variant="secondaryStrong">From last time:</Text> {nextSteps}
            </Text>
          </View>
        ) : null}
      </Touchable>
      {onComplete && (
        <View style={styles.action}>
          <Button
            compact
            variant="tonal"
            icon={Check}
            label="Mark completed"
            accessibilityLabel={`Mark completed: ${student.name}`}
            onPress={onComplete}
          />
        </View>
      )}
    </Card>
  );
});

/** The type and the location, or the reason for a cancellation. */
function SessionDetails({ session: { type, location, cancelReason } }: { session: Session }): ReactElement {
  const styles = useStyles();
  const shownLocation = cancelReason === null ? location : null;
  return (
    <View style={styles.details}>
      <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.detail}>
        {cancelReason ?? type}
        {shownLocation ? ' ·' : ''}
      </Text>
      {shownLocation ? (
        <Row gap="xs" style={styles.detail}>
          <Icon icon={isOnlineLocation(shownLocation) ? Video : MapPin} size={13} />
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.detail}>
            {formatLocation(shownLocation)}
          </Text>
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  highlightedCard: { borderColor: colors.primary },
  content: { gap: SPACING.sm, padding: SPACING.md },
  summary: { gap: 10 },
  name: { maxWidth: '100%' },
  cancelledName: { textDecorationLine: 'line-through' },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  detail: { flexShrink: 1, maxWidth: '100%' },
  nextSteps: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.block,
    backgroundColor: colors.background,
  },
  action: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
