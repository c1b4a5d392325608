import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { selectConfirmedChildren } from '../../utils/children';
import { ChildTag, Row, Text } from '../ui';

/**
 * The children of `item`, unless they are only candidates, followed by `caption`.
 *
 * @param {object} props
 * @param {import('../../api/today').AgendaItem} props.item
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {string | null} [props.caption]
 */
export function ChildTags({ item, familyChildren, caption }) {
  const children = selectConfirmedChildren(familyChildren, item);
  if (children.length === 0 && !caption) return null;
  return (
    <Row wrap style={styles.tags}>
      {children.map((child) => (
        <ChildTag key={child.id} child={child} />
      ))}
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { rowGap: spacing.xs } });
