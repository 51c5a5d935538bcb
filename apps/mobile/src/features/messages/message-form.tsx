import { valibotResolver } from '@hookform/resolvers/valibot';
import { LIMITS, MESSAGE_KIND_LABELS, MESSAGE_KINDS, type MessageContent, type Student } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { createRequiredTextSchema, FormScreen, FormTextField } from '../../forms';
import { Avatar, ChoiceChip, ListRow, Row, RowGroup } from '../../ui';
import { useReplica } from '../../workspace';
import { MESSAGE_KIND_DISPLAY } from './message-kinds';
import { MessageLinkRows } from './message-link-rows';
import { findMessageLinks } from './selectors';

const messageSchema = v.object({
  kind: v.picklist(MESSAGE_KINDS),
  body: createRequiredTextSchema(LIMITS.maxTextLength, 'Write a message'),
  sessionId: v.nullable(v.string()),
  videoId: v.nullable(v.string()),
});

type MessageFormProps = {
  title: string;
  student: Student;
  initialContent: Partial<MessageContent>;
  onSubmit: (content: MessageContent) => Promise<void>;
};

export function MessageForm({ title, student, initialContent, onSubmit }: MessageFormProps): ReactElement {
  const replica = useReplica();
  const form = useForm({ resolver: valibotResolver(messageSchema), defaultValues: getFormValues(initialContent) });
  const { control, setValue } = form;
  const [selectedKind, sessionId, videoId] = useWatch({ control, name: ['kind', 'sessionId', 'videoId'] });
  const submitLabel = `Save ${MESSAGE_KIND_LABELS[selectedKind].toLowerCase()}`;

  /** Saves the links that the form shows: one whose row is gone is shown as "None". */
  function saveMessage(content: MessageContent): Promise<void> {
    const { session, video } = findMessageLinks(replica, { ...content, studentId: student.id });
    return onSubmit({ ...content, sessionId: session?.id ?? null, videoId: video?.id ?? null });
  }

  return (
    <FormScreen title={title} submitLabel={submitLabel} form={form} onSubmit={saveMessage}>
      <RowGroup>
        <ListRow
          leading={<Avatar person={student} />}
          title={student.name}
          subtitle="Only you see this unless you share it"
        />
      </RowGroup>
      <Row wrap role="radiogroup" aria-label="Kind">
        {MESSAGE_KINDS.map((kind) => (
          <ChoiceChip
            key={kind}
            grow
            label={MESSAGE_KIND_LABELS[kind]}
            selected={kind === selectedKind}
            onPress={() => setValue('kind', kind, { shouldDirty: true })}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="body"
        label="Message"
        placeholder={MESSAGE_KIND_DISPLAY[selectedKind].placeholder}
        multiline
        autoFocus={!initialContent.body}
      />
      <MessageLinkRows
        studentId={student.id}
        linkIds={{ sessionId, videoId }}
        onChange={(field, id) => setValue(field, id, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

function getFormValues(content: Partial<MessageContent>): MessageContent {
  const { kind = 'note', body = '', sessionId = null, videoId = null } = content;
  return { kind, body, sessionId, videoId };
}
