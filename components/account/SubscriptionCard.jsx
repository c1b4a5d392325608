import { purchaseSubscription, refreshSubscription } from '../../api/subscription';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showToast } from '../../stores/toastStore';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';
import { describeSubscription, STORE_NOTE } from './subscriptionText';

function showStoreResult({ state }) {
  if (state === 'active') showToast('You’re subscribed');
  else showToast('The store has no active subscription for you.', 'info');
}

function PurchaseButtons() {
  const purchase = useApiMutation(purchaseSubscription, { onSuccess: showStoreResult });
  const refresh = useApiMutation(refreshSubscription, { onSuccess: showStoreResult });

  return (
    <Column gap="none">
      <Button
        label="Subscribe"
        busy={purchase.isPending}
        busyLabel="Subscribing…"
        onPress={purchase.mutate}
      />
      <Button
        variant="text"
        label="Restore purchase"
        busy={refresh.isPending}
        busyLabel="Checking…"
        onPress={refresh.mutate}
      />
    </Column>
  );
}

/** @param {{subscription: import('../../api/subscription').Subscription}} props */
export function SubscriptionCard({ subscription }) {
  const { isOwner } = useAccount();
  if (!subscription.isBillingAvailable) return null;
  const { tone, title, detail } = describeSubscription(subscription);

  return (
    <Card variant="hero">
      <Row>
        <IconTile icon="workspace-premium" tone={tone} size={44} />
        <Column flex gap="none">
          <Text variant="subheading">{title}</Text>
          <Text color="textSecondary">{detail}</Text>
        </Column>
      </Row>
      {isOwner && subscription.state !== 'active' && <PurchaseButtons />}
      <Text variant="caption" weight="regular" color="textSecondary">
        {isOwner ? STORE_NOTE : 'The family’s owner manages the subscription.'}
      </Text>
    </Card>
  );
}
