import { useState } from 'react';

import { cacheItem, restoreItem } from '../../api/items';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatList } from '../items/itemLabels';
import { Button, Card, Column, Row, SectionHeading, Text } from '../ui';
import { ChildQuestion } from './ChildQuestion';
import { ItemHeading } from './ItemHeading';

/** @typedef {import('../../api/items').Item} Item */

/** A newsletter can hold dozens of items for other year groups. */
const COLLAPSED_ITEM_COUNT = 3;

/** @param {{items: Item[]}} props */
export function OtherYearGroupItems({ items }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <>
      <SectionHeading title="For other year groups" icon="groups" tone="neutral" />
      {shownItems.map((item) => (
        <Card key={item.id} variant="filled">
          <ItemHeading item={item} prefix={formatList(item.groupLabels)} />
          <ChildQuestion itemId={item.id} question="Add it anyway for" />
        </Card>
      ))}
      {shownItems.length < items.length && (
        <Button
          variant="text"
          label={`Show all ${items.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

/**
 * An item that a parent dismissed or deleted.
 *
 * @param {{item: Item}} props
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
          disabled={restoration.isPending}
          onPress={() => restoration.mutate(item.id)}
        />
      </Row>
    </Card>
  );
}
