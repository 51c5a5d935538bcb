import { PROFILE_EDITING_STATUSES, type AccountStatus } from '@tutor/domain';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/account-context';
import {
  Button,
  Card,
  Column,
  Row,
  RowGroup,
  Screen,
  ScreenIntro,
  Section,
  Text,
  type ScreenIntroProps,
} from '../../ui';
import { AccountDeletionRow } from '../account-deletion/account-deletion-row';
import { BrandHeader } from '../auth/brand-header';
import { useSignOut } from '../auth/use-sign-out';
import { PushPermissionBanner } from '../notifications/push-permission-banner';
import { ConnectionBanner } from '../profile/connection-banner';
import { ApplicationSteps } from './application-steps';
import { useStatusPolling } from './use-status-polling';

const INTRODUCTIONS: Record<Exclude<AccountStatus, 'approved'>, ScreenIntroProps> = {
  pending: {
    icon: Hourglass,
    tone: 'warning',
    title: 'Your account is under review',
    message: "Your schedule opens here as soon as you're approved. Meanwhile, tell us about yourself.",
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
  useStatusPolling();

  // The root layout is replacing this screen with the tabs.
  if (status === 'approved') return null;
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <Row align="stretch">
          <Button grow variant="neutral" label="Sign out" onPress={openSignOutSheet} />
          {PROFILE_EDITING_STATUSES.includes(status) && (
            <Button grow label="Edit profile" onPress={() => router.push('/approval/profile')} />
          )}
        </Row>
      }
    >
      <ConnectionBanner message="This is your last known status." />
      <Column gap="lg" justify="center" style={styles.status}>
        <ScreenIntro align="center" {...INTRODUCTIONS[status]} />
        {status === 'pending' && (
          <>
            <ApplicationSteps professional={professional} />
            <PushPermissionBanner reason="We'll tell you when you're approved." />
          </>
        )}
        {statusReason !== null && (
          <Section title="Reason">
            <Card>
              <Text selectable>{statusReason}</Text>
            </Card>
          </Section>
        )}
      </Column>
      <RowGroup>
        <AccountDeletionRow onPress={() => router.push('/approval/account-deletion')} />
      </RowGroup>

      {signOutSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1 } });
