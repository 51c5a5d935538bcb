import { LIMITS } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/core/core-adapters';
import { Button, RADII, Sheet, SPACING, TEXT_STYLES, useAppTheme } from '../../src/ui';

const DATE_RANGE = { min: `${LIMITS.minYear}-01-01`, max: `${LIMITS.maxYear}-12-31` };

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
        {...(mode === 'date' && DATE_RANGE)}
        onChange={({ target }) => setSelectedValue(target.validity.valid ? target.value : '')}
        style={style}
      />
      <Button label="Done" disabled={selectedValue === ''} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}
