import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton, type TextFieldProps } from '../../ui';

/** iOS offers a saved password only beside a field whose content type is `username`. */
export const EMAIL_FIELD_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  textContentType: 'username',
} as const;

/** The props of a password field, with the button that reveals its text. */
export function usePasswordFieldProps(
  autoComplete: 'current-password' | 'new-password',
): Omit<TextFieldProps, 'label'> {
  const [isVisible, setIsVisible] = useState(false);
  return {
    autoComplete,
    autoCapitalize: 'none',
    autoCorrect: false,
    secureTextEntry: !isVisible,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? 'Hide password' : 'Show password'}
        color="onSurfaceVariant"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
