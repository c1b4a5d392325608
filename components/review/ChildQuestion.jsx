import { router } from 'expo-router';
import { useState } from 'react';

import { useChildren } from '../../hooks/useChildren';
import { ChildChips } from '../items/ChildChips';
import { useItemUpdate } from '../items/useItemUpdate';
import { Button, Column, QueryState, Row, Skeleton, Text } from '../ui';

/** Assigns an item to one child, or to all of them, with a single press. */
export function ChildQuestion({ itemId, question }) {
  const { children, query } = useChildren();
  const update = useItemUpdate(itemId);
  const [selectedIds, setSelectedIds] = useState(null);
  const assignChildren = (childIds) => update.mutate({ childIds });
  const buttonProps = { small: true, variant: 'tonal', disabled: update.isPending };

  if (!query.data) return <QueryState query={query} skeleton={<Skeleton height={48} />} />;
  if (children.length === 0) {
    return (
      <Column gap="sm" align="flex-start">
        <Text variant="label">Add a child so items can be matched.</Text>
        <Button
          small
          icon="person-add"
          label="Add a child"
          onPress={() => router.push('/children')}
        />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <Text variant="label">{question}</Text>
      {selectedIds ? (
        <>
          <ChildChips childIds={selectedIds} onChange={setSelectedIds} />
          <Button
            small
            label="Confirm"
            disabled={selectedIds.length === 0}
            busy={update.isPending}
            onPress={() => assignChildren(selectedIds)}
          />
        </>
      ) : (
        <Row wrap gap="sm">
          {children.map(({ id, name }) => (
            <Button key={id} {...buttonProps} label={name} onPress={() => assignChildren([id])} />
          ))}
          {children.length > 1 && (
            <Button
              {...buttonProps}
              label={children.length === 2 ? 'Both' : 'Everyone'}
              onPress={() => assignChildren(children.map(({ id }) => id))}
            />
          )}
          {children.length > 2 && (
            <Button
              {...buttonProps}
              variant="outline"
              label="Some of them"
              onPress={() => setSelectedIds([])}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
