import Globe from 'lucide-react-native/icons/globe';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/account-context';
import { findTimeZoneEntry } from '../../account/resolve-time-zone';
import { useAdapters } from '../../adapters/adapters-context';
import { Column, Icon, Row, SPACING, Text } from '../../ui';
import { getTimeZoneLabel } from '../profile/time-zone-options';
import { SyncBanner } from '../sync-status/sync-banner';
import { WrapUpBanner } from '../wrap-up/wrap-up-banner';

export const ScheduleBanners = memo(function ScheduleBanners({ showsWrapUp }: { showsWrapUp: boolean }) {
  return (
    <Column gap="sm" style={styles.container}>
      <SyncBanner />
      {showsWrapUp && <WrapUpBanner />}
      <TimeZoneNote />
    </Column>
  );
});

/** Names the profile's zone when the device is in another one. Two names of one zone count as the same. */
function TimeZoneNote(): ReactElement | null {
  const { timezone: profileTimeZone } = useAccount().professional;
  const { timeZone: deviceTimeZone } = useAdapters().device.getRegionalSettings();
  if (deviceTimeZone === profileTimeZone || findTimeZoneEntry(profileTimeZone)?.group.includes(deviceTimeZone))
    return null;
  return (
    <Row gap="xs" justify="center">
      <Icon icon={Globe} size={14} />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.noteText}>
        Shown in {getTimeZoneLabel(profileTimeZone)} time
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  noteText: { flexShrink: 1 },
});
