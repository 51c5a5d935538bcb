import { formatMoney, isPositivePrice, type Money } from '@tutor/domain';
import type { ReactElement } from 'react';
import { StatusChip } from '../../ui';

/** Renders nothing when nothing is due. */
export function AmountDueChip({ amount, currency }: Money): ReactElement | null {
  if (!isPositivePrice(amount)) return null;
  return <StatusChip label={`${formatMoney(amount, currency)} due`} tone="warning" />;
}
