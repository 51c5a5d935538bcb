import { formatMonthDay, isOnlineLocation, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import { Icon, ListRow, Row, RowContainer, RowGroup, Text, useOverlays, type IconSource } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { findSeriesPattern, isNearSeriesEnd } from '../../session-series/selectors';
import { formatFrequency } from '../../session-series/series-text';
import { formatSessionTiming } from '../session-text';
import { getDirectionsUrl } from './directions-url';
import { SessionPackageRow } from './session-package-row';

export function SessionSummary({ session }: { session: Session }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const pattern = findSeriesPattern(replica, session, display.timeZone);
  const seriesText =
    pattern &&
    `${formatFrequency(pattern, display.firstWeekday)} until ${formatMonthDay(pattern.endDate, display.today)}`;
  const isArchived = replica.getRow('students', session.studentId).status === 'archived';
  const isExtendable = seriesText !== null && !isArchived && isNearSeriesEnd(replica, session);

  return (
    <RowGroup>
      <ListRow
        icon={Clock}
        title={formatSessionTiming(session, display)}
        subtitle={seriesText === null || isExtendable ? `${session.durationMin} minutes` : seriesText}
      />
      {isExtendable && (
        <ActionRow
          icon={Repeat}
          title={seriesText}
          actionLabel="Extend"
          onPress={() => router.push(`/sessions/new?seriesId=${session.seriesId}&studentId=${session.studentId}`)}
        />
      )}
      {session.location ? <LocationRow location={session.location} /> : null}
      <SessionPackageRow session={session} />
    </RowGroup>
  );
}

function LocationRow({ location }: { location: string }): ReactElement {
  const { device } = useAdapters();
  const { runAction } = useOverlays();
  const openUrl = (url: string): void => runAction(() => device.openUrl(url));

  if (isOnlineLocation(location)) {
    return (
      <ListRow
        icon={Video}
        title="Online"
        subtitle={location.replace(/^https?:\/\//i, '')}
        trailing={<ActionLabel label="Join" />}
        onPress={() => openUrl(location)}
      />
    );
  }
  return (
    <ActionRow
      icon={MapPin}
      title={location}
      actionLabel="Directions"
      onPress={() => openUrl(getDirectionsUrl(location, Platform.OS))}
    />
  );
}

type ActionRowProps = { icon: IconSource; title: string; actionLabel: string; onPress: () => void };

/** `actionLabel` wraps below `title` when one line is too short for both. */
function ActionRow({ icon, title, actionLabel, onPress }: ActionRowProps): ReactElement {
  return (
    <RowContainer onPress={onPress}>
      <Icon icon={icon} />
      <Row grow wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <ActionLabel label={actionLabel} />
      </Row>
    </RowContainer>
  );
}

function ActionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="label" color="primary">
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
