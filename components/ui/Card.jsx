import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

function getVariantStyle(colors, variant) {
  const bordered = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.faintBorder,
    ...shadows.card,
  };
  const variants = {
    list: bordered,
    filled: { backgroundColor: colors.surface2 },
    hero: { ...bordered, borderRadius: radii.xxl },
    summary: {
      backgroundColor: colors.accentSurface,
      borderWidth: 1.5,
      borderColor: colors.accentBorder,
      borderRadius: radii.xxl,
    },
  };
  return variants[variant];
}

/**
 * A padded surface that stacks its children. With `onPress` it is a button.
 *
 * @param {object} props Other props go to View or Pressable.
 * @param {'list' | 'filled' | 'hero' | 'summary'} [props.variant]
 * @param {() => void} [props.onPress]
 */
export function Card({ variant = 'list', style, ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, getVariantStyle(colors, variant), style]} {...containerProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.lg },
});
