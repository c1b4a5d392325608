import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { Column, Icon, Text, Touchable } from '../ui';

/**
 * A row of a RowCard that opens another screen.
 *
 * @param {{text: string, detail?: string | null, onPress: () => void}} props
 */
export function TextRow({ text, detail, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column flex gap="xxs">
        <Text weight="medium">{text}</Text>
        {Boolean(detail) && <Text color="textSecondary">{detail}</Text>}
      </Column>
      <Icon name="chevron-right" color="hint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
