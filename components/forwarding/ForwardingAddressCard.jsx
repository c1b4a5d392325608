import * as Clipboard from 'expo-clipboard';

import { showToast } from '../../stores/toastStore';
import { Button, Card, Column, Text } from '../ui';

/** The family's forwarding address with a copy button. `children` appear between the two. */
export function ForwardingAddressCard({ address, children }) {
  async function copyAddress() {
    await Clipboard.setStringAsync(address);
    showToast('Address copied');
  }

  return (
    <Card variant="summary">
      <Column gap="xs">
        <Text variant="overline" color="accent">
          Your forwarding address
        </Text>
        <Text selectable variant="subheading" weight="bold">
          {address}
        </Text>
      </Column>
      {children}
      <Button icon="content-copy" label="Copy address" onPress={copyAddress} />
    </Card>
  );
}
