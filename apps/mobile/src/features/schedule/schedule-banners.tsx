import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SPACING } from '../../ui';
import { SyncBanner } from '../sync-status/sync-banner';
import { WrapUpBanner } from '../wrap-up/wrap-up-banner';
import { TimeZoneBanner } from './time-zone-banner';

export const ScheduleBanners = memo(function ScheduleBanners() {
  return (
    <Column gap="sm" style={styles.container}>
      <SyncBanner />
      <WrapUpBanner />
      <TimeZoneBanner />
    </Column>
  );
});

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs } });
