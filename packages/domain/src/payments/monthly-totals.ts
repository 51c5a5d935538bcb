import { sumPrices, type Money, type Price } from '../money';
import { compareStrings } from '../text';
import { addMonths, type LocalDate } from '../time';

type ReceivedAmount = Money & { paidOn: LocalDate };

export type MonthlyTotal = { monthStartDate: LocalDate; amount: Price };

export type CurrencyMonthlyTotals = { currency: string; monthlyTotals: MonthlyTotal[] };

/** Returns the first day of each of the `monthCount` months that end with the month of `date`, oldest first. */
export function listRecentMonthStartDates(date: LocalDate, monthCount: number): LocalDate[] {
  const lastStartDate = getMonthStartDate(date);
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastStartDate, index + 1 - monthCount));
}

export function getMonthStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns one series per currency of `receivedAmounts`. The currency with the most payments is first. */
export function sumByCurrencyAndMonth(
  receivedAmounts: readonly ReceivedAmount[],
  monthStartDates: readonly LocalDate[],
): CurrencyMonthlyTotals[] {
  const currencies = Array.from(new Set(receivedAmounts.map(({ currency }) => currency)));
  return currencies
    .map((currency) => ({ currency, amounts: receivedAmounts.filter((received) => received.currency === currency) }))
    .sort((left, right) => right.amounts.length - left.amounts.length || compareStrings(left.currency, right.currency))
    .map(({ currency, amounts }) => ({
      currency,
      monthlyTotals: monthStartDates.map((monthStartDate) => sumMonth(amounts, monthStartDate)),
    }));
}

function sumMonth(receivedAmounts: readonly ReceivedAmount[], monthStartDate: LocalDate): MonthlyTotal {
  const monthAmounts = receivedAmounts.filter(({ paidOn }) => getMonthStartDate(paidOn) === monthStartDate);
  return { monthStartDate, amount: sumPrices(monthAmounts.map(({ amount }) => amount)) };
}
