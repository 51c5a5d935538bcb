import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/core/core-adapters';
import { Button, RADII, Sheet, SPACING, TEXT_STYLES, useAppTheme } from '../../src/ui';

export function BrowserDateTimePicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  const style = {
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    padding: SPACING.lg,
    border: 'none',
    borderRadius: RADII.button,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant,
    colorScheme: dark ? 'dark' : 'light',
  };
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={`Choose ${mode}`}
        defaultValue={value}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={style}
      />
      <Button label="Done" disabled={selectedValue === ''} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}
