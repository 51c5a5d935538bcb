import { valibotResolver } from '@hookform/resolvers/valibot';
import { LIMITS } from '@tutor/domain';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { createRequiredTextSchema, FormSheet, FormTextField } from '../../forms';
import { ChoiceChip, Column, Row, useOverlays } from '../../ui';
import type { StatusChange } from './use-session-status';

const COMMON_REASONS = ['Student cancelled', 'Illness', 'Weather', 'Holiday', "I'm unavailable"];

const cancellationSchema = v.object({
  reason: createRequiredTextSchema(LIMITS.maxLineLength, 'Choose or enter a reason'),
});

type CancelReasonSheetProps = {
  title: string;
  /** Above the reason: what is being cancelled. */
  summary: ReactNode;
  /** Below the reason. */
  children?: ReactNode;
  submitLabel: string;
  defaultReason?: string;
  onSubmit: (reason: string) => Promise<StatusChange | null>;
  onClose: () => void;
};

/** Asks for the reason that every cancellation needs, then shows the result with Undo. */
export function CancelReasonSheet(props: CancelReasonSheetProps): ReactElement {
  const { title, summary, children, submitLabel, defaultReason = '', onClose } = props;
  const { showSnackbar } = useOverlays();
  const form = useForm({ resolver: valibotResolver(cancellationSchema), defaultValues: { reason: defaultReason } });
  const selectedReason = useWatch({ control: form.control, name: 'reason' });

  async function saveCancellation({ reason }: { reason: string }): Promise<void> {
    const change = await props.onSubmit(reason);
    onClose();
    if (change) showSnackbar({ message: change.message, action: { label: 'Undo', onPress: change.undoChange } });
  }

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      submitVariant="destructive"
      form={form}
      onSubmit={saveCancellation}
      onClose={onClose}
    >
      {summary}
      <Column gap="sm">
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          placeholder="Choose below or type your own"
          returnKeyType="done"
        />
        <Row wrap role="radiogroup" aria-label="Common reasons">
          {COMMON_REASONS.map((reason) => (
            <ChoiceChip
              key={reason}
              label={reason}
              selected={reason === selectedReason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      {children}
    </FormSheet>
  );
}
