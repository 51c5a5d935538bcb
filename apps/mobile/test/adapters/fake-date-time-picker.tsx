import { TextInput } from 'react-native';
import { Sheet } from '../../src/ui';

/** Entering text confirms it as the picked value. */
export function FakeDateTimePicker({ mode, title, value, onConfirm, onCancel }) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextInput aria-label={`Choose ${mode}`} value={value} onChangeText={onConfirm} />
    </Sheet>
  );
}
