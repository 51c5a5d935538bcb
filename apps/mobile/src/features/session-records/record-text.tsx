import type { SessionRecordContent } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Column, Text } from '../../ui';

type RecordTextProps = {
  record: Omit<SessionRecordContent, 'private'>;
  /** The limit for each field. */
  numberOfLines?: number;
};

export function RecordText({ record, numberOfLines }: RecordTextProps): ReactElement {
  return (
    <Column gap="xs">
      <Text numberOfLines={numberOfLines}>{record.summary}</Text>
      <LabeledText label="Worked on" text={record.goals} numberOfLines={numberOfLines} />
      <LabeledText label="Next steps" text={record.nextSteps} numberOfLines={numberOfLines} />
    </Column>
  );
}

type LabeledTextProps = { label: string; text: string | null; numberOfLines?: number };

export function LabeledText({ label, text, numberOfLines }: LabeledTextProps): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={numberOfLines}>
      <Text variant="secondaryStrong" color="onSurfaceVariant">
        {label}:
      </Text>{' '}
      {text}
    </Text>
  );
}
