import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Column, IconTile, Text } from '../ui';

/**
 * Fills the space of the files until one is chosen.
 *
 * @param {{icon: string, title: string, message: string}} props
 */
export function PickerPrompt({ icon, title, message }) {
  const { colors } = useTheme();
  return (
    <Column align="center" gap="sm" style={[styles.prompt, { borderColor: colors.accentBorder }]}>
      <IconTile icon={icon} size={52} />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.xxl,
  },
  message: { maxWidth: 280 },
});
