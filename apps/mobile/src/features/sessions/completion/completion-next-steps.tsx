import * as domain from '@tutor/domain';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, useOverlays, ValueRow } from '../../../ui';
import { useDisplay, useEnqueueMutation, useNow, useReplica } from '../../../workspace';
import { getPackageAmountDue } from '../../payments/selectors';
import { updateSessionMutation } from '../mutations';
import { listUpcomingSessions } from '../selectors';

type CompletionNextStepsProps = {
  session: domain.Session;
  sessionPackage: domain.SessionPackage | null;
  onRecordPayment: () => void;
  onClose: () => void;
};

export function CompletionNextSteps(props: CompletionNextStepsProps): ReactElement {
  const { session, sessionPackage, onRecordPayment, onClose } = props;
  const replica = useReplica();
  const { today, timeZone } = useDisplay();
  const { runAction } = useOverlays();
  const enqueueMutation = useEnqueueMutation();
  const { id, studentId, packageId, creditUsed } = session;

  const otherPackages = replica
    .listRowsByField('packages', 'studentId', studentId)
    .filter((row) => row.id !== packageId);
  const sessionDate = domain.getLocalDate(session.startsAt, timeZone);
  const offeredPackages = creditUsed ? [] : domain.listActivePackages(otherPackages, sessionDate);
  const isRenewed = domain.listActivePackages(otherPackages, today).length > 0;
  const amountDue = sessionPackage && getPackageAmountDue(replica, sessionPackage);
  const newPackagePath = `/packages/new?studentId=${studentId}${creditUsed ? '' : `&sessionId=${id}`}`;

  return (
    <RowGroup>
      {offeredPackages.map((offeredPackage) => (
        <ListRow
          key={offeredPackage.id}
          icon={Ticket}
          color="primary"
          title={`Use ${offeredPackage.name}`}
          subtitle={`${domain.formatCount(domain.getRemainingCredits(offeredPackage), 'credit')} left`}
          onPress={() => runAction(() => enqueueMutation(updateSessionMutation, { id, packageId: offeredPackage.id }))}
        />
      ))}
      <NextSessionRow session={session} onClose={onClose} />
      {sessionPackage && amountDue && domain.isPositivePrice(amountDue) && (
        <ValueRow
          icon={Wallet}
          label="Record payment"
          value={`${domain.formatMoney(amountDue, sessionPackage.currency)} due`}
          onPress={onRecordPayment}
        />
      )}
      {sessionPackage && !isRenewed && (!creditUsed || domain.isRunningLow(sessionPackage)) && (
        <ValueRow
          icon={RefreshCw}
          label="Renew package"
          value={domain.formatMoney(sessionPackage.price, sessionPackage.currency)}
          onPress={() => router.push(`${newPackagePath}&renewId=${sessionPackage.id}`)}
        />
      )}
      {!sessionPackage && offeredPackages.length === 0 && (
        <ValueRow icon={Ticket} label="Package" value="Add one" onPress={() => router.push(newPackagePath)} />
      )}
    </RowGroup>
  );
}

function NextSessionRow({ session, onClose }: Pick<CompletionNextStepsProps, 'session' | 'onClose'>): ReactElement {
  const display = useDisplay();
  const [nextSession] = listUpcomingSessions(useReplica(), session.studentId, useNow());

  function openPath(path: string): void {
    onClose();
    router.push(path);
  }

  if (nextSession) {
    return (
      <ValueRow
        icon={Calendar}
        label="Next session"
        value={domain.formatRelativeInstant(nextSession.startsAt, display)}
        onPress={() => openPath(`/sessions/${nextSession.id}`)}
      />
    );
  }
  const startsAt = domain.getNextWeeklyStart(session.startsAt, display.today, display.timeZone);
  return (
    <ValueRow
      icon={CalendarPlus}
      label="Book next"
      value={domain.formatRelativeInstant(startsAt, display)}
      onPress={() => openPath(`/sessions/new?studentId=${session.studentId}&startsAt=${encodeURIComponent(startsAt)}`)}
    />
  );
}
