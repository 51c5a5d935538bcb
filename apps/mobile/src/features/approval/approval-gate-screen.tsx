import { PROFILE_EDITING_STATUSES, type AccountStatus } from '@tutor/domain';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/account-context';
import { Button, Card, Column, Row, Screen, ScreenIntro, Section, Text, type ScreenIntroProps } from '../../ui';
import { BrandHeader } from '../auth/brand-header';
import { useSignOut } from '../auth/use-sign-out';
import { PushPermissionBanner } from '../notifications/push-permission-banner';
import { ConnectionBanner } from '../profile/connection-banner';
import { AccountDeletionLink } from './account-deletion-link';
import { ApplicationSteps } from './application-steps';
import { useStatusPolling } from './use-status-polling';

const INTRODUCTIONS: Record<Exclude<AccountStatus, 'approved'>, ScreenIntroProps> = {
  pending: {
    icon: Hourglass,
    tone: 'warning',
    title: 'Your account is under review',
    message: "Thank you for applying. Your schedule opens here as soon as you're approved.",
  },
  rejected: {
    icon: CircleX,
    tone: 'error',
    title: 'Your application was rejected',
    message: 'You can still update your profile. If the decision changes, your schedule opens here.',
  },
  suspended: {
    icon: CirclePause,
    tone: 'error',
    title: 'Your account is suspended',
    message: 'Your students, sessions and videos are kept. They return when the suspension is lifted.',
  },
};

export function ApprovalGateScreen(): ReactElement | null {
  const { professional } = useAccount();
  const { status, statusReason } = professional;
  const { openSignOutSheet, signOutSheet } = useSignOut();
  const openProfile = (): void => router.push('/approval/profile');
  useStatusPolling();

  // The root layout is replacing this screen with the tabs.
  if (status === 'approved') return null;
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <Row align="stretch">
          <Button grow variant="neutral" label="Sign out" onPress={openSignOutSheet} />
          {PROFILE_EDITING_STATUSES.includes(status) && <Button grow label="Edit profile" onPress={openProfile} />}
        </Row>
      }
    >
      <ConnectionBanner message="This is your last known status." />
      <Column gap="xl" justify="center" style={styles.status}>
        <Column style={styles.introduction}>
          <ScreenIntro align="center" {...INTRODUCTIONS[status]} />
        </Column>
        {status === 'pending' && (
          <Column gap="sm">
            <ApplicationSteps professional={professional} onEditProfile={openProfile} />
            <PushPermissionBanner reason="We'll tell you when you're approved." />
          </Column>
        )}
        {statusReason !== null && (
          <Section title="Reason">
            <Card>
              <Text selectable>{statusReason}</Text>
            </Card>
          </Section>
        )}
      </Column>
      <AccountDeletionLink />

      {signOutSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1 }, introduction: { alignSelf: 'center', maxWidth: 328 } });
