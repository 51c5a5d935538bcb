import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Text } from './text';
import { createThemedStyles, FONT_FAMILIES, RADII, SPACING, TEXT_STYLES, useAppTheme } from './theme';

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed input without a label or border, for search fields and composers. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      // iOS derives the caret, handles and a translucent highlight from `selectionColor`. Android takes each colour.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.primaryContainer}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      style={[styles.bareInput, style]}
    />
  );
}

export type TextFieldProps = BareInputProps & {
  label: string;
  hint?: string;
  errorText?: string;
  trailing?: ReactNode;
};

/** The return key of a one-line field moves to the next field, unless `onSubmitEditing` is given. */
export function TextField({
  label,
  hint,
  errorText,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const movesToNextField = !props.multiline && !props.onSubmitEditing && !props.returnKeyType;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondaryStrong" color="onSurfaceVariant" style={styles.sideText}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, errorText !== undefined && styles.invalidBox]}>
        <BareInput
          aria-label={label}
          {...(movesToNextField && NEXT_FIELD_PROPS)}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, props.style]}
        />
        {trailing}
      </View>
      <FieldError message={errorText} />
      {hint !== undefined && errorText === undefined && (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.sideText}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="error" style={styles.sideText}>
      {message}
    </Text>
  );
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const useStyles = createThemedStyles((colors) => ({
  bareInput: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.rowTitle.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  field: { gap: 6 },
  sideText: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: { minHeight: 48, paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
