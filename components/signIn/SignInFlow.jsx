import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  logIn,
  requestPasswordResetCode,
  requestSignInCode,
  requestSignUpCode,
} from '../../api/auth';
import { startSession } from '../../api/session';
import { showToast } from '../../stores/toastStore';
import { CodeStep } from './CodeStep';
import { CredentialsStep } from './CredentialsStep';
import { usePendingCode } from './usePendingCode';
import { WelcomeStep } from './WelcomeStep';

const CODE_REQUESTS = {
  signUp: requestSignUpCode,
  link: requestSignInCode,
  reset: requestPasswordResetCode,
};

/**
 * Welcome, then credentials, then the emailed code. The steps share one form, so input survives
 * every move between them.
 *
 * @param {object} props
 * @param {string} [props.linkCode] The code of the emailed link that opened the app.
 * @param {() => void} props.onClearLinkCode
 */
export function SignInFlow({ linkCode, onClearLinkCode }) {
  const [mode, setMode] = useState(null);
  const { pendingCode, savePendingCode, clearPendingCode } = usePendingCode();
  const form = useForm({
    defaultValues: { displayName: '', email: '', password: '', newPassword: '' },
  });

  function changeMode(nextMode) {
    form.clearErrors();
    setMode(nextMode);
  }

  async function signIn(values) {
    const { token } = await logIn(values);
    await startSession(token);
  }

  async function requestCode(values) {
    const nonce = randomUUID();
    if (linkCode) onClearLinkCode();
    await CODE_REQUESTS[mode]({ ...values, nonce });
    await savePendingCode({ mode, nonce, email: values.email.trim() });
  }

  function returnToCredentials() {
    form.setValue('email', pendingCode.email);
    changeMode(pendingCode.mode);
    clearPendingCode();
  }

  async function resendCode() {
    // After a restart the form is empty, and a password is never stored.
    if (mode === null) return returnToCredentials();
    await requestCode(form.getValues());
    showToast('New code sent');
  }

  if (pendingCode === undefined) return null;
  if (pendingCode) {
    return (
      <CodeStep
        key={pendingCode.nonce}
        pendingCode={pendingCode}
        linkCode={linkCode}
        onResend={resendCode}
        onBack={returnToCredentials}
      />
    );
  }
  if (mode === null) {
    return <WelcomeStep hasUnusableLink={Boolean(linkCode)} onChangeMode={changeMode} />;
  }
  return (
    <CredentialsStep
      key={mode}
      mode={mode}
      form={form}
      onSubmit={mode === 'signIn' ? signIn : requestCode}
      onChangeMode={changeMode}
    />
  );
}
