import * as domain from '@tutor/domain';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  ChoiceChip,
  Column,
  COMPACT_MAX_FONT_SCALE,
  Row,
  RowContainer,
  RowGroup,
  Sheet,
  Text,
} from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { planOccurrences, type SeriesRequest } from './series-conflicts';
import { formatSeriesDates } from './series-text';

type SeriesPreviewSheetProps = {
  request: SeriesRequest;
  onConfirm: (bookedOccurrences: domain.PlannedOccurrence[]) => void;
  onClose: () => void;
};

/** Lists the dates that overlap a session or fall in time off, each with Skip or Keep. */
export function SeriesPreviewSheet({ request, onConfirm, onClose }: SeriesPreviewSheetProps): ReactElement {
  const { today, timeZone } = useDisplay();
  const [keptStarts, setKeptStarts] = useState<domain.Instant[]>([]);
  const occurrences = planOccurrences(useReplica(), request, keptStarts);
  const conflictStarts = occurrences.filter(({ conflict }) => conflict).map(({ startsAt }) => startsAt);
  const bookedOccurrences = occurrences.filter(({ isSkipped }) => !isSkipped);
  const bookedDates = bookedOccurrences.map(({ startsAt }) => domain.getLocalDate(startsAt, timeZone));
  const skippedCount = occurrences.length - bookedOccurrences.length;
  const replacesSkippedDates = bookedOccurrences.length === request.schedule.maxSessionCount;
  const title = `Conflicts on ${domain.formatCount(conflictStarts.length, 'date')}`;

  const header = (
    <Row>
      <Column grow>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {replacesSkippedDates ? 'Skipped sessions move to the end' : "Skipped sessions aren't booked"}
        </Text>
      </Column>
      {skippedCount > 1 && (
        <Button compact variant="text" label="Keep all" onPress={() => setKeptStarts(conflictStarts)} />
      )}
    </Row>
  );
  const footer = (
    <>
      <Banner icon={CalendarRange} title={formatSeriesDates(bookedDates, today)} />
      <Button
        label={`Book ${domain.formatCount(bookedOccurrences.length, 'session')}`}
        disabled={bookedOccurrences.length === 0}
        onPress={() => onConfirm(bookedOccurrences)}
      />
    </>
  );
  return (
    <Sheet title={title} header={header} footer={footer} onClose={onClose}>
      <RowGroup>
        {occurrences.map(
          ({ startsAt, conflict, isSkipped }) =>
            conflict && (
              <ConflictRow
                key={startsAt}
                startsAt={startsAt}
                conflict={conflict}
                isSkipped={isSkipped}
                onSkip={() => setKeptStarts(keptStarts.filter((keptStart) => keptStart !== startsAt))}
                onKeep={() => setKeptStarts([...keptStarts, startsAt])}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

type ConflictRowProps = {
  startsAt: domain.Instant;
  conflict: domain.SeriesConflict;
  isSkipped: boolean;
  onSkip: () => void;
  onKeep: () => void;
};

function ConflictRow({ startsAt, conflict, isSkipped, onSkip, onKeep }: ConflictRowProps): ReactElement {
  const replica = useReplica();
  const display = useDisplay();
  const dateText = domain.formatWeekdayDate(domain.getLocalDate(startsAt, display.timeZone), display.today);
  const names = conflict.overlappingSessions.map(({ studentId }) => replica.getRow('students', studentId).name);
  const reasons = [conflict.isTimeOff && 'During your time off', names.length > 0 && `Overlaps ${names.join(', ')}`];
  return (
    <RowContainer>
      <Row grow wrap justify="space-between">
        <Column style={styles.shrink}>
          <Text variant="bodyStrong">{dateText}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {reasons.filter(Boolean).join('\n')}
          </Text>
        </Column>
        <Row gap="xs" role="radiogroup" aria-label={dateText}>
          <ChoiceChip label="Skip" accessibilityLabel={`Skip ${dateText}`} selected={isSkipped} onPress={onSkip} />
          <ChoiceChip label="Keep" accessibilityLabel={`Keep ${dateText}`} selected={!isSkipped} onPress={onKeep} />
        </Row>
      </Row>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
