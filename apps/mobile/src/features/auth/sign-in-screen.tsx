import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccountManager } from '../../account/account-context';
import { FormTextField, useFormSubmission } from '../../forms';
import { Banner, Button, Column, COMPACT_MAX_FONT_SCALE, Row, Screen, SPACING, Text } from '../../ui';
import { AuthSubmitButton } from './auth-submit-button';
import { BrandHeader } from './brand-header';
import { EMAIL_FIELD_PROPS, usePasswordFieldProps } from './credential-field-props';
import { describeError } from './describe-error';
import { requestSignIn } from './requests';
import { signInSchema } from './schemas';
import { SignInIllustration } from './sign-in-illustration';

export function SignInScreen(): ReactElement {
  const accountManager = useAccountManager();
  const revokedAccountEmail = useStore(accountManager.authStore, (state) => state.revokedAccountEmail);
  const passwordFieldProps = usePasswordFieldProps('current-password');
  const form = useForm({
    resolver: valibotResolver(signInSchema),
    defaultValues: { email: revokedAccountEmail ?? '', password: '' },
  });
  const submission = useFormSubmission({
    form,
    describeError,
    async onSubmit(credentials) {
      await accountManager.signIn(await requestSignIn(accountManager.httpClient, credentials));
    },
  });

  function openWithEmail(pathname: string): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <Screen header={<BrandHeader />} footer={<AuthSubmitButton submission={submission} label="Sign in" />}>
      <SignInIllustration />
      <Column gap="xs" style={styles.introduction}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Ready for every session
        </Text>
        <Text color="onSurfaceVariant">Your whole practice, even without a signal.</Text>
      </Column>
      <Column gap="md">
        {revokedAccountEmail !== null && (
          <Banner
            icon={LockKeyhole}
            tone="warning"
            title="You were signed out."
            message="Sign in again. Any unsent work is still on this phone."
          />
        )}
        <FormTextField control={form.control} name="email" label="Email" {...EMAIL_FIELD_PROPS} />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
          {...passwordFieldProps}
        />
        <Row wrap justify="space-between" gap="none" style={styles.links}>
          <Button
            compact
            variant="text"
            label="Forgot password?"
            onPress={() => openWithEmail('/sign-in/forgot-password')}
          />
          <Button compact variant="text" label="New here? Apply" onPress={() => openWithEmail('/sign-in/apply')} />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  // Aligns the buttons' text, not their touch areas, with the field labels.
  links: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.xs, marginBottom: -SPACING.lg },
});
