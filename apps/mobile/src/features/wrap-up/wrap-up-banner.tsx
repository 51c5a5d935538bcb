import { formatCount } from '@tutor/domain';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { useNow, useReplica } from '../../workspace';
import { listPastScheduledSessions } from './selectors';

export function WrapUpBanner(): ReactElement | null {
  const sessionCount = listPastScheduledSessions(useReplica(), useNow()).length;
  if (sessionCount === 0) return null;
  return (
    <Banner
      icon={NotebookPen}
      tone="warning"
      title={`${formatCount(sessionCount, 'session')} to wrap up`}
      onPress={() => router.push('/wrap-up')}
    />
  );
}
