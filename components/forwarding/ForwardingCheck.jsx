import { forwardingQuery, startForwardingTest } from '../../api/forwarding';
import { queryClient } from '../../api/queryClient';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useReceivedLabel } from '../sources/useReceivedLabel';
import { Banner, Button, Card, Column, SectionHeading, Text } from '../ui';

const TEST_RESULT_BANNERS = {
  received: {
    tone: 'success',
    title: 'The test came through',
    message: 'Your address works. Forward a school email and it will appear in your Inbox.',
  },
  failed: {
    tone: 'error',
    title: 'The test hasn’t come through',
    message: 'Email may not be reaching Gatepost. Try again, and paste anything urgent for now.',
  },
};

function LastReceived({ date, time }) {
  const receivedLabel = useReceivedLabel({ receivedDate: date, receivedTime: time });
  return <Text variant="subheading">{receivedLabel}</Text>;
}

/** @param {{status: import('../../api/forwarding').ForwardingStatus}} props */
export function ForwardingCheck({ status }) {
  const isOffline = useIsOffline();
  const testMutation = useApiMutation(startForwardingTest, {
    onSuccess: (newStatus) => queryClient.setQueryData(forwardingQuery.queryKey, newStatus),
  });
  const resultBanner = TEST_RESULT_BANNERS[status.testStatus];

  return (
    <Column>
      <SectionHeading icon="mark-email-read" title="Check it’s working" />
      <Card>
        <Column gap="none">
          <Text variant="caption" color="textSecondary">
            Last email received
          </Text>
          {status.lastReceivedDate ? (
            <LastReceived date={status.lastReceivedDate} time={status.lastReceivedTime} />
          ) : (
            <Text variant="subheading">None forwarded yet</Text>
          )}
        </Column>
        {resultBanner && <Banner aria-live="polite" {...resultBanner} />}
        <Button
          variant="tonal"
          icon="send"
          label="Send a test email"
          busy={testMutation.isPending || status.testStatus === 'waiting'}
          busyLabel="Waiting for it to arrive…"
          disabled={isOffline}
          onPress={testMutation.mutate}
        />
      </Card>
    </Column>
  );
}
