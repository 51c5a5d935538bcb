import { formatCount, formatRelativeInstant, formatWeekdayDate } from '@tutor/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Banner, Button, Card, Column, RowGroup, Section, Sheet, Text, ValueRow } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { LabeledText, RecordText } from '../session-records/record-text';
import { getAssistantContext, type ContextRows } from './selectors';

type ContextSheetProps = {
  contextRows: ContextRows;
  onChangeStudent: () => void;
  onChangeSession: () => void;
  onClose: () => void;
};

/** Shows the result of the function that the server uses to build the model's context. */
export function ContextSheet({
  contextRows,
  onChangeStudent,
  onChangeSession,
  onClose,
}: ContextSheetProps): ReactElement {
  const display = useDisplay();
  const { student, records } = getAssistantContext(useReplica(), contextRows, display.timeZone);
  const { session } = contextRows;
  return (
    <Sheet
      title="What the assistant sees"
      onClose={onClose}
      footer={<Button variant="neutral" label="Done" onPress={onClose} />}
    >
      <RowGroup>
        <ValueRow icon={User} label="Student" value={student.name} onPress={onChangeStudent} />
        <ValueRow
          icon={Calendar}
          label="Up to session"
          value={session ? formatRelativeInstant(session.startsAt, display) : 'Latest'}
          onPress={onChangeSession}
        />
      </RowGroup>
      <Banner
        icon={ShieldCheck}
        tone="primary"
        title="Only the text below and your recent chat about it."
        message="Never contact details, private records, other students or your schedule."
      />
      <Section title="Profile">
        <Card>
          <Column gap="xs">
            <Text variant="bodyStrong">{student.name}</Text>
            <LabeledText label="Level" text={student.level} />
            <LabeledText label="Goals" text={student.goals} />
            <LabeledText label="Notes" text={student.notes} />
          </Column>
        </Card>
      </Section>
      <Section title={records.length > 0 ? formatCount(records.length, 'session record') : 'No session records'}>
        {records.map((record, index) => (
          <Card key={index}>
            <Text variant="secondaryStrong">{formatWeekdayDate(record.date, display.today)}</Text>
            <RecordText record={record} />
          </Card>
        ))}
      </Section>
    </Sheet>
  );
}
