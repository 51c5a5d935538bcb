import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useState, type ReactElement } from 'react';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { BareInput } from './text-field';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

type SearchFieldProps = { label: string; initialQuery: string; onChange: (query: string) => void };

/** Shows each keystroke at once, and calls `onChange` at low priority so that filtering never delays typing. */
export function SearchField({ label, initialQuery, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [value, setValue] = useState(initialQuery);

  function changeQuery(query: string): void {
    setValue(query);
    startTransition(() => onChange(query));
  }

  return (
    <Row style={styles.box}>
      <Icon icon={Search} size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={changeQuery}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" color="onSurfaceVariant" onPress={() => changeQuery('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingLeft: SPACING.md, borderRadius: RADII.chip, backgroundColor: colors.surfaceVariant },
  input: { minHeight: MIN_TOUCH_SIZE },
}));
