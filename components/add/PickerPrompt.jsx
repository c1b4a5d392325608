import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { IconTile, Text, Touchable } from '../ui';

/**
 * Fills the space of the files until one is chosen.
 *
 * @param {{icon: string, title: string, message: string, disabled: boolean,
 *   onPress: () => void}} props
 */
export function PickerPrompt({ icon, title, message, disabled, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.prompt, { borderColor: colors.accentBorder }]}
    >
      <IconTile icon={icon} size={52} />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.xxl,
  },
  message: { maxWidth: 280 },
});
