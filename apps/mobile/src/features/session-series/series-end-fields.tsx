import { formatCount, LIMITS, type SeriesEnd } from '@tutor/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ChoiceChip, Column, DateRow, IconButton, Row, RowGroup, Section, SegmentedControl, Text } from '../../ui';
import { useDisplay } from '../../workspace';
import type { SeriesDraft } from './series-draft';

export const DEFAULT_SERIES_END: SeriesEnd = { kind: 'count', sessionCount: 12 };

const COMMON_SESSION_COUNTS = [4, 8, 12, 24, 52];

const END_OPTIONS = [
  { value: 'count', label: 'After' },
  { value: 'date', label: 'On a date' },
  { value: 'package', label: 'With package' },
] as const;

type SeriesEndFieldsProps = { draft: SeriesDraft; onChange: (end: SeriesEnd) => void };

export function SeriesEndFields({ draft, onChange }: SeriesEndFieldsProps): ReactElement {
  const { today } = useDisplay();
  const { end } = draft.rule;
  const defaultEnds: Record<SeriesEnd['kind'], SeriesEnd> = {
    count: DEFAULT_SERIES_END,
    date: { kind: 'date', endDate: draft.dates.at(-1) ?? draft.schedule.startDate },
    package: { kind: 'package' },
  };
  return (
    <Section title="Ends">
      <SegmentedControl
        options={END_OPTIONS}
        value={end.kind}
        onChange={(kind) => onChange(kind === end.kind ? end : defaultEnds[kind])}
      />
      {end.kind === 'count' && (
        <SessionCountField count={end.sessionCount} onChange={(sessionCount) => onChange({ ...end, sessionCount })} />
      )}
      {end.kind === 'date' && (
        <RowGroup>
          <DateRow
            label="Until"
            today={today}
            value={end.endDate}
            onChange={(endDate) => onChange({ ...end, endDate })}
          />
        </RowGroup>
      )}
      {end.kind === 'package' && (
        <Text variant="secondary" color="onSurfaceVariant" align="center">
          Repeats until the package is used up or expires.
        </Text>
      )}
    </Section>
  );
}

function SessionCountField({ count, onChange }: { count: number; onChange: (count: number) => void }): ReactElement {
  return (
    <>
      <Row>
        <IconButton
          icon={Minus}
          label="Fewer sessions"
          fill="surfaceVariant"
          disabled={count <= 1}
          onPress={() => onChange(count - 1)}
        />
        <Column grow>
          <Text variant="heading" align="center">
            {formatCount(count, 'session')}
          </Text>
        </Column>
        <IconButton
          icon={Plus}
          label="More sessions"
          fill="surfaceVariant"
          disabled={count >= LIMITS.maxSeriesSessionCount}
          onPress={() => onChange(count + 1)}
        />
      </Row>
      <Row wrap role="radiogroup" aria-label="Number of sessions">
        {COMMON_SESSION_COUNTS.map((commonCount) => (
          <ChoiceChip
            key={commonCount}
            grow
            label={String(commonCount)}
            accessibilityLabel={formatCount(commonCount, 'session')}
            selected={commonCount === count}
            onPress={() => onChange(commonCount)}
          />
        ))}
      </Row>
    </>
  );
}
