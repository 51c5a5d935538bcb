import { formatMonthDay, isOnlineLocation, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import { Column, Icon, ListRow, RowContainer, RowGroup, Text, useOverlays } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { findSeriesPattern, isNearSeriesEnd } from '../../session-series/selectors';
import { formatFrequency } from '../../session-series/series-text';
import { formatSessionTiming } from '../session-text';
import { getDirectionsUrl } from './directions-url';
import { SessionPackageRow } from './session-package-row';

export function SessionSummary({ session }: { session: Session }): ReactElement {
  return (
    <RowGroup>
      <TimingRow session={session} />
      {session.location ? <LocationRow location={session.location} /> : null}
      <SessionPackageRow session={session} />
    </RowGroup>
  );
}

function TimingRow({ session }: { session: Session }): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const pattern = findSeriesPattern(replica, session.seriesId, display.timeZone);
  const isArchived = replica.getRow('students', session.studentId).status === 'archived';
  const isExtendable = pattern !== null && !isArchived && isNearSeriesEnd(replica, session);
  const subtitle = pattern
    ? `${formatFrequency(pattern, display.firstWeekday)} until ${formatMonthDay(pattern.endDate, display.today)}`
    : `${session.durationMin} minutes`;
  return (
    <ListRow
      icon={Clock}
      title={formatSessionTiming(session, display)}
      subtitle={subtitle}
      trailing={isExtendable && <ActionLabel label="Extend" />}
      onPress={isExtendable ? () => router.push(`/sessions/new?seriesId=${session.seriesId}`) : undefined}
    />
  );
}

function LocationRow({ location }: { location: string }): ReactElement {
  const { device } = useAdapters();
  const { runAction } = useOverlays();
  if (isOnlineLocation(location)) {
    return (
      <ListRow
        icon={Video}
        title="Online"
        subtitle={location.replace(/^https?:\/\//i, '')}
        trailing={<ActionLabel label="Join" />}
        onPress={() => runAction(() => device.openUrl(location))}
      />
    );
  }
  return (
    <RowContainer onPress={() => runAction(() => device.openUrl(getDirectionsUrl(location, Platform.OS)))}>
      <Icon icon={MapPin} />
      <Column grow>
        <Text variant="bodyStrong">{location}</Text>
      </Column>
      <ActionLabel label="Directions" />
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
