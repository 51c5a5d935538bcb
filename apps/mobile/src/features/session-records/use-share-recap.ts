import { formatSessionRecap, type Session, type SessionRecordContent } from '@tutor/domain';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { useDisplay, useReplica } from '../../workspace';
import { getTimeZoneLabel } from '../profile/time-zone-options';
import { listUpcomingSessions } from '../sessions/selectors';

export function useShareRecap(): (session: Session, record: SessionRecordContent) => Promise<void> {
  const { clock, device } = useAdapters();
  const { professional } = useAccount();
  const display = useDisplay();
  const replica = useReplica();

  return (session, record) => {
    const upcomingSessions = listUpcomingSessions(replica, session.studentId, clock.getNow());
    const recap = formatSessionRecap({
      record,
      session,
      nextSession: upcomingSessions.find(({ startsAt }) => startsAt > session.startsAt) ?? null,
      studentName: replica.getRow('students', session.studentId).name,
      professionalName: professional.name,
      display,
      timeZoneLabel: getTimeZoneLabel(display.timeZone),
    });
    return device.shareText(recap);
  };
}
