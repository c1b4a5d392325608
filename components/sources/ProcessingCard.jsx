import { Card, Column, Row, Spinner, Text } from '../ui';

export function ProcessingCard() {
  return (
    <Card variant="filled">
      <Row gap="lg">
        <Spinner aria-hidden />
        <Column flex gap="xxs">
          <Text weight="bold">Looking for dates, costs and deadlines</Text>
          <Text color="textSecondary">No need to wait here. It will be in your Inbox.</Text>
        </Column>
      </Row>
    </Card>
  );
}
