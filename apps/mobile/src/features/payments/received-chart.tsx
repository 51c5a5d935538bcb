import {
  formatCompactPrice,
  formatLocalDate,
  formatMoney,
  getCents,
  isPositivePrice,
  listRecentMonthStartDates,
  type LocalDate,
  type MonthlyTotal,
} from '@tutor/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  ChoiceChip,
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { listMonthlyTotals } from './selectors';

const MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;

/** The amount received in each recent month, one currency at a time. Renders nothing without a recent payment. */
export function ReceivedChart(): ReactElement | null {
  const replica = useReplica();
  const { today } = useDisplay();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [selectedMonth, setSelectedMonth] = useState<LocalDate | null>(null);
  const allSeries = useMemo(
    () => listMonthlyTotals(replica, listRecentMonthStartDates(today, MONTH_COUNT)),
    [replica, today],
  );
  const series = allSeries.find(({ currency }) => currency === selectedCurrency) ?? allSeries[0];
  const selectedTotal =
    series?.monthlyTotals.find(({ monthStartDate }) => monthStartDate === selectedMonth) ??
    series?.monthlyTotals.filter(({ amount }) => isPositivePrice(amount)).at(-1);
  if (!series || !selectedTotal) return null;
  const maxCents = Math.max(...series.monthlyTotals.map(({ amount }) => getCents(amount)));

  return (
    <Card>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="secondaryStrong" color="onSurfaceVariant">
          Received in {formatLocalDate(selectedTotal.monthStartDate, 'MMMM')}
        </Text>
        <Text variant="heading">{formatMoney(selectedTotal.amount, series.currency)}</Text>
      </Row>
      <Row gap="none" align="stretch" role="radiogroup" aria-label="Amount received by month">
        {series.monthlyTotals.map((total) => (
          <MonthBar
            key={total.monthStartDate}
            total={total}
            currency={series.currency}
            heightRatio={getCents(total.amount) / maxCents}
            isSelected={total === selectedTotal}
            onPress={() => setSelectedMonth(total.monthStartDate)}
          />
        ))}
      </Row>
      {allSeries.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Currency">
          {allSeries.map(({ currency }) => (
            <ChoiceChip
              key={currency}
              grow
              label={currency}
              selected={currency === series.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

type MonthBarProps = {
  total: MonthlyTotal;
  currency: string;
  heightRatio: number;
  isSelected: boolean;
  onPress: () => void;
};

function MonthBar({ total, currency, heightRatio, isSelected, onPress }: MonthBarProps): ReactElement {
  const styles = useStyles();
  const { monthStartDate, amount } = total;
  const hasAmount = isPositivePrice(amount);
  const labelProps = {
    variant: isSelected ? 'captionStrong' : 'caption',
    color: isSelected ? 'onSurface' : 'onSurfaceVariant',
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLocalDate(monthStartDate, 'MMMM YYYY')}, ${formatMoney(amount, currency)}`}
      onPress={onPress}
      style={styles.month}
    >
      {hasAmount && <Text {...labelProps}>{formatCompactPrice(amount)}</Text>}
      <View
        style={[
          styles.bar,
          !isSelected && (hasAmount ? styles.unselectedBar : styles.emptyBar),
          { height: Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT) },
        ]}
      />
      <Text {...labelProps}>{formatLocalDate(monthStartDate, 'MMM')}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs, borderRadius: RADII.block },
  bar: { width: '64%', borderRadius: RADII.block - 2, backgroundColor: colors.primary },
  unselectedBar: { opacity: 0.45 },
  emptyBar: { backgroundColor: colors.outlineVariant },
}));
