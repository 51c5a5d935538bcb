import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  RADII,
  Row,
  SPACING,
  Text,
  TextField,
  Touchable,
} from '../../ui';
import { listTags, type ProfileControl } from './profile-schema';

type TagListFieldProps = {
  control: ProfileControl;
  name: 'disciplines' | 'sessionTypes';
  label: string;
  placeholder: string;
  addLabel: string;
};

export function TagListField({ control, name, label, placeholder, addLabel }: TagListFieldProps): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const addDraft = (): void => onChange({ tags: listTags(value), draftText: '' });
  const removeTag = (tag: string): void => onChange({ ...value, tags: value.tags.filter((other) => other !== tag) });

  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        label={label}
        placeholder={placeholder}
        value={value.draftText}
        onChangeText={(draftText) => onChange({ ...value, draftText })}
        returnKeyType="done"
        onSubmitEditing={addDraft}
        errorText={fieldState.error?.message}
        trailing={
          <IconButton
            icon={Plus}
            label={addLabel}
            color="primary"
            disabled={value.draftText.trim() === ''}
            onPress={addDraft}
          />
        }
      />
      {value.tags.length > 0 && (
        <Row wrap>
          {value.tags.map((tag) => (
            <Touchable key={tag} aria-label={`Remove ${tag}`} onPress={() => removeTag(tag)} style={styles.tag}>
              <Text variant="label" color="primary" numberOfLines={2} style={styles.tagText}>
                {tag}
              </Text>
              <Icon icon={X} size={16} color="primary" />
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: colors.primaryContainer,
  },
  tagText: { flexShrink: 1 },
}));
