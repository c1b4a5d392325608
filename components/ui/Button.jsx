import * as Haptics from 'expo-haptics';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TARGET_SIZE, PRESSED_SCALE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SMALL_HEIGHT = 40;

function getButtonColors({ colors, tones }, { variant, destructive, disabled }) {
  if (disabled) {
    return {
      text: colors.disabledText,
      fill: variant === 'text' ? undefined : colors.disabledFill,
    };
  }
  const tone = destructive ? 'error' : 'accent';
  const variants = {
    solid: { text: destructive ? colors.onError : colors.onAccent, fill: colors[tone] },
    tonal: tones[tone],
    outline: { text: colors[tone], border: applyOpacity(colors[tone], 0.5) },
    text: { text: colors[tone] },
  };
  return variants[variant];
}

/**
 * @param {object} props Other props go to Pressable.
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {'solid' | 'tonal' | 'outline' | 'text'} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.small]
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.busy] Shows a spinner and `busyLabel`, and ignores presses.
 * @param {string} [props.busyLabel]
 */
export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  destructive = false,
  small = false,
  disabled = false,
  busy = false,
  busyLabel = label,
  style,
  ...pressableProps
}) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const { text, fill, border } = getButtonColors(theme, {
    variant,
    destructive,
    disabled: disabled && !busy,
  });

  function handlePress() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={handlePress}
      hitSlop={small ? (MIN_TARGET_SIZE - SMALL_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: fill },
        border && { borderWidth: 1.5, borderColor: border },
        style,
      ]}
      pressedStyle={!isMotionReduced && styles.pressed}
      {...pressableProps}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={text} />}
      {!busy && icon && <Icon name={icon} size={18} color={text} />}
      <Text variant="label" color={text} align="center">
        {busy ? busyLabel : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.xxl,
  },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: spacing.lg },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
