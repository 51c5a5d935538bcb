import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../account/account-context';
import { AccountProvider } from '../account/account-provider';
import { PushRegistration } from '../features/notifications/push-registration';
import { PushTapHandler } from '../features/notifications/push-tap-handler';
import { FirstSyncScreen } from '../features/sync-status/first-sync-screen';
import { VideoUploadProvider } from '../features/videos/video-upload-provider';
import { DisplayProvider, SyncEngineContext, useSyncEngine } from '../workspace';
import { StackLayout } from './stack-layout';

export function WorkspaceLayout(): ReactElement {
  return (
    <AccountProvider>
      <ApprovedWorkspace />
    </AccountProvider>
  );
}

function ApprovedWorkspace(): ReactElement | null {
  const { syncEngine } = useAccount();
  if (!syncEngine) return null;
  return (
    <SyncEngineContext value={syncEngine}>
      <DisplayProvider>
        <LoadedWorkspace />
      </DisplayProvider>
    </SyncEngineContext>
  );
}

function LoadedWorkspace(): ReactElement | null {
  const loadPhase = useStore(useSyncEngine().statusStore, (status) => status.loadPhase);
  if (loadPhase === 'restoring') return null;
  if (loadPhase === 'firstSync') return <FirstSyncScreen />;
  return (
    <VideoUploadProvider>
      <StackLayout>
        <PushRegistration />
        <PushTapHandler />
      </StackLayout>
    </VideoUploadProvider>
  );
}
