import { StyleSheet } from 'react-native';

import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { DisplayNameField, EmailField, NewPasswordField } from '../account/AccountFields';
import { Button, Column, FormError, PasswordField, Row, Separator, Text } from '../ui';
import { StepScreen } from './StepScreen';

const MODES = {
  signIn: {
    title: 'Sign in',
    introduction: 'Welcome back.',
    submitLabel: 'Sign in',
    busyLabel: 'Signing in…',
    previousMode: null,
  },
  signUp: {
    title: 'Create account',
    introduction: 'We’ll email you a code to check the address.',
    submitLabel: 'Create account',
    busyLabel: 'Sending code…',
    previousMode: null,
  },
  link: {
    title: 'Sign in by email',
    introduction: 'We’ll email you a link and a code. No password needed.',
    submitLabel: 'Send link',
    busyLabel: 'Sending link…',
    previousMode: 'signIn',
  },
  reset: {
    title: 'Reset password',
    introduction: 'Choose a new password. We’ll email you a code to confirm it’s you.',
    submitLabel: 'Send code',
    busyLabel: 'Sending code…',
    previousMode: 'signIn',
  },
};

function SignInAlternatives({ onChangeMode }) {
  const { SignInAccessory } = useServices();

  return (
    <>
      <Row aria-hidden>
        <Separator style={styles.separator} />
        <Text color="hint">or</Text>
        <Separator style={styles.separator} />
      </Row>
      <Column gap="xs">
        <Button
          variant="outline"
          icon="mail-outline"
          label="Email me a sign-in link"
          onPress={() => onChangeMode('link')}
        />
        <Button variant="text" label="Forgot password?" onPress={() => onChangeMode('reset')} />
      </Column>
      {SignInAccessory && <SignInAccessory />}
    </>
  );
}

/**
 * @param {object} props
 * @param {keyof typeof MODES} props.mode
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => Promise<void>} props.onSubmit
 * @param {(mode: keyof typeof MODES | null) => void} props.onChangeMode Null returns to Welcome.
 */
export function CredentialsStep({ mode, form, onSubmit, onChangeMode }) {
  const { title, introduction, submitLabel, busyLabel, previousMode } = MODES[mode];
  const { submitForm, isPending, error } = useApiMutation(onSubmit, { form });
  const { control } = form;
  const lastFieldProps = { control, returnKeyType: 'go', onSubmitEditing: submitForm };

  function getFieldProps(nextFieldName) {
    const onSubmitEditing = () => form.setFocus(nextFieldName);
    return { control, returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing };
  }

  const passwordName = mode === 'reset' ? 'newPassword' : 'password';
  const emailProps = mode === 'link' ? lastFieldProps : getFieldProps(passwordName);

  return (
    <StepScreen title={title} introduction={introduction} onBack={() => onChangeMode(previousMode)}>
      {mode === 'signUp' && <DisplayNameField {...getFieldProps('email')} />}
      <EmailField
        rules={{ required: 'Enter your email address.' }}
        textContentType="username"
        {...emailProps}
      />
      {mode === 'signIn' && (
        <PasswordField
          name={passwordName}
          label="Password"
          rules={{ required: 'Enter your password.' }}
          {...lastFieldProps}
        />
      )}
      {(mode === 'signUp' || mode === 'reset') && (
        <NewPasswordField
          name={passwordName}
          label={mode === 'reset' ? 'New password' : 'Password'}
          {...lastFieldProps}
        />
      )}
      <FormError control={control} />
      <Button
        label={error?.isConnectionError ? 'Try again' : submitLabel}
        busy={isPending}
        busyLabel={busyLabel}
        onPress={submitForm}
      />
      {mode === 'signIn' && <SignInAlternatives onChangeMode={onChangeMode} />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  separator: { flex: 1 },
});
