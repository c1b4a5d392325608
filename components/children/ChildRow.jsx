import { joinDetails } from '../../utils/text';
import { ChildAvatar, Column, Icon, Row, SwipeRow, Text } from '../ui';
import { useChildDeletion } from './useChildDeletion';

export function ChildRow({ child, onPress }) {
  const confirmDeletion = useChildDeletion();

  return (
    <SwipeRow
      deleteLabel={`Delete ${child.name}`}
      onDelete={() => confirmDeletion(child)}
      onPress={onPress}
    >
      <Row>
        <ChildAvatar child={child} size={48} />
        <Column flex gap="none">
          <Text variant="subheading">{child.name}</Text>
          <Text color="textSecondary">{joinDetails([child.yearGroup, ...child.classNames])}</Text>
          {Boolean(child.school) && (
            <Text variant="caption" weight="regular" color="textSecondary">
              {child.school}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" color="hint" />
      </Row>
    </SwipeRow>
  );
}
