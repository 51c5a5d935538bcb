import { formatCount, getWeekday, type LocalDate, type RepeatRule } from '@tutor/domain';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { Banner, Button, ChoiceChip, Row, Section, Sheet, ValueRow } from '../../ui';
import { useDisplay } from '../../workspace';
import { WeekdayPicker } from '../availability/weekday-picker';
import type { SeriesDraft } from './series-draft';
import { DEFAULT_SERIES_END, SeriesEndFields } from './series-end-fields';
import { formatSeriesDates } from './series-text';

const INTERVALS_IN_WEEKS = [1, 2];

type RepeatRowProps = { startDate: LocalDate; draft: SeriesDraft | null; onChange: (rule: RepeatRule | null) => void };

export function RepeatRow(props: RepeatRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow icon={Repeat} label="Repeat" value={describeDraft(props.draft)} onPress={() => setIsOpen(true)} />
      {isOpen && <RepeatSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RepeatSheet({ startDate, draft, onChange, onClose }: RepeatRowProps & { onClose: () => void }): ReactElement {
  const { today } = useDisplay();
  const rule = draft?.rule ?? { intervalWeeks: 1, weekdays: [getWeekday(startDate)], end: DEFAULT_SERIES_END };

  const footer = (
    <>
      {draft?.errorMessage && <Banner icon={CircleAlert} tone="error" title={draft.errorMessage} />}
      {draft && !draft.errorMessage && <Banner icon={CalendarRange} title={formatSeriesDates(draft.dates, today)} />}
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Repeat" footer={footer} onClose={onClose}>
      <Row wrap role="radiogroup" aria-label="Frequency">
        <ChoiceChip grow label="Never" selected={!draft} onPress={() => onChange(null)} />
        {INTERVALS_IN_WEEKS.map((intervalWeeks) => (
          <ChoiceChip
            key={intervalWeeks}
            grow
            label={formatInterval(intervalWeeks)}
            selected={draft?.rule.intervalWeeks === intervalWeeks}
            onPress={() => onChange({ ...rule, intervalWeeks })}
          />
        ))}
      </Row>
      {draft && (
        <Section title="On">
          <WeekdayPicker selectedWeekdays={rule.weekdays} onChange={(weekdays) => onChange({ ...rule, weekdays })} />
        </Section>
      )}
      {draft && <SeriesEndFields draft={draft} onChange={(end) => onChange({ ...rule, end })} />}
    </Sheet>
  );
}

function formatInterval(intervalWeeks: number): string {
  return intervalWeeks === 1 ? 'Weekly' : `Every ${intervalWeeks} weeks`;
}

function describeDraft(draft: SeriesDraft | null): string {
  if (!draft) return 'Never';
  const intervalText = formatInterval(draft.rule.intervalWeeks);
  return draft.errorMessage ? intervalText : `${intervalText}, ${formatCount(draft.dates.length, 'time')}`;
}
