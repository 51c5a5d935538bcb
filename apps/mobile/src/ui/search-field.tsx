import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { BareInput } from './text-field';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

type SearchFieldProps = { label: string; value: string; onChange: (query: string) => void };

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon icon={Search} size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" color="onSurfaceVariant" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingLeft: SPACING.md, borderRadius: RADII.chip, backgroundColor: colors.surfaceVariant },
  input: { minHeight: MIN_TOUCH_SIZE },
}));
