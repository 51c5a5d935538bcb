import * as domain from '@tutor/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, ChoiceChip, Row, Text } from '../../../ui';
import { useDisplay, useNow, useReplica } from '../../../workspace';
import { getFreeIntervalQuery } from '../../availability/selectors';
import { describeOverlap } from '../session-text';
import { listNearestFreeStarts } from './start-suggestions';

const AVAILABILITY_MESSAGES: Record<domain.AvailabilityWarning, string> = {
  time_off: 'During your time off',
  outside_hours: 'Outside your available hours',
};

type TimingWarningProps = domain.SessionTiming & {
  editedSessionId: string | undefined;
  onSelectStart: (startsAt: domain.Instant) => void;
};

/** Names what the chosen time conflicts with, and offers the nearest free times of that day. */
export function TimingWarning(props: TimingWarningProps): ReactElement | null {
  const { startsAt, durationMin, editedSessionId, onSelectStart } = props;
  const replica = useReplica();
  const display = useDisplay();
  const now = useNow();
  const { timeZone } = display;

  const interval = domain.getSessionInterval({ startsAt, durationMin });
  const query = getFreeIntervalQuery(replica, timeZone, interval);
  const otherSessions = query.sessions.filter(({ id }) => id !== editedSessionId);
  const availabilityWarning = domain.getAvailabilityWarning(query, interval);
  const messages = [
    describeOverlap(replica, domain.findOverlappingSessions(otherSessions, interval), display),
    availabilityWarning && AVAILABILITY_MESSAGES[availabilityWarning],
  ].filter(Boolean);
  if (messages.length === 0) return null;

  const freeStarts = listNearestFreeStarts({ replica, now, timeZone, durationMin, editedSessionId }, startsAt);
  return (
    <Banner icon={TriangleAlert} tone="warning" title={messages.join('\n')}>
      {freeStarts.length > 0 && (
        <Row wrap>
          <Text variant="secondary" color="warning">
            Free:
          </Text>
          {freeStarts.map((freeStart) => {
            const timeText = domain.formatInstantTime(freeStart, display);
            return (
              <ChoiceChip
                key={freeStart}
                grow={freeStarts.length > 2}
                label={timeText}
                accessibilityLabel={`Move to ${timeText}`}
                onPress={() => onSelectStart(freeStart)}
              />
            );
          })}
        </Row>
      )}
    </Banner>
  );
}
