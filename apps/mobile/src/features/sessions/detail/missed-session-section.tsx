import { getStatusInput, type Session } from '@tutor/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { Banner, useOverlays } from '../../../ui';
import { useSessionStatus } from '../use-session-status';
import { CreditSwitch } from './credit-switch';

/** The reason and the credit of a no-show or a cancelled session. Place it in a parent that has a gap. */
export function MissedSessionSection({ session }: { session: Session }): ReactElement | null {
  const { runAction } = useOverlays();
  const { saveStatus } = useSessionStatus();
  if (session.status !== 'no_show' && session.status !== 'cancelled') return null;
  return (
    <>
      {session.cancelReason !== null && (
        <Banner icon={CalendarX} tone="warning" title="Reason:" message={session.cancelReason} />
      )}
      <CreditSwitch
        session={session}
        subtitle={session.status === 'no_show' ? 'Turn off to excuse this no-show' : 'For a late cancellation'}
        value={session.creditUsed}
        onChange={(creditUsed) => runAction(() => saveStatus(session, getStatusInput({ ...session, creditUsed })))}
      />
    </>
  );
}
