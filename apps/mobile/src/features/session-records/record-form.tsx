import { valibotResolver } from '@hookform/resolvers/valibot';
import { getChangedFields, LIMITS, type Session, type SessionRecordContent } from '@tutor/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { createOptionalTextSchema, createRequiredTextSchema, FormScreen } from '../../forms';
import { Banner, EditorLoadingScreen } from '../../ui';
import { isEmptyDraft, type RecordDraft, type RecordFormValues } from './record-drafts';
import { RecordFields } from './record-fields';
import { UnsavedRecordSheet } from './unsaved-record-sheet';
import { useRecordDraft } from './use-record-draft';

const recordSchema = v.object({
  summary: createRequiredTextSchema(LIMITS.maxTextLength, 'Write a short summary'),
  goals: createOptionalTextSchema(LIMITS.maxTextLength),
  nextSteps: createOptionalTextSchema(LIMITS.maxTextLength),
  private: v.boolean(),
});

type RecordFormProps = {
  title: string;
  session: Session;
  draftId: string;
  initialContent: Partial<SessionRecordContent>;
  onSubmit: (content: SessionRecordContent) => Promise<void>;
};

/** Every change is stored as a draft, so a half-written record survives the app being closed. */
export function RecordForm({ draftId, ...props }: RecordFormProps): ReactElement {
  const { draft, saveDraft } = useRecordDraft(draftId);
  return draft ? <LoadedRecordForm {...props} draft={draft} saveDraft={saveDraft} /> : <EditorLoadingScreen />;
}

type LoadedRecordFormProps = Omit<RecordFormProps, 'draftId'> & {
  draft: RecordDraft;
  saveDraft: (draft: RecordDraft) => Promise<void>;
};

function LoadedRecordForm(props: LoadedRecordFormProps): ReactElement {
  const { title, session, initialContent, onSubmit, saveDraft } = props;
  const defaultValues = getFormValues(initialContent);
  const form = useForm({ resolver: valibotResolver(recordSchema), defaultValues });
  const [restoredDraft] = useState(props.draft);
  const [blockedClose, setBlockedClose] = useState<{ leaveScreen: () => void } | null>(null);
  const isClosingRef = useRef(false);

  // The draft is applied as a change, not as default values, so closing the form still asks about it.
  useLayoutEffect(() => {
    form.reset((values) => ({ ...values, ...restoredDraft }), { keepDefaultValues: true });
  }, [form, restoredDraft]);

  const handleChange = useEffectEvent((values: RecordFormValues) => {
    // A closing keyboard can commit an autocorrection, which must not restore a saved or discarded draft.
    if (isClosingRef.current) return;
    // After a failed write the text is still in the form, and Save or Keep draft reports the failure.
    saveDraft(getChangedFields(defaultValues, values)).catch(() => undefined);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [form],
  );

  async function saveRecord(content: SessionRecordContent): Promise<void> {
    await onSubmit(content);
    isClosingRef.current = true;
    await saveDraft({});
  }

  async function closeWithDraft(draft: RecordDraft): Promise<void> {
    await saveDraft(draft);
    isClosingRef.current = true;
    setBlockedClose(null);
    blockedClose?.leaveScreen();
  }

  return (
    <FormScreen
      title={title}
      submitLabel="Save record"
      form={form}
      onSubmit={saveRecord}
      onCloseWithChanges={(leaveScreen) => setBlockedClose({ leaveScreen })}
    >
      {!isEmptyDraft(restoredDraft) && (
        <Banner icon={NotebookPen} tone="info" title="Draft restored." message="It isn't saved yet." />
      )}
      <RecordFields session={session} form={form} />
      {blockedClose && (
        <UnsavedRecordSheet
          onKeepDraft={() => closeWithDraft(getChangedFields(defaultValues, form.getValues()))}
          onDiscard={() => closeWithDraft({})}
          onClose={() => setBlockedClose(null)}
        />
      )}
    </FormScreen>
  );
}

function getFormValues(content: Partial<SessionRecordContent>): RecordFormValues {
  return {
    summary: content.summary ?? '',
    goals: content.goals ?? '',
    nextSteps: content.nextSteps ?? '',
    private: content.private ?? false,
  };
}
