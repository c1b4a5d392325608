import { cacheItem, restoreItem } from '../../api/items';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Button, Card, Column, Row, Text } from '../ui';

/**
 * An item that a parent dismissed or deleted.
 *
 * @param {{item: import('../../api/items').Item}} props
 */
export function RemovedItemCard({ item }) {
  const restoration = useApiMutation(restoreItem, { onSuccess: cacheItem });
  return (
    <Card variant="filled">
      <Row>
        <Column flex gap="none">
          <Text variant="subheading" color="textSecondary">
            {item.title}
          </Text>
          <Text color="textSecondary">
            {item.visibility === 'deleted' ? 'Deleted' : 'Not for us'}
          </Text>
        </Column>
        <Button
          small
          variant="outline"
          label="Undo"
          accessibilityHint={`Restores ${item.title}`}
          disabled={restoration.isPending}
          onPress={() => restoration.mutate(item.id)}
        />
      </Row>
    </Card>
  );
}
