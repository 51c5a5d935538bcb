import { formatRelativeDate, getLocalDate } from '@tutor/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, type ReactElement } from 'react';
import { Button, CardList, closeScreen, Column, EmptyState, Screen, ScreenHeader } from '../../ui';
import { useDisplay, useNow, usePullToRefresh, useReplica } from '../../workspace';
import { sortSessions } from '../sessions/selectors';
import { useSessionCompletion } from '../sessions/use-session-completion';
import { SyncBanner } from '../sync-status/sync-banner';
import { listPastScheduledSessions } from './selectors';
import { WrapUpCard } from './wrap-up-card';

export function WrapUpScreen(): ReactElement {
  const replica = useReplica();
  const now = useNow();
  const { timeZone, today } = useDisplay();
  const pullToRefresh = usePullToRefresh();
  const { completeSession, completionSheet } = useSessionCompletion();
  const sessions = useMemo(() => sortSessions(listPastScheduledSessions(replica, now)), [replica, now]);

  return (
    <Screen scrollable={false} header={<ScreenHeader title="Wrap up" />}>
      <CardList
        {...pullToRefresh}
        appearance="cards"
        items={sessions}
        getKey={(session) => session.id}
        getSectionTitle={(session) => formatRelativeDate(getLocalDate(session.startsAt, timeZone), today)}
        renderItem={(session) => <WrapUpCard session={session} onCompleteWithoutCredit={completeSession} />}
        header={
          <Column gap="sm">
            <SyncBanner />
          </Column>
        }
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="All wrapped up"
            message="Every past session is marked, so your students' credits are up to date."
          >
            <Button compact variant="tonal" label="Back to schedule" onPress={closeScreen} />
          </EmptyState>
        }
      />
      {completionSheet}
    </Screen>
  );
}
