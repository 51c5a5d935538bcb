import type { ReactElement } from 'react';
import type { IconSource } from './icon';
import { ListRow } from './list-row';
import { SwitchIndicator } from './switch-indicator';
import { Touchable } from './touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, because the platform's switch is smaller than `MIN_TOUCH_SIZE`. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator value={value} disabled={disabled} />} />
    </Touchable>
  );
}
