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
  onRecordPayment: (packageId: string) => void;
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
  const [nextPackage] = domain.listActivePackages(otherPackages, today);
  const newPackagePath = `/packages/new?studentId=${studentId}${creditUsed ? '' : `&sessionId=${id}`}`;

  // Not a component, because `RowGroup` draws a divider for an element that renders nothing.
  function renderPaymentRow(label: string, billedPackage: domain.SessionPackage): ReactElement | null {
    const amountDue = getPackageAmountDue(replica, billedPackage);
    if (!domain.isPositivePrice(amountDue)) return null;
    const value = `${domain.formatMoney(amountDue, billedPackage.currency)} due`;
    return <ValueRow icon={Wallet} label={label} value={value} onPress={() => onRecordPayment(billedPackage.id)} />;
  }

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
      {sessionPackage && renderPaymentRow('Record payment', sessionPackage)}
      {creditUsed && nextPackage && renderPaymentRow('Next package', nextPackage)}
      {sessionPackage && !nextPackage && (!creditUsed || domain.isRunningLow(sessionPackage)) && (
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
