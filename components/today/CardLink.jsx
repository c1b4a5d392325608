import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { Icon, Text, Touchable } from '../ui';

/**
 * The last row of a RowCard.
 *
 * @param {{label: string, icon: string, onPress: () => void}} props
 */
export function CardLink({ label, icon, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Icon name={icon} size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
