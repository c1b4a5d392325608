import { moveChildrenUp } from '../../api/children';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import { Button, Card, Column, Text } from '../ui';

function describeMove({ name, yearGroup, suggestedYearGroup }) {
  return suggestedYearGroup === yearGroup
    ? `${name} stays in ${yearGroup} unless you change it below.`
    : `${name} moves from ${yearGroup} to ${suggestedYearGroup}.`;
}

/** Offers to move up the children whose year group dates from an earlier school year. */
export function MoveUpCard() {
  const outdatedChildren = useChildren().children.filter((child) => child.suggestedYearGroup);
  const moveUp = useApiMutation(moveChildrenUp, { successMessage: 'Year groups updated' });
  if (outdatedChildren.length === 0) return null;

  return (
    <Card variant="summary">
      <Text role="heading" variant="subheading">
        It’s a new school year
      </Text>
      <Column gap="xs">
        {outdatedChildren.map((child) => (
          <Text key={child.id}>{describeMove(child)}</Text>
        ))}
      </Column>
      <Text variant="caption" weight="regular" color="textSecondary">
        Items you already have stay as they are.
      </Text>
      <Button
        icon="arrow-upward"
        label="Move the children up"
        busy={moveUp.isPending}
        onPress={moveUp.mutate}
      />
    </Card>
  );
}
