import { Card, Column, CopyButton, Row, Text } from '../ui';

/** The family's forwarding address with a copy button. `children` appear between the two. */
export function ForwardingAddressCard({ address, children }) {
  const [localPart, domain] = address.split('@');

  return (
    <Card variant="summary">
      <Column gap="xs">
        <Text variant="overline" color="accent">
          Your forwarding address
        </Text>
        {/* Two elements, so that a narrow screen breaks the line at the @ sign. */}
        <Row wrap gap="none" accessible aria-label={address}>
          <Text variant="subheading" weight="bold">
            {localPart}
          </Text>
          <Text variant="subheading" weight="medium">
            @{domain}
          </Text>
        </Row>
      </Column>
      {children}
      <CopyButton label="Copy address" text={address} successMessage="Address copied" />
    </Card>
  );
}
