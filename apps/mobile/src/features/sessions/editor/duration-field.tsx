import { valibotResolver } from '@hookform/resolvers/valibot';
import { isValidSessionDuration } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { FormTextField } from '../../../forms';
import { Button, ChoiceChip, Row, Sheet } from '../../../ui';

const COMMON_DURATIONS_MIN = [30, 45, 60, 90];
const OTHER_DURATIONS_MIN = [15, 50, 75, 120, 180];

const durationSchema = v.object({
  minutes: v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.transform(Number),
    v.check(isValidSessionDuration, 'Choose a length between 15 minutes and 4 hours'),
  ),
});

type DurationFieldProps = { durationMin: number; onChange: (durationMin: number) => void };

export function DurationField({ durationMin, onChange }: DurationFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isCustom = !COMMON_DURATIONS_MIN.includes(durationMin);

  function selectCustomDuration(minutes: number): void {
    setIsOpen(false);
    onChange(minutes);
  }

  return (
    <Row wrap role="radiogroup" aria-label="Duration">
      <DurationChips durationsMin={COMMON_DURATIONS_MIN} durationMin={durationMin} onChange={onChange} />
      <View style={styles.cell}>
        <ChoiceChip
          grow
          label={isCustom ? `${durationMin} min` : 'Other'}
          accessibilityLabel={isCustom ? `Other, ${durationMin} minutes` : 'Other'}
          selected={isCustom}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <DurationSheet durationMin={durationMin} onChange={selectCustomDuration} onClose={() => setIsOpen(false)} />
      )}
    </Row>
  );
}

function DurationChips(props: DurationFieldProps & { durationsMin: readonly number[] }): ReactElement[] {
  return props.durationsMin.map((minutes) => (
    <View key={minutes} style={styles.cell}>
      <ChoiceChip
        grow
        label={minutes === props.durationMin ? `${minutes} min` : String(minutes)}
        accessibilityLabel={`${minutes} minutes`}
        selected={minutes === props.durationMin}
        onPress={() => props.onChange(minutes)}
      />
    </View>
  ));
}

function DurationSheet({ durationMin, onChange, onClose }: DurationFieldProps & { onClose: () => void }): ReactElement {
  const form = useForm({ resolver: valibotResolver(durationSchema), defaultValues: { minutes: String(durationMin) } });
  const submitForm = (): void => void form.handleSubmit(({ minutes }) => onChange(minutes))();
  return (
    <Sheet title="Session length" footer={<Button label="Done" onPress={submitForm} />} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="minutes"
        label="Minutes"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Row wrap role="radiogroup" aria-label="Other durations">
        <DurationChips durationsMin={OTHER_DURATIONS_MIN} durationMin={durationMin} onChange={onChange} />
      </Row>
    </Sheet>
  );
}

// The minimum width keeps the five chips about equal, although the selected one has a longer label.
const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '17.5%' } });
