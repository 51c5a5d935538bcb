import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import type { IconSource } from './icon';
import { ListRow } from './list-row';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
