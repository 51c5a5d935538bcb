import {
  formatMoney,
  formatMonthDay,
  getPackageBalance,
  isPositivePrice,
  PAYMENT_METHOD_LABELS,
  type Payment,
  type PaymentMethod,
  type SessionPackage,
} from '@tutor/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Icon, IconBadge, ListRow, Row, RowGroup, Section, ValueRow, type IconSource } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { listPayments } from './selectors';

const METHOD_ICONS: Record<PaymentMethod, IconSource> = {
  cash: Banknote,
  bank_transfer: Landmark,
  card: CreditCard,
  other: Wallet,
};

type PaymentsSectionProps = { sessionPackage: SessionPackage; onSelectPayment: (payment: Payment) => void };

export function PaymentsSection({ sessionPackage, onSelectPayment }: PaymentsSectionProps): ReactElement {
  const { today } = useDisplay();
  const payments = listPayments(useReplica(), sessionPackage.id);
  return (
    <Section title="Payments">
      <RowGroup>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={formatMoney(payment.amount, sessionPackage.currency)}
            subtitle={`${PAYMENT_METHOD_LABELS[payment.method]} · ${formatMonthDay(payment.paidOn, today)}`}
            leading={<IconBadge icon={METHOD_ICONS[payment.method]} />}
            trailing={
              <Row>
                <SyncMark rowId={payment.id} />
                <Icon icon={ChevronRight} size={18} />
              </Row>
            }
            onPress={() => onSelectPayment(payment)}
          />
        ))}
        <ValueRow {...describeBalance(sessionPackage, payments)} />
      </RowGroup>
    </Section>
  );
}

function describeBalance(
  sessionPackage: SessionPackage,
  payments: readonly Payment[],
): { label: string; value: string } {
  const { currency, cancelled } = sessionPackage;
  const { amountDue, amountOverpaid } = getPackageBalance(sessionPackage, payments);
  if (isPositivePrice(amountOverpaid)) return { label: 'Overpaid by', value: formatMoney(amountOverpaid, currency) };
  if (isPositivePrice(amountDue)) {
    return { label: cancelled ? 'Due for credits used' : 'Amount due', value: formatMoney(amountDue, currency) };
  }
  return { label: 'Balance', value: cancelled || payments.length === 0 ? 'Nothing due' : 'Paid in full' };
}
