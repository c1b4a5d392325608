import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { verifyCode } from '../../api/auth';
import { startSession } from '../../api/session';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { CodeField } from '../account/AccountFields';
import { Button, Column, FormError } from '../ui';
import { StepScreen } from './StepScreen';

const CODE_LENGTH = 6;

/**
 * Takes the emailed code, and submits it as soon as it is complete.
 *
 * @param {object} props
 * @param {import('./usePendingCode').PendingCode} props.pendingCode
 * @param {string} [props.linkCode] Fills the field.
 * @param {() => Promise<void>} props.onResend
 * @param {() => void} props.onBack
 */
export function CodeStep({ pendingCode: { email, nonce }, linkCode, onResend, onBack }) {
  const { CodeAccessory } = useServices();
  const form = useForm({ values: { code: linkCode ?? '' } });
  const resend = useApiMutation(onResend);
  const verification = useApiMutation(({ code }) => verifyCode({ code, nonce }), {
    form,
    onSuccess: ({ token }) => startSession(token),
  });

  const digits = useWatch({ control: form.control, name: 'code' }).replace(/\D/g, '');
  const submitCompleteCode = useEffectEvent(() => verification.submitForm());
  useEffect(() => {
    if (digits.length === CODE_LENGTH) submitCompleteCode();
  }, [digits]);

  return (
    <StepScreen
      title="Check your email"
      introduction={`We’ve written to ${email}. Tap the link on this phone, or enter the code.`}
      onBack={onBack}
    >
      <CodeField
        control={form.control}
        label="Code"
        rules={{ required: `Enter the ${CODE_LENGTH}-digit code.` }}
        hint="Nothing there? Look in your junk folder."
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus={!linkCode}
      />
      <FormError control={form.control} />
      <Column gap="xs">
        <Button
          label={verification.error?.isConnectionError ? 'Try again' : 'Continue'}
          busy={verification.isPending}
          busyLabel="Checking…"
          onPress={verification.submitForm}
        />
        <Button
          variant="text"
          label="Send a new code"
          busy={resend.isPending}
          busyLabel="Sending…"
          onPress={resend.mutate}
        />
      </Column>
      {CodeAccessory && <CodeAccessory email={email} purpose="signIn" />}
    </StepScreen>
  );
}
