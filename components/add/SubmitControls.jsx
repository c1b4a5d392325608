import { router } from 'expo-router';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSubscription } from '../../hooks/useSubscription';
import { Banner, Button, Text } from '../ui';

const PAYMENT_REQUIRED = 402;

function UpgradeNotice() {
  return (
    <Banner
      tone="warning"
      icon="workspace-premium"
      message="Your family needs a subscription to add new messages."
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
  const { subscription } = useSubscription();
  // The cached state can be out of date, so it shows the notice but does not disable the button.
  const needsUpgrade = error
    ? error.status === PAYMENT_REQUIRED
    : subscription?.state === 'expired';
  useAnnouncement(error?.message);

  return (
    <>
      {needsUpgrade && <UpgradeNotice />}
      {error && !needsUpgrade && <Banner tone="error" message={error.message} />}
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
