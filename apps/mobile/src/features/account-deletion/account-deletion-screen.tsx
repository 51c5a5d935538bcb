import { useMutation } from '@tanstack/react-query';
import { formatLocalDate, getLocalDate, type Instant } from '@tutor/domain';
import { useNavigation } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useAccount, useAccountManager } from '../../account/account-context';
import { Button, closeScreen, Screen, ScreenHeader, ScreenIntro, useOverlays } from '../../ui';
import { ConnectionBanner } from '../profile/connection-banner';
import { DeletionRequestForm } from './deletion-request-form';
import { DeletionScope } from './deletion-scope';

export function AccountDeletionScreen(): ReactElement {
  const { deletionRequestedAt } = useAccount().professional;
  return deletionRequestedAt ? <OpenDeletionRequest requestedAt={deletionRequestedAt} /> : <DeletionRequestForm />;
}

function OpenDeletionRequest({ requestedAt }: { requestedAt: Instant }): ReactElement {
  const accountManager = useAccountManager();
  const { client, professional, timeZone } = useAccount();
  const navigation = useNavigation();
  const { runAction, showSnackbar } = useOverlays();
  const dateText = formatLocalDate(getLocalDate(requestedAt, timeZone), 'MMMM D');
  const { mutateAsync: withdrawRequest, isPending } = useMutation({
    async mutationFn() {
      await client.sendRequest({ method: 'DELETE', path: '/v1/me/deletion-request' });
      await accountManager.reloadProfessional();
      // On a slow connection the user may already be on another screen.
      if (navigation.isFocused()) closeScreen();
      showSnackbar({ message: 'Deletion request withdrawn' });
    },
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label="Keep my account" loading={isPending} onPress={() => runAction(withdrawRequest)} />}
    >
      <ConnectionBanner message="Connect to withdraw your request." />
      <ScreenIntro
        icon={Hourglass}
        tone="warning"
        title="Deletion requested"
        message={`You asked on ${dateText}. We'll email ${professional.email} when it's done. Until then, you can change your mind.`}
      />
      <DeletionScope />
    </Screen>
  );
}
