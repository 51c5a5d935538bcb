import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { useOverlays } from '../../ui';
import { SignOutSheet } from './sign-out-sheet';
import { countUnsentWork, type UnsentWork } from './unsent-work';

export function useSignOut(): { openSignOutSheet: () => void; signOutSheet: ReactElement | null } {
  const adapters = useAdapters();
  const { professional } = useAccount();
  const { runAction } = useOverlays();
  const [unsentWork, setUnsentWork] = useState<UnsentWork | null>(null);
  return {
    openSignOutSheet: () => runAction(async () => setUnsentWork(await countUnsentWork(adapters, professional.id))),
    signOutSheet: unsentWork && <SignOutSheet unsentWork={unsentWork} onClose={() => setUnsentWork(null)} />,
  };
}
