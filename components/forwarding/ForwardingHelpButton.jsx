import { router } from 'expo-router';

import { IconButton } from '../ui';

export function ForwardingHelpButton() {
  return (
    <IconButton
      filled
      icon="forward-to-inbox"
      label="How to forward emails"
      onPress={() => router.push('/forwarding-help')}
    />
  );
}
