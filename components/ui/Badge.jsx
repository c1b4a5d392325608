import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/**
 * A tonal status pill, as wide as its label.
 *
 * @param {{label: string, tone?: import('../../constants/colors').Tone, icon?: string}} props
 */
export function Badge({ label, tone = 'neutral', icon }) {
  const { text, fill } = useTheme().tones[tone];
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <Text variant="caption" weight="bold" color={text}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
});
