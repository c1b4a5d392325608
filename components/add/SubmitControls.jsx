import { router } from 'expo-router';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Banner, Button, Text } from '../ui';

const PAYMENT_REQUIRED = 402;

function SubmissionError({ error }) {
  useAnnouncement(error.message);
  if (error.status !== PAYMENT_REQUIRED) return <Banner tone="error" message={error.message} />;
  return (
    <Banner
      tone="warning"
      icon="workspace-premium"
      message={error.message}
      actionLabel="Upgrade"
      onAction={() => router.push('/account')}
    />
  );
}

/**
 * The submit button, below the reason why it is disabled or why its last use failed.
 *
 * @param {{error: import('../../api/errors').ApiError | null, isComplete: boolean,
 *   isSubmitting: boolean, onSubmit: () => void}} props
 */
export function SubmitControls({ error, isComplete, isSubmitting, onSubmit }) {
  const isOffline = useIsOffline();
  return (
    <>
      {error && <SubmissionError error={error} />}
      {isOffline && (
        <Text variant="caption" color="textSecondary" align="center">
          Needs a connection
        </Text>
      )}
      <Button
        label="Add message"
        busy={isSubmitting}
        busyLabel="Reading…"
        disabled={isOffline || !isComplete}
        onPress={onSubmit}
      />
    </>
  );
}
