import { formatRelativeInstant, type Session, type SessionRecordContent } from '@tutor/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../forms';
import { Avatar, Column, ListRow, RowGroup, SwitchRow } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { SummaryDraftButton } from '../assistant/summary-draft-button';
import type { RecordFormValues } from './record-drafts';

type RecordFieldsProps = { session: Session; form: UseFormReturn<RecordFormValues, unknown, SessionRecordContent> };

export function RecordFields({ session, form }: RecordFieldsProps): ReactElement {
  const display = useDisplay();
  const student = useReplica().getRow('students', session.studentId);
  const { control, getValues, setValue } = form;
  const isPrivate = useWatch({ control, name: 'private' });

  function appendToSummary(text: string): void {
    const summary = `${getValues('summary').trimEnd()}\n\n${text}`.trimStart();
    setValue('summary', summary, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar person={student} />}
          title={student.name}
          subtitle={`${formatRelativeInstant(session.startsAt, display)} · ${session.type}`}
        />
      </RowGroup>
      <Column gap="sm">
        <FormTextField control={control} name="summary" label="Summary" placeholder="How did it go?" multiline />
        <SummaryDraftButton sessionId={session.id} onDraft={appendToSummary} />
      </Column>
      <FormTextField
        control={control}
        name="goals"
        label="Goals worked on"
        placeholder="Skills or topics you covered"
        multiline
        style={styles.shortField}
      />
      <FormTextField
        control={control}
        name="nextSteps"
        label="Homework or next steps"
        placeholder="What to do before next time"
        multiline
        style={styles.shortField}
      />
      <RowGroup>
        <SwitchRow
          icon={Lock}
          title="Private"
          subtitle="Never shared or shown to the assistant"
          value={isPrivate}
          onChange={(value) => setValue('private', value, { shouldDirty: true })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ shortField: { minHeight: 64 } });
