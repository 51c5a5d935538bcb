import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon, ListRow, RowGroup, Sheet, ValueRow, type IconSource } from '../../../ui';

type ChoiceRowProps<Value> = {
  icon: IconSource;
  label: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  value: Value;
  /** A button below the options. */
  footer: ReactNode;
  onChange: (value: Value) => void;
};

/** A row that opens a short list of options. */
export function ChoiceRow<Value extends string | null>(props: ChoiceRowProps<Value>): ReactElement {
  const { icon, label, options, footer, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitle = options.find(({ value }) => value === props.value)?.title ?? '';

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ValueRow icon={icon} label={label} value={selectedTitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} footer={footer} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map(({ value, title, subtitle }) => (
              <ListRow
                key={String(value)}
                title={title}
                subtitle={subtitle}
                accessibilityLabel={value === props.value ? `${title}, selected` : undefined}
                trailing={value === props.value ? <Icon icon={Check} color="primary" /> : null}
                onPress={() => selectValue(value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
