import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/account-context';
import { findTimeZoneEntry } from '../../account/resolve-time-zone';
import { useAdapters } from '../../adapters/adapters-context';
import { Icon, Row, Text } from '../../ui';
import { getTimeZoneLabel } from '../profile/time-zone-options';

/** Names the profile's zone when the device is in another one. Two names of one zone count as the same. */
export function TimeZoneBanner(): ReactElement | null {
  const { timezone: profileTimeZone } = useAccount().professional;
  const { timeZone: deviceTimeZone } = useAdapters().device.getRegionalSettings();
  if (deviceTimeZone === profileTimeZone || findTimeZoneEntry(profileTimeZone)?.group.includes(deviceTimeZone))
    return null;
  return (
    <Row gap="xs" justify="center">
      <Icon icon={Globe} size={14} />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        Shown in {getTimeZoneLabel(profileTimeZone)} time
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
