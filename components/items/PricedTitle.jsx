import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { Row, Text } from '../ui';

/**
 * The title of an item or task, with its formatted `amount` beside it, or below it if too wide.
 *
 * @param {{title: string, amount?: string | null, struckThrough?: boolean}} props
 */
export function PricedTitle({ title, amount, struckThrough = false }) {
  const color = struckThrough ? 'hint' : 'text';
  return (
    <Row wrap align="flex-start" gap="none" style={styles.row}>
      <Text
        variant="subheading"
        color={color}
        style={[styles.title, struckThrough && styles.struckThrough]}
      >
        {title}
      </Text>
      {Boolean(amount) && (
        <Text variant="subheading" color={color}>
          {amount}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '62%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
