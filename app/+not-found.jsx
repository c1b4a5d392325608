import { router } from 'expo-router';

import { EmptyState, Screen } from '../components/ui';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="link-off"
        title="This link doesn’t lead anywhere"
        message="It may be out of date or incomplete."
        actionLabel="Go to Today"
        onAction={() => router.replace('/')}
      />
    </Screen>
  );
}
