import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { ChildAvatar, Column, IconTile, Row, Text } from '../ui';

const TILE_SIZE = 34;

/**
 * The first row of a RowCard, led by the avatar of `child` or else by `icon`.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('../../api/today').AgendaChild} [props.child]
 * @param {string} [props.icon]
 * @param {import('../../constants/colors').Tone} [props.tone]
 */
export function CardHeading({ title, subtitle, child, icon, tone }) {
  return (
    <Row style={styles.heading}>
      {child ? (
        <ChildAvatar child={child} size={TILE_SIZE} />
      ) : (
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      )}
      <Column flex gap="none">
        <Text role="heading" variant="subheading" weight="bold">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
